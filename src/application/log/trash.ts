import type { Context } from '../context';
import { STATE_KEY } from '../saved/createSaved';
import { isFields, parseFields } from '../saved/json';
import { DRAFT_PHOTO_NAME } from '../saved/schema';
import { copiesAmong } from '../saved/setAside';
import type { Change, Draft, SavedState, Trashed } from '../saved/state';
import { isResetting, pagesAmong, type LogPages } from './logPages';
import { NOTE_INDEX_KEY } from './noteIndex';

const PHOTO_NAME = /^([^_]+)_\d+_.+\.jpg$/;

/** The name says which book a photo belongs to, so that a reset finds it without its entry. */
export const photoName = (book: string, number: number, id: string) =>
  `${book}_${number}_${id}.jpg`;

export const draftPhotoName = (id: string) => `draft-${id}.jpg`;

export const draftTrash = ({ id, photo }: Draft): Trashed => ({
  id,
  pageKey: STATE_KEY,
  photoPath: photo?.name ?? null,
});

/** A draft's photo alone. */
export const photoTrash = (name: string): Trashed => ({
  id: name.replace('.jpg', ''),
  pageKey: STATE_KEY,
  photoPath: name,
});

/** Takes an item out of a stored page or kitchen. Null if it has no place for one. */
function without(text: string, id: string) {
  const stored = parseFields(text);
  const isOther = (item: unknown) => !isFields(item) || item.id !== id;
  if (Array.isArray(stored?.entries)) return { ...stored, entries: stored.entries.filter(isOther) };
  if (!isFields(stored?.drafts)) return null;
  const drafts = Object.entries(stored.drafts).filter(([, draft]) => isOther(draft));
  return { ...stored, drafts: Object.fromEntries(drafts) };
}

/** A photo from before a reset: one of another book, or of a draft that is no more. */
function isLeftOver(name: string, { logBook, drafts, trash }: SavedState) {
  const [, book] = PHOTO_NAME.exec(name) ?? [];
  if (book) return book !== logBook;
  const named = [...Object.values(drafts).map(draftTrash), ...trash];
  return DRAFT_PHOTO_NAME.test(name) && !named.some(({ photoPath }) => photoPath === name);
}

export const intoTrash =
  (item: Trashed): Change =>
  (state) => ({ ...state, trash: [...state.trash, item] });

export const outOfTrash =
  (items: Trashed[]): Change =>
  (state) => ({
    ...state,
    trash: state.trash.filter(({ id }) => !items.some((it) => it.id === id)),
  });

/** Erases only what the state names, and unnames it last, so that a kill leaves the job to do. */
export function createTrash(
  { services: { storage, photoStore }, saved }: Context,
  pages: LogPages,
) {
  async function eraseFromCopy(key: string, id: string) {
    const text = await storage.get(key);
    if (!text?.includes(JSON.stringify(id))) return;
    const rest = without(text, id);
    await (rest ? storage.set(key, JSON.stringify(rest)) : storage.remove(key));
  }

  async function eraseEntry({ id, pageKey }: Trashed) {
    // A pending write is what removes a draft, and it may yet set aside a copy that holds it.
    if (pageKey === STATE_KEY) await saved.flush();
    else await pages.edit(pageKey, (entries) => entries.filter((entry) => entry.id !== id));
    for (const { key, originalKey } of copiesAmong(await storage.keys())) {
      if (originalKey === pageKey) await eraseFromCopy(key, id);
    }
  }

  return {
    eraseEntry,

    /** Inside the lock. */
    async eraseRecords(state: SavedState) {
      if (isResetting(state)) {
        const keys = await storage.keys();
        const earlier = pagesAmong(keys).filter(({ book }) => book !== state.logBook);
        for (const { key } of [...earlier, ...copiesAmong(keys)]) await storage.remove(key);
        await storage.remove(NOTE_INDEX_KEY);
      }
      for (const item of state.trash) await eraseEntry(item);
    },

    /** Outside the lock, because files are slow and the lock holds up every other write. */
    async erasePhotos(state: SavedState) {
      for (const { photoPath } of state.trash) if (photoPath) await photoStore.remove(photoPath);
      if (state.trash.length) saved.update(outOfTrash(state.trash));
      if (!isResetting(state)) return;

      for (const name of await photoStore.list()) {
        if (isLeftOver(name, saved.store.getState())) await photoStore.remove(name);
      }
      saved.update((current) =>
        current.resetTo === state.resetTo ? { ...current, resetTo: null, recovered: [] } : current,
      );
    },
  };
}
