import type { CookLog } from '@/domain/cookLog';
import type { Context } from '../context';
import { decode, encode, NewerFormatError } from '../saved/format';
import { sizeOf } from '../saved/json';
import { withLosses, type Loss } from '../saved/losses';
import { LOG_PAGE_FORMAT } from '../saved/schema';
import { setAside } from '../saved/setAside';
import type { SavedState } from '../saved/state';

/** At the longest possible notes a page stays under a quarter of Android's 2 MB for an entry. */
export const ENTRIES_PER_PAGE = 25;

const PAGE_KEY = /^log\/([^/]+)\/(\d+)$/;

export interface Page {
  key: string;
  book: string;
  index: number;
}

/** -1 for a log that has no entry yet. */
export const pageOf = (entryNumber: number) => Math.ceil(entryNumber / ENTRIES_PER_PAGE) - 1;

export const pageKey = (book: string, index: number) => `log/${book}/${index}`;

export const pagesAmong = (keys: readonly string[]): Page[] =>
  keys.flatMap((key) => {
    const [, book, index] = PAGE_KEY.exec(key) ?? [];
    return book ? { key, book, index: Number(index) } : [];
  });

/** The two must agree, so that one damaged field cannot pass for a reset. */
export const isResetting = ({ logBook, resetTo }: SavedState) => resetTo === logBook;

/** The log, newest page first. Other books are those from before the main entry was lost. */
export function logPages(state: SavedState, keys: readonly string[]) {
  const isEarlier = ({ book }: Page) => Number(book !== state.logBook);
  return pagesAmong(keys)
    .filter((page) => !(isResetting(state) && isEarlier(page)))
    .sort((a, b) => isEarlier(a) - isEarlier(b) || b.index - a.index);
}

export type LogPages = ReturnType<typeof createLogPages>;

/** For use inside the lock. */
export function createLogPages(
  { services, saved, session }: Context,
  onWrite: (key: string, entries: CookLog[]) => void,
) {
  const { storage } = services;
  /** A save looks at the newest page several times, and need not validate it each time. */
  let lastSound: { text: string; entries: CookLog[] } | undefined;

  async function write(key: string, entries: CookLog[]) {
    const text = encode(LOG_PAGE_FORMAT, { entries });
    await storage.set(key, text);
    lastSound = { text, entries };
    onWrite(key, entries);
  }

  /** The loss is stored first, since a mended page shows no sign of it. */
  async function mend(loss: Loss, entries: CookLog[]) {
    saved.update(withLosses([loss]));
    await saved.flush();
    await write(loss.key, entries);
  }

  function decodePage(text: string) {
    try {
      return decode(LOG_PAGE_FORMAT, text);
    } catch (error) {
      if (error instanceof NewerFormatError) session.setState({ hasNewerLog: true });
      throw error;
    }
  }

  /** Gives `mendPage` too if the page is damaged. */
  async function open(key: string) {
    const text = await storage.get(key);
    if (text === null) return { entries: [] };
    if (text === lastSound?.text) return { entries: lastSound.entries };
    const page = decodePage(text);
    const entries = page?.content.entries ?? [];
    if (page?.damaged.length === 0) {
      lastSound = { text, entries };
      return { entries };
    }

    const count = page ? sizeOf(page.stored.entries) - entries.length : ENTRIES_PER_PAGE;
    const loss: Loss = { kind: page ? 'logEntries' : 'logPage', key, count };
    const mendPage = async () => {
      saved.update(withLosses([loss]));
      await setAside(services, key, text, page !== null);
      await mend(loss, entries);
    };
    return { entries, mendPage };
  }

  return {
    mend,

    /** What can be shown of a page, even where storage is too full to mend it. */
    async read(key: string) {
      try {
        const { entries, mendPage } = await open(key);
        await mendPage?.().catch(() => {});
        return entries;
      } catch (error) {
        if (error instanceof NewerFormatError) return [];
        throw error;
      }
    },

    /** Rejects rather than overwrite what it could not read or set aside. */
    async edit(key: string, change: (entries: CookLog[]) => CookLog[]) {
      const { entries, mendPage } = await open(key);
      await mendPage?.();
      const changed = change(entries);
      if (changed.length !== entries.length) await write(key, changed);
    },
  };
}
