import { describe, expect, test } from 'vitest';
import { reportText } from '@/application/saved/notices';
import { settle } from '../../doubles/manualClock';
import { launchedPhone } from '../../doubles/testPhone';
import { fullKitchen, LATEST, openQuietly, storedText, wholeLog } from '../storage/samples';

async function phoneWithDraft() {
  const phone = await launchedPhone();
  phone.app.drafts.setNote('crepes', ' Thinner ');
  await phone.app.drafts.attachPhoto('crepes', 'first', 'nest');
  return phone;
}

test('each recipe keeps its own draft across a relaunch, until it is saved', async () => {
  const phone = await phoneWithDraft();
  phone.app.drafts.setNote('frittata', 'More salt');
  await phone.relaunch();
  await phone.app.log.save('crepes');
  const log = await wholeLog(phone);
  expect(log).toMatchObject([{ recipeId: 'crepes', note: 'Thinner', frameId: 'nest' }]);
  expect([...phone.photoStore.files]).toEqual([[log[0].photoPath, 'first']]);
  expect(phone.state().drafts).toEqual({
    frittata: expect.objectContaining({ note: 'More salt' }),
  });
});

test('saving twice in one tick logs once, and cooking the dish again logs again', async () => {
  const phone = await phoneWithDraft();
  const { log } = phone.app;
  expect(await Promise.all([log.save('crepes'), log.save('crepes')])).toEqual([true, true]);
  expect([(await wholeLog(phone)).length, phone.state().progress.eggs]).toEqual([1, 10]);
  await log.save('crepes');
  expect(await wholeLog(phone)).toMatchObject([{ note: '', photoPath: null }, { note: 'Thinner' }]);
});

test('a retaken or removed photo is deleted, and the note stays', async () => {
  const phone = await phoneWithDraft();
  await phone.app.drafts.attachPhoto('crepes', 'second', 'nest');
  await settle();
  expect([...phone.photoStore.files.values()]).toEqual(['second']);
  phone.app.drafts.removePhoto('crepes');
  await settle();
  expect([phone.photoStore.discarded, phone.photoStore.files.size]).toEqual([
    ['first', 'second'],
    0,
  ]);
  expect(phone.state().drafts.crepes).toMatchObject({ note: ' Thinner ', photo: null });
});

test('a photo that cannot be kept leaves the former one', async () => {
  const phone = await phoneWithDraft();
  const before = phone.state();
  phone.photoStore.keep = () => Promise.reject(new Error('The disk is full'));
  expect(await phone.app.drafts.attachPhoto('crepes', 'second', 'nest')).toBe(false);
  await settle();
  expect([phone.state(), [...phone.photoStore.files.values()]]).toEqual([before, ['first']]);
});

test('a draft whose photo has gone is saved with its note', async () => {
  const phone = await phoneWithDraft();
  phone.photoStore.files.clear();
  await phone.app.log.save('crepes');
  expect(await wholeLog(phone)).toMatchObject([{ note: 'Thinner' }]);
});

test('the servings stay with the draft, and a draft that is changed back is none', async () => {
  const phone = await launchedPhone();
  phone.app.drafts.setServings('crepes', 5);
  for (const note of ['x', '']) phone.app.drafts.setNote('frittata', note);
  await phone.relaunch();
  expect(Object.keys(phone.state().drafts)).toEqual(['crepes']);
  await phone.app.log.save('crepes');
  expect(await wholeLog(phone)).toMatchObject([{ servings: 5 }]);
});

test('what is typed while Save is at work goes into the entry', async () => {
  const phone = await phoneWithDraft();
  const { set } = phone.storage;
  phone.storage.set = (key, text) => {
    if (key.startsWith('log/')) phone.app.drafts.setNote('crepes', 'Thinner, and hotter');
    return set(key, text);
  };
  await phone.app.log.save('crepes');
  await phone.relaunch();
  expect(await wholeLog(phone)).toMatchObject([{ note: 'Thinner, and hotter' }]);
  expect(phone.state().drafts).toEqual({});
});

test('one draft that two tabs save is one entry', async () => {
  const first = await phoneWithDraft();
  await settle();
  const second = await launchedPhone({ entries: first.storage.entries, idPrefix: 'tab-2' });
  await Promise.all([first, second].map(({ app }) => app.log.save('crepes')));
  await first.relaunch();
  expect([(await wholeLog(first)).length, first.state().progress.eggs]).toEqual([1, 10]);
});

test('Undo brings a removed photo back, until the entry is saved', async () => {
  const phone = await phoneWithDraft();
  const { drafts, log, toasts } = phone.app;
  await drafts.removePhoto('crepes');
  await settle();
  toasts.store.getState().undo();
  await settle();
  const { name, frameId } = phone.state().drafts.crepes.photo;
  expect([[...phone.photoStore.files], frameId]).toEqual([[[name, 'first']], 'nest']);

  await drafts.removePhoto('crepes');
  await log.save('crepes');
  expect(phone.message()).toMatch(/^10 eggs earned/);
});

test('a photo that arrives after its draft was discarded is erased', async () => {
  const phone = await phoneWithDraft();
  const { keep } = phone.photoStore;
  phone.photoStore.keep = async (...values) => {
    phone.app.drafts.discard('crepes');
    await settle();
    return keep(...values);
  };
  await phone.app.drafts.attachPhoto('crepes', 'late', null);
  await settle();
  expect([phone.state().drafts, phone.photoStore.files.size]).toEqual([{}, 0]);
});

describe.each([
  [
    'Save and Delete',
    async (phone) => {
      await phone.app.log.save('shakshuka');
      await phone.app.log.remove((await wholeLog(phone))[0]);
    },
  ],
  ['Discard', ({ app }) => app.drafts.discard('shakshuka')],
  ['Reset', ({ app }) => app.log.resetProgress()],
])('%s', (_name, end) => {
  const { note, photo } = LATEST.kitchen.drafts.shakshuka;

  test.each([
    ['a bad setting', (text) => text.replace('compact', 'cosy')],
    ['a cut', (text) => text.slice(0, -9)],
  ])('leaves nothing of a draft, even in the copy set aside for %s', async (_damage, spoil) => {
    const phone = await openQuietly(LATEST);
    phone.photoStore.files.set(photo.name, 'draft');
    phone.storage.entries.set('kitchen', spoil(phone.storage.entries.get('kitchen')));
    await phone.setInFront(true);
    expect(storedText(phone).split(note)).toHaveLength(3);
    await end(phone);
    await settle();
    expect(storedText(phone)).not.toContain(note.trim());
    expect([...phone.photoStore.files.values()]).not.toContain('draft');
  });
});

test('a draft that cannot be read is told of, and its photo goes at Reset', async () => {
  const stored = fullKitchen();
  const phone = await openQuietly({
    ...stored,
    kitchen: { ...stored.kitchen, drafts: { shakshuka: 7 } },
  });
  phone.photoStore.files.set(stored.kitchen.drafts.shakshuka.photo.name, 'draft');
  expect(reportText(phone.app.session.getState(), phone.state().losses)).toMatch(
    /^A note or photo/,
  );
  await phone.app.log.resetProgress();
  expect(phone.photoStore.files.size).toBe(0);
});
