import type { Context } from '../context';
import { STATE_KEY } from '../saved/createSaved';
import { decode, NewerFormatError, type Decoded, type Format } from '../saved/format';
import { mergeKitchens } from '../saved/mergeKitchens';
import { kitchenFormat, LOG_PAGE_FORMAT } from '../saved/schema';
import { copiesAmong, setAside, type Copy } from '../saved/setAside';
import { isResetting, pagesAmong, type LogPages } from './logPages';
import { NOTE_INDEX_KEY } from './noteIndex';

/** Brings back what an earlier launch set aside whole. For use inside the lock. */
export function createRecovery({ services, saved, session }: Context, pages: LogPages) {
  const { storage, clock } = services;

  /** Calls `recover` for each waiting copy that this release can read. */
  async function eachReadable<Content extends object>(
    format: Format<Content>,
    isOfKind: (originalKey: string) => boolean,
    recover: (decoded: Decoded<Content>, copy: Copy, text: string) => Promise<void>,
  ) {
    if (isResetting(saved.store.getState())) return;
    for (const copy of copiesAmong(await storage.keys())) {
      const text = !copy.isSalvaged && isOfKind(copy.originalKey) && (await storage.get(copy.key));
      if (!text) continue;
      try {
        const decoded = decode(format, text);
        if (decoded) await recover(decoded, copy, text);
      } catch (error) {
        if (!(error instanceof NewerFormatError)) throw error;
      }
    }
  }

  return {
    kitchens: () =>
      eachReadable(
        kitchenFormat(saved.defaults()),
        (key) => key === STATE_KEY,
        async ({ content: earlier, stored }, { key }) => {
          const { logBook, recovered } = saved.store.getState();
          // Its book tells a kitchen that is in use or already merged, whose eggs would count twice.
          const book = typeof stored.logBook === 'string' ? stored.logBook : key;
          if (book === logBook || recovered.includes(book)) return;
          const now = clock.now();
          await saved.commit((current) => ({
            ...mergeKitchens(current, earlier, saved.defaults(), now),
            recovered: [...current.recovered, book],
          }));
          session.setState({ hasRecovered: true });
        },
      ),

    pages: () =>
      eachReadable(
        LOG_PAGE_FORMAT,
        (key) => pagesAmong([key]).length > 0,
        async ({ content }, { key, originalKey }, text) => {
          const { logBook, logLength } = saved.store.getState();
          const length = pagesAmong([originalKey])[0]?.book === logBook ? logLength : Infinity;
          let isBack = false;
          // Only here can a full page gain entries, which its index would not know of.
          await storage.remove(NOTE_INDEX_KEY);
          await pages.edit(originalKey, (entries) => {
            // A number that is taken or not yet reached means that the log has been reset since.
            const lost = content.entries.filter(
              ({ number }) => number <= length && !entries.some((kept) => kept.number === number),
            );
            isBack = lost.length > 0;
            return [...entries, ...lost].sort((a, b) => a.number - b.number);
          });
          if (isBack) session.setState({ hasRecovered: true });
          await setAside(services, originalKey, text, true);
          await storage.remove(key);
        },
      ),
  };
}
