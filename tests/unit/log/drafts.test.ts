import { describe, expect, test } from 'vitest';
import { reportText } from '@/application/saved/notices';
import { settle } from '../../doubles/manualClock';
import { launchedPhone } from '../../doubles/testPhone';
import { fullKitchen, LATEST, openQuietly, storedText, wholeLog } from '../storage/samples';

const crepes = { recipeId: 'crepes', servings: 2 };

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
  await phone.app.log.add(crepes);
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
  expect(await Promise.all([log.add(crepes), log.add(crepes)])).toEqual([true, true]);
  expect([(await wholeLog(phone)).length, phone.state().progress.eggs]).toEqual([1, 10]);
  await log.add(crepes);
  expect(await wholeLog(phone)).toMatchObject([{ note: '', photoPath: null }, { note: 'Thinner' }]);
});

test('a retaken or removed photo is deleted, and the note stays', async () => {
  const phone = await phoneWithDraft();
  await phone.app.drafts.attachPhoto('crepes', 'second', 'nest');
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
  expect([phone.state(), [...phone.photoStore.files.values()]]).toEqual([before, ['first']]);
});

test('a draft whose photo has gone is saved with its note', async () => {
  const phone = await phoneWithDraft();
  phone.photoStore.files.clear();
  await phone.app.log.add(crepes);
  expect(await wholeLog(phone)).toMatchObject([
    { note: 'Thinner', photoPath: null, frameId: null },
  ]);
});

test('a huge paste is not stored whole', async () => {
  const phone = await launchedPhone();
  phone.app.drafts.setNote('crepes', 'x'.repeat(6_000_000));
  await phone.relaunch();
  expect(phone.state().drafts.crepes.note).toHaveLength(4000);
});

describe.each([
  [
    'Save and Delete',
    async (phone) => {
      await phone.app.log.add({ recipeId: 'shakshuka', servings: 2 });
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
