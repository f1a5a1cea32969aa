import { createBackups } from '@/application/backup/createBackups';
import { testPhone } from '../../doubles/testPhone';
import formatOne from '../../fixtures/format-1.json';
import formatTwo from '../../fixtures/format-2.json';
import formatThree from '../../fixtures/format-3.json';

export const SAMPLES = [formatOne, formatTwo, formatThree];
export const LATEST = SAMPLES.at(-1);
export const BOOK = LATEST.kitchen.logBook;
export const pageKey = (index) => `log/${BOOK}/${index}`;

/** A sample whose log has been grown to 60 entries on three pages, each with a note and a photo. */
export function fullKitchen(sample = LATEST) {
  const stored = structuredClone(sample);
  const { kitchen } = stored;
  const page = stored[pageKey(0)];
  const entries = Array.from({ length: 60 }, (_, index) => ({
    ...page.entries[0],
    id: `entry-${index + 1}`,
    number: index + 1,
    note: `Note ${index + 1}.`,
    photoPath: `${BOOK}_${index + 1}_entry-${index + 1}.jpg`,
    createdAt: new Date(Date.UTC(2026, 0, 1 + index)).toISOString(),
  }));
  for (const index of [0, 1, 2]) {
    stored[pageKey(index)] = { ...page, entries: entries.slice(index * 25, index * 25 + 25) };
  }
  kitchen.progress.eggs += (60 - kitchen.progress.cookCount) * 10;
  kitchen.progress.cookCount = 60;
  if ('logLength' in kitchen) kitchen.logLength = 60;
  for (const id of ['bakers-dozen', 'head-cook', 'full-basket', 'hen-house']) {
    kitchen.progress.badges[id] = '2027-01-05T08:00:00.000Z';
  }
  return stored;
}

export const asEntries = (stored) =>
  new Map(
    Object.entries(stored).map(([key, value]) => [
      key,
      typeof value === 'string' ? value : JSON.stringify(value),
    ]),
  );

/** Not yet launched. It has the 60 photos of `fullKitchen`, whatever has become of their entries. */
export function phoneWith(stored, options = {}) {
  const phone = testPhone({ entries: asEntries(stored), ...options });
  for (let number = 1; number <= 60; number++) {
    phone.photoStore.files.set(`${BOOK}_${number}_entry-${number}.jpg`, 'photo');
  }
  return phone;
}

/** While the system's alerts do not answer, a launch leaves the timers as they were stored. */
export async function openQuietly(stored) {
  const phone = phoneWith(stored, { carry: () => new Promise(() => {}) });
  await phone.launch();
  return phone;
}

export async function wholeLog({ app }) {
  await app.log.open();
  return app.log.store.getState().entries;
}

export async function backupOf({ app, backupFiles }) {
  await createBackups(app.context, app.log).save();
  return backupFiles.saved.at(-1);
}

/** Resolves to what the cook is told. */
export async function restore({ app, backupFiles, message }, zip) {
  backupFiles.picked = zip;
  await createBackups(app.context, app.log).restore();
  return message();
}

export const storedText = (phone) => [...phone.storage.entries.values()].join('\n');

/** Writes an entry as a cook does, and saves it. Resolves to whether all of it was stored. */
export async function logDish(
  { app },
  { recipeId = 'crepes', note = 'New note.', photo = 'file:///cache/composite.jpg' } = {},
) {
  app.drafts.setNote(recipeId, note);
  if (photo && !(await app.drafts.attachPhoto(recipeId, photo, 'nest'))) return false;
  return app.log.save(recipeId);
}
