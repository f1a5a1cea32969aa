import { badges } from '@/content/badges';
import { countOpening } from '@/domain/progress/progress';
import { EGGS_FOR, reward, type Activity } from '@/domain/progress/rewards';
import { t } from '@/i18n';
import { isoTime, type Context } from './context';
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
  /** Tells of activities that the state has taken in since `before`. */
  function announce(activities: Activity[], before: SavedState) {
    if (activities.length === 0) return;
    const unlocked = saved.store.getState().progress.badges;
    const titles = badges
      .filter(({ id }) => unlocked[id] && !before.progress.badges[id])
      .map(({ title }) => title);
    const eggs = activities.reduce((sum, { type }) => sum + EGGS_FOR[type], 0);
    toasts.show(
      titles.length
        ? t('progress.earnedWithBadge', { eggs, count: titles.length, titles: titles.join(', ') })
        : t('progress.earned', { eggs }),
      'reward',
    );
    for (const activity of activities) void stats.report(activity);
  }

  return {
    announce,

    countOpening(recipeId: string) {
      const at = isoTime(clock.now());
      saved.update((state) => ({ ...state, progress: countOpening(state.progress, recipeId, at) }));
    },

    markRead(recipeId: string) {
      const before = saved.store.getState();
      if (before.progress.recipes[recipeId]?.read) return;
      const activities: Activity[] = [{ type: 'recipeRead', recipeId }];
      const now = clock.now();
      saved.update((state) => withRewards(state, activities, now));
      announce(activities, before);
    },
  };
}
