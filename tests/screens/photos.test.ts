import { expect, test } from '@jest/globals';
import { storedEgg, storedKitchen } from '../fixtures/kitchens';
import { launch } from './support/cook';

const RINGING = { ...storedEgg('egg', 60), endsAt: '2020-01-01T00:00:00.000Z' };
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
    'The app needs the camera to photograph your dish. Photos are never uploaded.',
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
});

test('a note and a photo outlast Back and a relaunch, until they are discarded', async () => {
  const cook = await launch({ path });
  await cook.type('Note', 'Brioche next time');
  for (const name of ['Take photo', 'Take photo', 'Save to Photos', 'Back']) await cook.tap(name);
  expect(cook.title()).toBe('Home');

  await cook.relaunch({ path });
  expect(cook.labelled('Note').props.value).toBe('Brioche next time');
  expect(cook.labelled('Your framed photo').props.source.uri).toBe('file:///cache/capture-1.jpg');
  await cook.tap('Discard');
  expect(cook.title()).toBe('Discard this entry?');
  await cook.tap('Discard');
  expect([cook.labelled('Note').props.value, cook.phone.photoStore.files.size]).toEqual(['', 0]);
});

test('a shot outlasts Back and a relaunch, and can still be framed', async () => {
  const cook = await launch({ path });
  for (const name of ['Take photo', 'Take photo', 'Back']) await cook.tap(name);
  await cook.relaunch({ path: '/progress' });
  await cook.tap('Not saved yet: French toast');
  expect(cook.labelled('Your photo').props.source.uri).toBe('file:///cache/shot-1.jpg');
  for (const name of ['Add a frame', 'Save to Photos']) await cook.tap(name);
  expect([...cook.phone.photoStore.files.values()]).toEqual(['file:///cache/capture-1.jpg']);
});

test('the camera is held only while its screen is in view, and the shot waits', async () => {
  const cook = await launch({ path, stored: storedKitchen({ timers: [RINGING] }) });
  const { camera } = cook.phone;
  const held = [];
  for (const step of [
    () => cook.tap('Take photo'),
    () => cook.tap('Take photo'),
    cook.leave,
    cook.comeBack,
    () => cook.tap('Take out'),
    () => cook.tap('Back'),
  ]) {
    await step();
    held.push(camera.previews);
  }
  expect(held).toEqual([1, 1, 0, 1, 0, 1]);
  expect(cook.all('button', 'Save to Photos')).toHaveLength(1);
});

test('a busy camera says so, and works once it is free', async () => {
  const cook = await launch({ path, prepare: ({ camera }) => (camera.isBusy = true) });
  await cook.tap('Take photo');
  await cook.wait(5);
  expect(cook.reads()).toContain('The camera is busy or missing');
  cook.phone.camera.isBusy = false;
  await cook.tap('Try again');
  await cook.wait(10);
  await cook.tap('Take photo');
  expect(cook.all('button', 'Save to Photos')).toHaveLength(1);
});

test('an entry whose photo has gone says so, and opens its recipe, which shows the note', async () => {
  const cook = await launch({ path });
  await cook.type('Note', 'Brioche next time');
  for (const name of ['Take photo', 'Take photo', 'Save to Photos', 'Save']) await cook.tap(name);
  cook.phone.photoStore.files.clear();
  await cook.relaunch({ afterSeconds: 30 * 86_400, path: '/progress' });
  expect(cook.reads()).toContain('This photo is no longer on this device.');
  await cook.tap('French toast');
  expect(cook.title()).toBe('French toast');
  expect(cook.reads()).toContain('Brioche next time');
});
