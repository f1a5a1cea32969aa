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
  /** Reports what has just happened, and tells the cook of it and of the pots that are now over. */
  function announce(activities: Activity[], boiledAt: string[], now: number) {
    for (const activity of activities) void stats.report(activity);
    const others = activities.filter(({ type }) => type !== 'eggBoiled');
    const eggs = others.reduce(
      (sum, { type }) => sum + EGGS_FOR[type],
      boiledAt.length * EGGS_FOR.eggBoiled,
    );
    if (eggs === 0) return;

    const moments = others.length > 0 ? [...boiledAt, isoTime(now)] : boiledAt;
    const unlockedAt = saved.store.getState().progress.badges;
    const titles = badges
      .filter(({ id }) => moments.includes(unlockedAt[id] ?? ''))
      .map(({ title }) => title);
    toasts.show(
      titles.length
        ? t('progress.earnedWithBadge', { eggs, count: titles.length, titles: titles.join(', ') })
        : t('progress.earned', { eggs }),
      'reward',
    );
  }

  return {
    announce,

    countOpening(recipeId: string) {
      const at = isoTime(clock.now());
      saved.update((state) => ({ ...state, progress: countOpening(state.progress, recipeId, at) }));
    },

    markRead(recipeId: string) {
      if (saved.store.getState().progress.recipes[recipeId]?.read) return;
      const activities: Activity[] = [{ type: 'recipeRead', recipeId }];
      const now = clock.now();
      saved.update((state) => withRewards(state, activities, now));
      announce(activities, [], now);
    },
  };
}
