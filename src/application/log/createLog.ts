import type { CookLog } from '@/domain/cookLog';
import { NO_PROGRESS } from '@/domain/progress/progress';
import type { Activity } from '@/domain/progress/rewards';
import { isoTime, type Context } from '../context';
import { withRewards, type Rewards } from '../rewards';
import type { SavedState } from '../saved/state';
import { finishDish } from '../timers/changes';
import type { Timers } from '../timers/createTimers';
import { createLogPages, isCounted, pageOf } from './logPages';
import { createLogView } from './logView';
import type { DraftPhoto } from './photoDraft';

export interface LogDraft {
  recipeId: string;
  servings: number;
  note: string;
  photo: DraftPhoto | null;
}

/** The name says whose photo it is, so that one without an entry can be told without reading. */
const photoName = ({ logBook }: SavedState, number: number, id: string) =>
  `${logBook}_${number}_${id}.jpg`;

const succeeds = (work: Promise<unknown>) =>
  work.then(
    () => true,
    () => false,
  );

/** Each action resolves to whether it was stored. One that was not has changed nothing. */
export function createLog(context: Context, timers: Timers, rewards: Rewards) {
  const { services, saved } = context;
  const { clock, device, photoStore } = services;
  const pages = createLogPages(context);
  const view = createLogView(context, pages);

  /**
   * Clears what a reset, or a save that failed or was killed, has left behind. Files are slow and a
   * turn holds up every other write, so only the decision is made in one.
   */
  async function sweep() {
    const names = await photoStore.list().catch(() => []);
    const state = await saved.inTurn(async (current) => {
      await pages.removeUncounted(current);
      return current;
    });
    for (const name of names) {
      const [book, number] = name.split('_');
      if (book === state.logBook && !isCounted(state, Number(number)))
        await photoStore.remove(name);
    }
  }

  async function append(state: SavedState, { photo, ...draft }: LogDraft) {
    const now = clock.now();
    const id = device.uuid();
    const number = state.progress.cookCount + 1;
    const photoPath = photo && photoName(state, number, id);
    if (photo && photoPath) await photoStore.keep(photo.uri, photoPath);

    const frameId = photo?.frameId ?? null;
    const entry: CookLog = { ...draft, id, number, photoPath, frameId, createdAt: isoTime(now) };
    const entries = [...(await pages.read(state, pageOf(number))), entry];
    await pages.write(state, pageOf(number), entries);

    // This one write makes the entry count, gives its eggs and closes its timers.
    const logged: Activity = { type: 'dishLogged', recipeId: draft.recipeId };
    const finish = (before: SavedState) => finishDish(before, draft.recipeId, now);
    const before = saved.store.getState();
    await saved.commit((current) => withRewards(finish(current).state, [logged], now));

    timers.withdrawUndoFor(draft.recipeId);
    view.setPage(pageOf(number), entries);
    rewards.announce([logged, ...finish(before).activities], before);
  }

  async function remove({ id, number, photoPath }: CookLog) {
    await saved.inTurn(async (state) => {
      const page = pageOf(number);
      const entries = (await pages.read(state, page)).filter((entry) => entry.id !== id);
      await pages.write(state, page, entries);
      view.setPage(page, entries);
    });
    if (photoPath) await photoStore.remove(photoPath);
  }

  return {
    view,
    sweep: () => succeeds(sweep()),
    openPhoto: photoStore.open,

    async add(draft: LogDraft) {
      const stored = await succeeds(saved.inTurn((state) => append(state, draft)));
      if (!stored) await succeeds(sweep());
      return stored;
    },

    remove: (entry: CookLog) => succeeds(remove(entry)),

    async resetProgress() {
      const reset = () => saved.commit((state) => ({ ...state, progress: NO_PROGRESS }));
      const stored = await succeeds(saved.inTurn(reset));
      await Promise.all([succeeds(sweep()), view.reload()]);
      return stored;
    },
  };
}
