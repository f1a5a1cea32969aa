import { badges } from '@/content/badges';
import { isoTime } from '@/domain/isoTime';
import { countOpening, type Progress } from '@/domain/progress/progress';
import { reward, type Activity } from '@/domain/progress/rewards';
import { t } from '@/i18n';
import type { Context } from './context';
import type { SavedState } from './saved/state';
import type { Statistics } from './statistics';

export const withRewards = (state: SavedState, activities: Activity[], now: number) => ({
  ...state,
  progress: activities.reduce(
    (progress, activity) => reward(progress, activity, badges, isoTime(now)),
    state.progress,
  ),
});

export type Rewards = ReturnType<typeof createRewards>;

export function createRewards({ services: { clock }, saved, toasts }: Context, stats: Statistics) {
  /** Reports what has just been rewarded, and tells the cook. `before` is the progress without it. */
  function announce(activities: Activity[], before: Progress) {
    for (const activity of activities) void stats.report(activity);
    const { progress, dishes } = saved.store.getState();
    const titles = badges
      .filter(({ id }) => progress.badges[id] && !before.badges[id])
      .map(({ title }) => title);
    // A boiled egg's reward is on its finished card.
    const isBoiling = activities.every(({ type }) => type === 'eggBoiled');
    const news = [
      !isBoiling && t('progress.earned', { eggs: progress.eggs - before.eggs }),
      titles.length > 0 &&
        t('progress.newBadge', { count: titles.length, titles: titles.join(', ') }),
    ].filter(Boolean);
    const isCooking = Object.values(dishes).some(({ place }) => place);
    if (news.length > 0 && !isCooking) toasts.show(news.join('. '), 'reward');
  }

  return {
    announce,

    countOpening(recipeId: string) {
      const at = isoTime(clock.now());
      saved.update((state) => ({ ...state, progress: countOpening(state.progress, recipeId, at) }));
    },

    markRead(recipeId: string) {
      const { progress } = saved.store.getState();
      if (progress.recipes[recipeId]?.read) return;
      const activities: Activity[] = [{ type: 'recipeRead', recipeId }];
      const now = clock.now();
      saved.update((state) => withRewards(state, activities, now));
      announce(activities, progress);
    },
  };
}
