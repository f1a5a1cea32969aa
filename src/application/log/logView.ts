import { createStore } from 'zustand/vanilla';
import type { CookLog } from '@/domain/cookLog';
import type { Context } from '../context';
import type { SavedState } from '../saved/state';
import { pageOf, pageOfKey, type createLogPages } from './logPages';

const ENTRIES_PER_LOAD = 10;

export interface LogView {
  /** Newest first. */
  entries: CookLog[];
  status: 'unread' | 'read' | 'failed';
}

/** The part of the log that has been scrolled to. Pages are read only as they are needed. */
export function createLogView({ saved }: Context, pages: ReturnType<typeof createLogPages>) {
  const store = createStore<LogView>(() => ({ entries: [], status: 'unread' }));
  const loaded = new Map<number, CookLog[]>();

  function publish() {
    const entries = [...loaded.values()].flat().sort((a, b) => b.number - a.number);
    store.setState({ entries, status: 'read' });
  }

  const load = (task: (state: SavedState) => Promise<void>) =>
    saved.inTurn(task).then(publish, () => store.setState({ status: 'failed' }));

  /** Reads unread pages from the newest down, until `wanted` entries are at hand. */
  const fill = (wanted: number) =>
    load(async (state) => {
      let count = 0;
      for (let page = pageOf(state.progress.cookCount); page >= 0 && count < wanted; page--) {
        const entries = loaded.get(page) ?? (await pages.read(state, page));
        loaded.set(page, entries);
        count += entries.length;
      }
    });

  return {
    store,
    loadNewest: () => fill(ENTRIES_PER_LOAD),
    loadOlder: () => fill(store.getState().entries.length + ENTRIES_PER_LOAD),

    setPage(page: number, entries: CookLog[]) {
      loaded.set(page, entries);
      publish();
    },

    /** Reads again what another tab may have changed: a page by its key, or else the newest. */
    reload: (key?: string) =>
      load(async (state) => {
        const lastPage = pageOf(state.progress.cookCount);
        const page = key === undefined ? lastPage : pageOfKey(state, key);
        for (const known of loaded.keys()) if (known > lastPage) loaded.delete(known);
        if (page !== null && loaded.has(page)) loaded.set(page, await pages.read(state, page));
      }),
  };
}
