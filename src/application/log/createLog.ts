import type { CookLog } from '@/domain/cookLog';
import { NO_PROGRESS } from '@/domain/progress/progress';
import type { Activity } from '@/domain/progress/rewards';
import { createBackoff } from '../backoff';
import { isoTime, type Context } from '../context';
import { withRewards, type Rewards } from '../rewards';
import { NewerFormatError } from '../saved/format';
import type { Draft, SavedState } from '../saved/state';
import { finishDish } from '../timers/changes';
import { checkCounts, checkPages } from './checkLog';
import { createDrafts, withoutDraft } from './drafts';
import { createLatestNotes } from './latestNotes';
import { createLogPages, pageKey, pageOf } from './logPages';
import { createLogView } from './logView';
import { createRecovery } from './recovery';
import { createTrash, intoTrash, outOfTrash, photoName } from './trash';

type CookedDish = Pick<CookLog, 'recipeId' | 'servings'>;

const succeeds = (work: Promise<unknown>) =>
  work.then(
    () => true,
    () => false,
  );

/** Each action resolves to whether it was stored. One that was not has changed nothing. */
export function createLog(context: Context, rewards: Rewards) {
  const { services, saved, session } = context;
  const { clock, device, photoStore } = services;
  const pages = createLogPages(context, (key, entries) => view.setPage(key, entries));
  const view = createLogView(context, pages);
  const trash = createTrash(context, pages);
  const recovery = createRecovery(context, pages);
  const latestNotes = createLatestNotes(context, pages);
  const backoff = createBackoff(clock, sweep);
  const saving = new Map<string, Promise<boolean>>();

  async function check() {
    await recovery.kitchens();
    await checkCounts(context, pages);
    await recovery.pages();
    await checkPages(context, pages);
  }

  /** Erases what was deleted or half saved, brings back what can be read, and checks the counts. */
  async function sweep() {
    try {
      const erased = await saved.withLock(async (state) => {
        await trash.eraseRecords(state);
        return state;
      });
      await trash.erasePhotos(erased);
      await saved.withLock(check);
      await view.refresh();
      backoff.succeeded();
    } catch (error) {
      if (!(error instanceof NewerFormatError)) backoff.failed();
    }
    await latestNotes.refresh();
  }

  async function append({ recipeId, servings }: CookedDish, draft: Draft | undefined) {
    await check();
    // A photo whose file has gone does not hold up the note.
    const photo = draft?.photo ? await photoStore.open(draft.photo.name) : null;
    const { logBook, logLength } = saved.store.getState();
    const now = clock.now();
    const id = device.uuid();
    const number = logLength + 1;
    const photoPath = photo && photoName(logBook, number, id);
    const entry: CookLog = {
      id,
      number,
      recipeId,
      servings,
      note: draft?.note.trim() ?? '',
      photoPath,
      frameId: (photo && draft?.photo?.frameId) ?? null,
      createdAt: isoTime(now),
    };
    const item = { id, pageKey: pageKey(logBook, pageOf(number)), photoPath };

    // A page of a newer release refuses here, before anything is written.
    await pages.edit(item.pageKey, (entries) => entries);
    // The entry starts out in the trash, so that a save that is cut short leaves nothing behind.
    await saved.commit(intoTrash(item));
    if (photo && photoPath) await photoStore.keep(photo.uri, photoPath).finally(photo.release);
    await pages.edit(item.pageKey, (entries) => [...entries, entry]);

    // This one write shows the entry, gives its eggs, closes its timers and ends its draft.
    const logged: Activity = { type: 'dishLogged', recipeId };
    const finish = (state: SavedState) => finishDish(withoutDraft(recipeId)(state), recipeId, now);
    const before = saved.store.getState();
    const { activities } = finish(before);
    await saved.commit((current) => ({
      ...outOfTrash([item])(withRewards(finish(current).state, [logged], now)),
      logLength: number,
    }));

    view.setNewId(id);
    rewards.announce([logged, ...activities], before.progress);
  }

  async function discard({ id, photoPath }: CookLog) {
    const key = view.pageKeyOf(id);
    if (!key) return;
    const item = { id, pageKey: key, photoPath };
    await saved.commit(intoTrash(item)).catch(async () => {
      // Deleting has to work in full storage too, where only a write that shrinks an entry holds.
      await trash.eraseEntry(item);
      saved.update(intoTrash(item));
    });
  }

  async function reset() {
    const logBook = device.uuid();
    const emptyLog = { logBook, logLength: 0, trash: [], resetTo: logBook, losses: [] };
    await saved.commit((state) => ({ ...state, ...emptyLog, progress: NO_PROGRESS, drafts: {} }));
    session.setState({ hasNewerLog: false, hasRecovered: false });
  }

  async function thenSweep(task: () => Promise<void>) {
    const stored = await succeeds(saved.withLock(task));
    await sweep();
    return stored;
  }

  return {
    view,
    latestNotes,
    drafts: createDrafts(context, sweep),
    sweep,
    openPhoto: photoStore.open,

    /** Logs the dish with its draft. A second call while it is being saved joins the first. */
    add(dish: CookedDish) {
      const { recipeId } = dish;
      const draft = saved.store.getState().drafts[recipeId];
      const save =
        saving.get(recipeId) ??
        thenSweep(() => append(dish, draft)).finally(() => saving.delete(recipeId));
      saving.set(recipeId, save);
      return save;
    },

    remove: (entry: CookLog) => thenSweep(() => discard(entry)),
    resetProgress: () => thenSweep(reset),
  };
}
