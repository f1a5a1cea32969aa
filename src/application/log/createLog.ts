import { createStore } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';
import { newestFirst, type CookLog } from '@/domain/cookLog';
import { NO_PROGRESS } from '@/domain/progress/progress';
import { withRetries } from '../backoff';
import type { Context } from '../context';
import { createQueue } from '../queue';
import type { Rewards } from '../rewards';
import type { SavedState } from '../saved/state';
import { isStoredStateUnknown } from '../session';
import { withDraft } from './drafts';
import { createLogPages } from './logPages';
import { recount, recoverSetAside } from './recovery';
import { saveDraft } from './saveDraft';
import { eraseFiles, eraseRecords, intoTrash, isResetting } from './trash';

export interface LogState {
  /** The whole log, newest first. */
  entries: CookLog[];
  status: 'unread' | 'read' | 'failed';
}

/** An entry is hidden once it is deleted, and for as long as it is still a draft. */
const hiddenIds = ({ trash, drafts }: SavedState) =>
  new Set([...trash, ...Object.values(drafts).map(({ id }) => id)]);

export type Log = ReturnType<typeof createLog>;

export function createLog(context: Context, rewards: Rewards) {
  const { services, saved, session } = context;
  const { clock, device, storage } = services;
  const store = createStore<LogState>(() => ({ entries: [], status: 'unread' }));
  const pages = createLogPages(context);
  const enqueue = createQueue();

  function show() {
    const state = saved.store.getState();
    const hidden = hiddenIds(state);
    const entries = pages
      .list()
      .filter(({ book }) => book === state.logBook || !isResetting(state))
      .flatMap(({ key }) => pages.entriesOf(key))
      .filter(({ id }) => !hidden.has(id))
      .sort(newestFirst);
    if (!shallow(entries, store.getState().entries)) store.setState({ entries });
  }

  saved.store.subscribe((state, before) => {
    if (state.logBook !== before.logBook || !shallow(hiddenIds(state), hiddenIds(before))) show();
  });

  /** Runs `task` on the log as it is stored now. The lock is the log's own, so no timer waits for it. */
  function withLock<Value>(task: () => Promise<Value>) {
    const readThenRun = () => saved.read().then(pages.read).then(task).finally(show);
    return enqueue(() => storage.lock('log', readThenRun));
  }

  /** Reads the log and erases what has been deleted, or rejects. */
  async function readAll() {
    const erased = await withLock(async () => {
      const state = saved.store.getState();
      if (state.trash.length === 0 && !isResetting(state)) return null;
      await eraseRecords(context, pages, state);
      return state;
    });
    if (erased) await eraseFiles(context, erased);
    return store.getState().entries;
  }

  const sync = withRetries(clock, readAll);

  const firstRead = withRetries(clock, () =>
    withLock(async () => {
      await recoverSetAside(context, pages);
      show();
      recount(context, store.getState().entries);
      store.setState({ status: 'read' });
    }).catch((error: unknown) => {
      store.setState({ status: 'failed' });
      throw error;
    }),
  );

  let opening: Promise<unknown> | undefined;
  const open = () => (opening ??= Promise.all([firstRead(), sync()]));

  return {
    store,
    sync,
    readAll,

    append: (book: string, entries: CookLog[]) =>
      withLock(() => {
        if (book !== saved.store.getState().logBook) throw new Error('The log has been reset');
        return pages.append(book, entries);
      }),

    open,
    retry: firstRead,
    openPhoto: services.photoStore.open,

    /** Logs the recipe's draft, or a blank one. Resolves to false if the draft still waits. */
    save(recipeId: string) {
      void open();
      const hasDraft = recipeId in saved.store.getState().drafts;
      if (!hasDraft) saved.update(withDraft(recipeId, device.uuid()));
      return withLock(() => saveDraft(context, pages, rewards, recipeId)).catch(() => false);
    },

    async remove({ id, photoPath }: CookLog) {
      saved.update(intoTrash([id, photoPath]));
      await saved.sync();
      // On a full disk no write holds until a photo has gone.
      const isFull = session.getState().storageFault === 'full';
      if (isFull && photoPath) await services.photoStore.remove(photoPath).catch(() => {});
      await sync();
    },

    /** Resolves to false, with nothing changed, while the stored state cannot be read. */
    async resetProgress() {
      await saved.sync();
      if (isStoredStateUnknown(session.getState())) return false;
      const logBook = device.uuid();
      const cleared = { progress: NO_PROGRESS, drafts: {}, trash: [], losses: [] };
      saved.update((state) => ({ ...state, ...cleared, logBook, resetTo: logBook }));
      await sync();
      session.setState({ hasNewerLog: false, hasRecovered: false });
      return true;
    },
  };
}
