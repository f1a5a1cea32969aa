import { EGGS_FOR } from '@/domain/progress/rewards';
import { isoTime, type Context } from '../context';
import { rebuildCounts } from '../saved/counts';
import { STATE_KEY } from '../saved/createSaved';
import { withLosses } from '../saved/losses';
import type { SavedState } from '../saved/state';
import { ENTRIES_PER_PAGE, logPages, pageKey, pageOf, type LogPages, type Page } from './logPages';

/** The highest entry number that each book's last page shows. */
async function bookLengths(pages: LogPages, stored: Page[], { trash }: SavedState) {
  const lengths = new Map<string, number>();
  for (const { key, book, index } of stored) {
    if (lengths.has(book)) continue;
    const last = (await pages.read(key)).findLast(
      ({ id, number }) => pageOf(number) === index && !trash.some((item) => item.id === id),
    );
    lengths.set(book, last?.number ?? index * ENTRIES_PER_PAGE);
  }
  return lengths;
}

/** A count may be higher than the pages show, as entries get deleted, but only if eggs bear it out. */
function trueCounts(state: SavedState, stored: Page[], lengths: Map<string, number>) {
  const { logBook, progress } = state;
  const paidFor = progress.eggs / EGGS_FOR.dishLogged;
  const hasLastPage = stored.some(({ key }) => key === pageKey(logBook, pageOf(state.logLength)));
  const isMisnamed = stored.length > 0 && !lengths.has(logBook);
  const isBorneOut = !isMisnamed && state.logLength <= Math.min(paidFor, progress.cookCount);
  const shown = lengths.get(logBook) ?? 0;
  const logLength = Math.max(shown, hasLastPage || isBorneOut ? state.logLength : 0);

  const logged = [...lengths.values()].reduce((sum, length) => sum + length, logLength - shown);
  const cookCount = progress.cookCount > paidFor ? logged : Math.max(progress.cookCount, logged);
  return { logLength, cookCount, isPaidFor: cookCount <= paidFor };
}

/** Inside the lock: makes the counts agree with the pages, which are never changed to fit them. */
export async function checkCounts({ services, saved }: Context, pages: LogPages) {
  const state = saved.store.getState();
  const stored = logPages(state, await services.storage.keys());
  const lengths = await bookLengths(pages, stored, state);
  const { logLength, cookCount, isPaidFor } = trueCounts(state, stored, lengths);

  const isProgressRight = cookCount === state.progress.cookCount && isPaidFor;
  if (isProgressRight && logLength === state.logLength) return;
  const at = isoTime(services.clock.now());
  const tell = withLosses(isProgressRight ? [] : [{ kind: 'progress', key: STATE_KEY, count: 1 }]);
  // Should another tab get to write first, it has made this same check.
  saved.repair((current) =>
    current.logBook === state.logBook && current.logLength === state.logLength
      ? tell({
          ...current,
          logLength,
          progress: rebuildCounts({ ...current.progress, cookCount }, at),
        })
      : current,
  );
}

/** Inside the lock: tells of each page that has gone, and leaves an empty one so as to tell once. */
export async function checkPages({ services, saved }: Context, pages: LogPages) {
  const state = saved.store.getState();
  const keys = await services.storage.keys();
  const present = new Set(keys);
  const lengths = new Map([[state.logBook, state.logLength]]);
  for (const { book, index } of logPages(state, keys)) {
    if (!lengths.has(book)) lengths.set(book, index * ENTRIES_PER_PAGE);
  }
  for (const [book, length] of lengths) {
    for (let index = 0; index <= pageOf(length); index++) {
      const key = pageKey(book, index);
      const count = Math.min(ENTRIES_PER_PAGE, length - index * ENTRIES_PER_PAGE);
      if (!present.has(key)) await pages.mend({ kind: 'logMissing', key, count }, []);
    }
  }
}
