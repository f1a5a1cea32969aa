import type { CookLog } from '@/domain/cookLog';
import type { Context } from '../context';
import { decode, encode, NewerFormatError } from '../saved/format';
import { sizeOf } from '../saved/json';
import { withLosses } from '../saved/losses';
import { LOG_PAGE_FORMAT } from '../saved/schema';
import { copiesAmong, setAside } from '../saved/setAside';
import type { Loss } from '../saved/state';

/** At the longest possible notes a page stays under a quarter of Android's 2 MB for an entry. */
const ENTRIES_PER_PAGE = 25;

const pageKey = (book: string, index: number) => `log/${book}/${index}`;

export const pagesAmong = (keys: readonly string[]) =>
  keys.flatMap((key) => {
    const [, book, index] = /^log\/([^/]+)\/(\d+)$/.exec(key) ?? [];
    return book ? { key, book, index: Number(index) } : [];
  });

/** Each book's pages from the first to the last, with any that have gone from between them. */
function expectedPages(keys: readonly string[]) {
  const lengths = new Map<string, number>();
  for (const { book, index } of pagesAmong(keys)) {
    lengths.set(book, Math.max(index + 1, lengths.get(book) ?? 0));
  }
  // 1.0.0 moved a damaged page away, and it is not missing.
  const copied = copiesAmong(keys).map(({ originalKey }) => originalKey);
  return [...lengths]
    .flatMap(([book, length]) => Array.from({ length }, (_, index) => pageKey(book, index)))
    .filter((key) => !copied.includes(key) || keys.includes(key));
}

interface Page {
  entries: CookLog[];
  /** As it is stored. Null if it must not be written over: it is newer, or damaged and not set aside. */
  text: string | null;
}

export type LogPages = ReturnType<typeof createLogPages>;

/** How the log is stored. Call these while holding the log's lock, `read` first. */
export function createLogPages({ services, saved, session }: Context) {
  const { storage } = services;
  let loaded = new Map<string, Page>();

  async function write(key: string, entries: CookLog[]): Promise<Page> {
    const text = encode(LOG_PAGE_FORMAT, { entries });
    await storage.set(key, text);
    return { entries, text };
  }

  /** The loss is stored first, since a repaired page shows no sign of it. */
  async function repair(loss: Loss, original: string | null, entries: CookLog[]): Promise<Page> {
    saved.update(withLosses([loss]));
    try {
      if (original !== null) await setAside(services, loss.key, original, entries.length > 0);
      await saved.flush();
      return await write(loss.key, entries);
    } catch {
      return { entries, text: null };
    }
  }

  async function readPage(key: string): Promise<Page> {
    const text = await storage.get(key);
    const wholePage = { key, count: ENTRIES_PER_PAGE };
    if (text === null) return repair({ kind: 'logMissing', ...wholePage }, null, []);
    const known = loaded.get(key);
    if (text === known?.text) return known;
    try {
      const page = decode(LOG_PAGE_FORMAT, text);
      if (!page) return repair({ kind: 'logPage', ...wholePage }, text, []);
      const { entries } = page.content;
      const count = sizeOf(page.stored.entries) - entries.length;
      return count ? repair({ kind: 'logEntries', key, count }, text, entries) : { entries, text };
    } catch (error) {
      if (!(error instanceof NewerFormatError)) throw error;
      session.setState({ hasNewerLog: true });
      return { entries: [], text: null };
    }
  }

  const list = () => pagesAmong([...loaded.keys()]);
  const entriesOf = (key: string) => loaded.get(key)?.entries ?? [];

  async function replace(key: string, entries: CookLog[]) {
    if (loaded.get(key)?.text === null) throw new Error(`${key} could not be read`);
    loaded.set(key, await write(key, entries));
  }

  async function remove(ids: string[]) {
    const gone = new Set(ids);
    for (const [key, { entries }] of loaded) {
      const others = entries.filter(({ id }) => !gone.has(id));
      if (others.length < entries.length) await replace(key, others);
    }
  }

  return {
    list,
    remove,
    entriesOf,
    replace,

    /** Validates only the pages that have changed since the last read. */
    async read() {
      const keys = expectedPages(await storage.keys());
      loaded = new Map(
        await Promise.all(keys.map(async (key) => [key, await readPage(key)] as const)),
      );
    },

    /** An entry takes the place of any that has its id. */
    async append(book: string, entries: CookLog[]) {
      await remove(entries.map(({ id }) => id));
      const pages = list().filter((page) => page.book === book);
      const last = Math.max(0, ...pages.map(({ index }) => index));
      const waiting = [...entries];
      for (let index = last; waiting.length > 0; index++) {
        const key = pageKey(book, index);
        const added = waiting.splice(0, ENTRIES_PER_PAGE - entriesOf(key).length);
        if (added.length > 0) await replace(key, [...entriesOf(key), ...added]);
      }
    },
  };
}
