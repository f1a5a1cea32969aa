import type { Context } from '../context';
import { isFields, parseFields } from '../saved/json';
import { copiesAmong } from '../saved/setAside';
import type { Change, SavedState, Trashed } from '../saved/state';
import { isResetting, pagesAmong, type LogPages } from './logPages';

const PHOTO_NAME = /^([^_]+)_\d+_.+\.jpg$/;

/** The name says which book a photo belongs to, so that a reset finds it without its entry. */
export const photoName = (book: string, number: number, id: string) =>
  `${book}_${number}_${id}.jpg`;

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
    const page = parseFields(text);
    if (!Array.isArray(page?.entries)) return storage.remove(key);
    const entries = page.entries.filter((entry) => !isFields(entry) || entry.id !== id);
    await storage.set(key, JSON.stringify({ ...page, entries }));
  }

  async function eraseEntry({ id, pageKey }: Trashed) {
    await pages.edit(pageKey, (entries) => entries.filter((entry) => entry.id !== id));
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
      }
      for (const item of state.trash) await eraseEntry(item);
    },

    /** Outside the lock, because files are slow and the lock holds up every other write. */
    async erasePhotos(state: SavedState) {
      for (const { photoPath } of state.trash) if (photoPath) await photoStore.remove(photoPath);
      if (state.trash.length) saved.update(outOfTrash(state.trash));
      if (!isResetting(state)) return;

      for (const name of await photoStore.list()) {
        const [, book] = PHOTO_NAME.exec(name) ?? [];
        if (book && book !== saved.store.getState().logBook) await photoStore.remove(name);
      }
      saved.update((current) =>
        current.resetTo === state.resetTo ? { ...current, resetTo: null, recovered: [] } : current,
      );
    },
  };
}
