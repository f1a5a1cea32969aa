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

/** Each action resolves to whether it was stored. One that was not has changed nothing. */
export function createLog(context: Context, timers: Timers, rewards: Rewards) {
  const { services, saved } = context;
  const { clock, device, photoStore } = services;
  const pages = createLogPages(context);
  const view = createLogView(context, pages);

  const attempt = (task: (state: SavedState) => Promise<void>) =>
    saved.inTurn(task).then(
      () => true,
      () => false,
    );

  /** Clears what a reset, or a save that failed or was killed, has left behind. */
  const sweep = () =>
    attempt(async (state) => {
      await pages.removeUncounted(state);
      for (const name of await photoStore.list()) {
        const [book, number] = name.split('_');
        if (book === state.logBook && !isCounted(state, Number(number))) {
          await photoStore.remove(name);
        }
      }
    });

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

  return {
    view,
    sweep,
    openPhoto: photoStore.open,

    async add(draft: LogDraft) {
      const stored = await attempt((state) => append(state, draft));
      if (!stored) await sweep();
      return stored;
    },

    remove: ({ id, number, photoPath }: CookLog) =>
      attempt(async (state) => {
        const page = pageOf(number);
        const entries = (await pages.read(state, page)).filter((entry) => entry.id !== id);
        await pages.write(state, page, entries);
        view.setPage(page, entries);
        if (photoPath) await photoStore.remove(photoPath);
      }),

    async resetProgress() {
      const stored = await attempt(() =>
        saved.commit((state) => ({ ...state, progress: NO_PROGRESS })),
      );
      await Promise.all([sweep(), view.reload()]);
      return stored;
    },
  };
}
