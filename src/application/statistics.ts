import { isoTime } from '@/domain/isoTime';
import { levelOf, readCount } from '@/domain/progress/progress';
import type { Activity } from '@/domain/progress/rewards';
import type { Context } from './context';
import { withSettings } from './saved/state';

export type Statistics = ReturnType<typeof createStatistics>;

export function createStatistics({ services: { stats, device, clock }, saved }: Context) {
  return {
    hasEndpoint: stats !== null,

    setEnabled(statsEnabled: boolean) {
      const known = saved.store.getState().settings.statsId;
      const statsId = known ?? (statsEnabled ? device.uuid() : null);
      saved.update(withSettings({ statsEnabled, statsId }));
    },

    async report(activity: Activity) {
      const { settings, progress } = saved.store.getState();
      if (!stats || !settings.statsEnabled || !settings.statsId) return;
      const arrived = await stats.send({
        statsId: settings.statsId,
        activity,
        progress: {
          eggs: progress.eggs,
          level: levelOf(progress.eggs),
          recipesRead: readCount(progress),
          badges: Object.keys(progress.badges).length,
        },
      });
      if (arrived) saved.update(withSettings({ lastSyncAt: isoTime(clock.now()) }));
    },
  };
}
