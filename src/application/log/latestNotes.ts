import { createStore } from 'zustand/vanilla';
import type { CookLog } from '@/domain/cookLog';
import type { Context } from '../context';
import type { SavedState } from '../saved/state';
import { logPages, type LogPages } from './logPages';
import { isFull, readNoteIndex, updateNoteIndex, type NoteIndex } from './noteIndex';

/** The latest entry with a note, for each recipe that has been asked about. */
export function createLatestNotes({ services, saved, session }: Context, pages: LogPages) {
  const { storage } = services;
  const store = createStore<Record<string, CookLog | null>>(() => ({}));
  /** Until the first sweep has indexed a long log, opening a recipe does not search it. */
  let awaitsIndex = true;

  async function find(state: SavedState, recipeIds: string[]) {
    const stored = logPages(state, await storage.keys());
    const index = await readNoteIndex(storage).catch((): NoteIndex => ({}));
    const loaded = new Map<string, CookLog[]>();
    const isShown = ({ id }: CookLog) => !state.trash.some((item) => item.id === id);

    async function latestOf(recipeId: string) {
      const byBook = new Map<string, CookLog>();
      for (const page of stored) {
        const { key, book } = page;
        if (byBook.has(book) || index[key]?.includes(recipeId) === false) continue;
        if (awaitsIndex && !index[key] && isFull(page, stored)) break;
        const entries = loaded.get(key) ?? (await pages.read(key));
        loaded.set(key, entries);
        const noted = entries.findLast(
          (entry) => entry.recipeId === recipeId && entry.note !== '' && isShown(entry),
        );
        if (noted && book === state.logBook) return noted;
        if (noted) byBook.set(book, noted);
      }
      return [...byBook.values()].sort((a, b) => b.createdAt.localeCompare(a.createdAt))[0] ?? null;
    }

    for (const recipeId of recipeIds) store.setState({ [recipeId]: await latestOf(recipeId) });
  }

  /** A recipe does without its note while storage fails, which has its own notice. */
  const quietly = (task: (state: SavedState) => Promise<void>) =>
    saved.withLock(task).catch(() => {});

  return {
    store,

    async load(recipeId: string) {
      if (!(recipeId in store.getState())) await quietly((state) => find(state, [recipeId]));
    },

    /** Takes in the dishes under way too, so that no late note moves the step that a cook lands on. */
    refresh: () =>
      quietly(async (state) => {
        // The index must not take the room that the cook's own data is waiting for.
        if (!session.getState().storageFault) {
          await updateNoteIndex(storage, logPages(state, await storage.keys())).catch(() => {});
        }
        awaitsIndex = false;
        await find(state, Object.keys({ ...store.getState(), ...state.dishes }));
      }),
  };
}
