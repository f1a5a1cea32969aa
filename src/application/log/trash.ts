import type { Context } from '../context';
import { isFields, parseFields } from '../saved/json';
import { copiesAmong } from '../saved/setAside';
import type { Change, SavedState } from '../saved/state';
import { pagesAmong, type LogPages } from './logPages';

/** The name gives the log book and the entry, so Reset and Delete find a file that nothing else names. */
export const photoName = (book: string, tag: string | number, entryId: string) =>
  `${book}_${tag}_${entryId}.jpg`;

const PHOTO_NAME = /^([^_]+)_[^_]+_(.+)\.jpg$/;

/** `resetTo` must name the current log book, so that one damaged field cannot pass for a reset. */
export const isResetting = ({ logBook, resetTo }: SavedState) => resetTo === logBook;

/** Takes the ids of entries or drafts, and the names of photos. */
export const intoTrash =
  (items: (string | null | undefined)[]): Change =>
  (state) => {
    const named = items.filter((item) => typeof item === 'string');
    return named.length > 0 ? { ...state, trash: [...state.trash, ...named] } : state;
  };

/** Takes items out of a stored page or kitchen. Null if the text is neither. */
function without(text: string, ids: string[]) {
  const stored = parseFields(text);
  const isKept = (item: unknown) => !isFields(item) || !ids.some((id) => id === item.id);
  if (Array.isArray(stored?.entries)) return { ...stored, entries: stored.entries.filter(isKept) };
  if (!isFields(stored?.drafts)) return null;
  const drafts = Object.entries(stored.drafts).filter(([, draft]) => isKept(draft));
  return { ...stored, drafts: Object.fromEntries(drafts) };
}

/** Erases from storage what `state` has deleted or reset. Call it while holding the log's lock. */
export async function eraseRecords(context: Context, pages: LogPages, state: SavedState) {
  const { storage } = context.services;
  // Pages shrink first, which in full storage makes room for the write that follows.
  await pages.remove(state.trash);
  await context.saved.flush();

  const keys = await storage.keys();
  if (isResetting(state)) {
    const earlier = pagesAmong(keys).filter(({ book }) => book !== state.logBook);
    // From the last page down, so that a kill leaves no gap that would look like damage.
    earlier.sort((a, b) => b.index - a.index);
    for (const { key } of [...earlier, ...copiesAmong(keys)]) await storage.remove(key);
    return pages.read();
  }
  for (const { key } of copiesAmong(keys)) {
    const text = (await storage.get(key)) ?? '';
    const held = state.trash.filter((id) => text.includes(JSON.stringify(id)));
    if (held.length === 0) continue;
    const rest = without(text, held);
    await (rest ? storage.set(key, JSON.stringify(rest)) : storage.remove(key));
  }
}

/** Follows `eraseRecords`. The trash is emptied last, so the next launch finishes a job cut short. */
export async function eraseFiles({ services, saved }: Context, state: SavedState) {
  const { backupFiles, photoStore } = services;
  await backupFiles.clear();
  const trash = new Set(state.trash);
  for (const name of await photoStore.list()) {
    const [, book, entryId = name] = PHOTO_NAME.exec(name) ?? [];
    const wasReset = isResetting(state) && book !== saved.store.getState().logBook;
    if (wasReset || trash.has(name) || trash.has(entryId)) await photoStore.remove(name);
  }
  saved.update((current) => ({
    ...current,
    trash: current.trash.filter((item) => !trash.has(item)),
    ...(isResetting(state) &&
      current.resetTo === state.resetTo && { resetTo: null, recovered: [] }),
  }));
}
