import { createStore } from 'zustand/vanilla';
import type { CookLog } from '@/domain/cookLog';
import type { Context } from '../context';
import { logPages, type LogPages } from './logPages';

const ENTRIES_PER_LOAD = 10;

export interface LogView {
  /** Newest first. */
  entries: CookLog[];
  status: 'unread' | 'read' | 'failed';
  /** The entry that has just been saved, until the cook has been shown it. */
  newId: string | null;
}

/** The part of the log that has been scrolled to. Pages are read only as they are needed. */
export function createLogView({ services: { storage }, saved }: Context, pages: LogPages) {
  const store = createStore<LogView>(() => ({ entries: [], status: 'unread', newId: null }));
  const loaded = new Map<string, CookLog[]>();

  function shownEntries() {
    const state = saved.store.getState();
    const shown = logPages(state, [...loaded.keys()]);
    const entriesOf = (isCurrent: boolean) =>
      shown
        .filter(({ book }) => (book === state.logBook) === isCurrent)
        .flatMap(({ key }) => [...(loaded.get(key) ?? [])].reverse())
        .filter(({ id }) => !state.trash.some((item) => item.id === id));
    const earlier = entriesOf(false).sort((a, b) => b.createdAt.localeCompare(a.createdAt));
    return [...entriesOf(true), ...earlier];
  }

  /** Reads unread pages from the newest down, until `wanted` entries are at hand. */
  const fill = (wanted: number, staleKey?: string) =>
    saved
      .withLock(async (state) => {
        const stored = logPages(state, await storage.keys());
        for (const key of loaded.keys()) {
          if (!stored.some((page) => page.key === key)) loaded.delete(key);
          else if (key === staleKey) loaded.set(key, await pages.read(key));
        }
        let count = 0;
        for (const { key } of stored) {
          if (count >= wanted) break;
          const entries = loaded.get(key) ?? (await pages.read(key));
          loaded.set(key, entries);
          count += entries.length;
        }
        store.setState({ entries: shownEntries(), status: 'read' });
      })
      .catch(() => store.setState({ status: 'failed' }));

  saved.store.subscribe((state, before) => {
    if (state.trash === before.trash && state.logBook === before.logBook) return;
    if (loaded.size) store.setState({ entries: shownEntries() });
  });

  return {
    store,
    loadNewest: () => fill(ENTRIES_PER_LOAD),
    loadOlder: () => fill(store.getState().entries.length + ENTRIES_PER_LOAD),

    /** Catches up with pages that have come or gone, and with the one that another tab has changed. */
    async refresh(changedKey?: string) {
      const { entries, status } = store.getState();
      if (status !== 'unread') await fill(Math.max(entries.length, ENTRIES_PER_LOAD), changedKey);
    },

    setNewId: (newId: string | null) => store.setState({ newId }),

    setPage(key: string, entries: CookLog[]) {
      if (loaded.has(key)) loaded.set(key, entries);
    },

    pageKeyOf: (id: string) =>
      [...loaded].find(([, entries]) => entries.some((entry) => entry.id === id))?.[0],
  };
}
