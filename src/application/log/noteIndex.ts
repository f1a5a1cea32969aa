import * as v from 'valibot';
import type { KeyValueStorage } from '@/services/storage/types';
import { decode, encode, type Format } from '../saved/format';
import { isEqual, isFields, parseFields } from '../saved/json';
import type { Page } from './logPages';

export const NOTE_INDEX_KEY = 'log/notes';

/** By a page's key, the recipes that had a note on it when it was full. Deleting leaves it true enough. */
export type NoteIndex = Record<string, string[]>;

const FORMAT: Format<{ pages: NoteIndex }> = {
  migrations: [],
  schema: v.object({ pages: v.record(v.string(), v.array(v.string())) }),
};

/** Only a book's last page can still gain entries. */
export const isFull = (page: Page, all: Page[]) =>
  all.some(({ book, index }) => book === page.book && index > page.index);

/** A damaged index counts as none. */
export async function readNoteIndex(storage: KeyValueStorage) {
  return decode(FORMAT, (await storage.get(NOTE_INDEX_KEY)) ?? '')?.content.pages ?? {};
}

/** Validates nothing, as a whole log may pass through here. A page is checked when it is read. */
function notedRecipes(text: string | null) {
  const entries = parseFields(text ?? '')?.entries;
  const noted = Array.isArray(entries) ? entries.filter(isFields).filter(({ note }) => note) : [];
  return [...new Set(noted.map(({ recipeId }) => String(recipeId)))];
}

/** Inside the lock: reads only the full pages that the index does not know yet. */
export async function updateNoteIndex(storage: KeyValueStorage, stored: Page[]) {
  const known = await readNoteIndex(storage);
  const pages: NoteIndex = {};
  for (const { key } of stored.filter((page) => isFull(page, stored))) {
    pages[key] = known[key] ?? notedRecipes(await storage.get(key));
  }
  if (!isEqual(pages, known)) await storage.set(NOTE_INDEX_KEY, encode(FORMAT, { pages }));
}
