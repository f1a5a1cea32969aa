import { expect, test } from '@jest/globals';
import { launch } from './support/cook';

const path = '/recipes/french-toast/log';

test('acceptance 10: Framed photo', async () => {
  const cook = await launch({ path, prepare: ({ photos }) => (photos.answer = 'denied') });
  const { camera, captures, photoStore } = cook.phone;
  expect(camera.permission).toBe('undetermined');
  await cook.tap('Take photo');
  expect(cook.title()).toBe('Photo frame');
  await cook.tap('Picnic');
  await cook.tap('Take photo');
  await cook.tap('Retake');
  await cook.tap('Take photo');
  await cook.tap('Save to Photos');

  const message =
    'The photo could not be saved to Photos, because access was refused. It is still attached to this entry.';
  expect(cook.title()).toBe('Log entry');
  expect(cook.reads('alert')).toEqual([message]);
  expect(cook.phone.announced).toContain(message);
  await cook.tap('Save');

  await cook.relaunch({ path: '/progress' });
  const { uri } = cook.labelled('Your framed photo').props.source;
  expect(captures.get(uri)).toEqual(['file:///cache/shot-2.jpg', expect.stringMatching(/gingham/)]);

  await cook.tap('Delete entry');
  expect(cook.title()).toBe('Delete this entry?');
  await cook.tap('Delete');
  expect(cook.reads()).toEqual(expect.arrayContaining(['Nothing logged yet', '10 eggs']));
  expect(photoStore.files.size).toBe(0);
});

test('a refused camera says why, and works once it is allowed in the settings', async () => {
  const cook = await launch({ path, prepare: ({ camera }) => (camera.answer = 'denied') });
  await cook.tap('Take photo');
  expect(cook.reads()).toContain(
    'The app needs the camera to photograph your dish. Photos never leave this device.',
  );
  expect(cook.all('button', 'Take photo')).toHaveLength(0);
  await cook.tap('Open settings');
  expect(cook.phone.settingsOpened).toBe(1);

  await cook.leave();
  cook.phone.camera.permission = 'granted';
  await cook.comeBack();
  await cook.tap('Take photo');
  await cook.tap('Save to Photos');
  expect(cook.reads()).toContain('Saved to Photos.');
  expect(cook.phone.photos.saved).toEqual(['file:///cache/capture-1.jpg']);

  await cook.tap('Back');
  expect(cook.title()).toBe('Discard this entry?');
  await cook.tap('Discard');
  expect(cook.title()).not.toBe('Log entry');
  expect(cook.phone.photoStore.files.size).toBe(0);
});
