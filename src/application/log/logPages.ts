import type { CookLog } from '@/domain/cookLog';
import type { Context } from '../context';
import { createDecoder, encode } from '../saved/documents';
import { logPageSchema } from '../saved/schema';
import type { SavedState } from '../saved/state';

/** At the longest possible notes a page stays under a quarter of Android's 2 MB for an entry. */
const ENTRIES_PER_PAGE = 25;

/** -1 for a log that has no entry yet. */
export const pageOf = (entryNumber: number) => Math.ceil(entryNumber / ENTRIES_PER_PAGE) - 1;

const prefixOf = ({ logBook }: SavedState) => `log/${logBook}/`;

/** Null for a key that is no page of this log. */
export const pageOfKey = (state: SavedState, key: string) =>
  key.startsWith(prefixOf(state)) ? Number(key.slice(prefixOf(state).length)) : null;

/** An entry counts only once the state has counted it, which is when its eggs are given. */
export const isCounted = ({ progress }: SavedState, entryNumber: number) =>
  entryNumber <= progress.cookCount;

export function createLogPages({ services, session }: Context) {
  const { storage } = services;
  const decode = createDecoder(services, session);
  return {
    async read(state: SavedState, page: number): Promise<CookLog[]> {
      const key = prefixOf(state) + page;
      const text = await storage.get(key);
      const stored = text === null ? null : await decode(key, text, logPageSchema);
      return stored?.entries.filter(({ number }) => isCounted(state, number)) ?? [];
    },
    write: (state: SavedState, page: number, entries: CookLog[]) =>
      storage.set(prefixOf(state) + page, encode({ entries })),

    async removeUncounted(state: SavedState) {
      const lastPage = pageOf(state.progress.cookCount);
      for (const key of await storage.keys()) {
        if ((pageOfKey(state, key) ?? -1) > lastPage) await storage.remove(key);
      }
    },
  };
}
