// Runs once at each launch, when the log is first read.
import type { CookLog } from '@/domain/cookLog';
import { isoTime } from '@/domain/isoTime';
import { EGGS_FOR } from '@/domain/progress/rewards';
import type { Context } from '../context';
import { rebuildCounts } from '../saved/counts';
import { decode, NewerFormatError, type Format } from '../saved/format';
import { withLosses } from '../saved/losses';
import { mergeKitchens } from '../saved/mergeKitchens';
import { kitchenFormat, LOG_PAGE_FORMAT } from '../saved/schema';
import { copiesAmong, setAside, type Copy } from '../saved/setAside';
import { STATE_KEY } from '../saved/state';
import { pagesAmong, type LogPages } from './logPages';
import { isResetting } from './trash';

/** What 1.1.0 stored and nothing reads now. */
const RETIRED_KEYS = ['log/notes', 'revision'];

function readable<Content extends object>(format: Format<Content>, text: string) {
  try {
    return decode(format, text);
  } catch (error) {
    if (error instanceof NewerFormatError) return null;
    throw error;
  }
}

async function recoverPage(context: Context, pages: LogPages, copy: Copy, text: string) {
  const { services, saved, session } = context;
  const page = readable(LOG_PAGE_FORMAT, text);
  if (!page) return;
  const { logBook, progress } = saved.store.getState();
  const highestNumber =
    pagesAmong([copy.originalKey])[0]?.book === logBook ? progress.cookCount : Infinity;
  const kept = pages.entriesOf(copy.originalKey);
  // A number that is taken or not yet reached means that the log has been reset since.
  const lost = page.content.entries.filter(
    ({ number }) => number <= highestNumber && !kept.some((entry) => entry.number === number),
  );
  if (lost.length > 0) {
    await pages.replace(copy.originalKey, [...lost, ...kept]);
    session.setState({ hasRecovered: true });
  }
  await setAside(services, copy.originalKey, text, true);
  await services.storage.remove(copy.key);
}

function recoverKitchen({ services, saved, session }: Context, copy: Copy, text: string) {
  const earlier = readable(kitchenFormat(saved.defaults()), text);
  if (!earlier) return;
  // A kitchen is known by its log book. Merging one twice would count its eggs twice.
  const book = typeof earlier.stored.logBook === 'string' ? earlier.stored.logBook : copy.key;
  const now = services.clock.now();
  const before = saved.store.getState();
  saved.update((state) =>
    book === state.logBook || state.recovered.includes(book)
      ? state
      : {
          ...mergeKitchens(state, earlier.content, saved.defaults(), now),
          recovered: [...state.recovered, book],
        },
  );
  if (saved.store.getState() !== before) session.setState({ hasRecovered: true });
}

/** 1.0.0 set a whole kitchen or page aside for one bad field. This migration brings those back. */
export async function recoverSetAside(context: Context, pages: LogPages) {
  const { storage } = context.services;
  const keys = await storage.keys();
  for (const key of RETIRED_KEYS) if (keys.includes(key)) await storage.remove(key);
  for (const copy of copiesAmong(keys).filter(({ isSalvaged }) => !isSalvaged)) {
    const text = (await storage.get(copy.key)) ?? '';
    if (isResetting(context.saved.store.getState())) return;
    if (copy.originalKey === STATE_KEY) recoverKitchen(context, copy, text);
    else await recoverPage(context, pages, copy, text);
  }
}

/** Raises the dishes and eggs to what the log proves, as after the loss of the kitchen. */
export function recount({ services, saved }: Context, entries: CookLog[]) {
  // The lesser of the two, since a restore adds entries but not counts, and a number can be damaged.
  const highestNumber = entries.reduce((most, { number }) => Math.max(most, number), 0);
  const logged = Math.min(entries.length, highestNumber);
  const at = isoTime(services.clock.now());
  saved.update((state) => {
    const { cookCount, eggs } = state.progress;
    if (cookCount >= logged && eggs >= logged * EGGS_FOR.dishLogged) return state;
    const progress = { ...state.progress, cookCount: Math.max(cookCount, logged) };
    const withNotice = withLosses([{ kind: 'counts', key: STATE_KEY, count: 1 }]);
    return withNotice({ ...state, progress: rebuildCounts(progress, at) });
  });
}
