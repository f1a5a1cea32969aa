import { createLiveActivity } from 'expo-widgets';
import { t } from '@/i18n';
import { lightColors } from '@/theme/colors';
import type { Countdown } from '../../types';
import { endsAtText } from '../endsAtText';
import type { CountdownBackend } from '../types';
import { type TimerActivityProps, timerActivityLayout } from './timerActivityLayout';

const activities = createLiveActivity('EggTimerActivity', timerActivityLayout);

const findActivity = (id: string | null) =>
  activities.getInstances().find((activity) => activity.getId() === id);

function activityProps(countdown: Countdown): TimerActivityProps {
  const { card, text, textSecondary, primary, onPrimary, accent } = lightColors;
  return {
    ...countdown,
    caption: countdown.pausedTimeLeft === null ? endsAtText(countdown.endsAt) : t('timers.paused'),
    doneText: t('alerts.done'),
    doneCaption: t('alerts.timeIsUp'),
    colors: { card, text, textSecondary, primary, onPrimary, accent },
  };
}

export const liveActivities: CountdownBackend = {
  async startLive(timerId, countdown, liveActivityId) {
    const props = activityProps(countdown);
    // Going stale is the one way to turn to "Done" while the app sleeps.
    const staleAt = countdown.pausedTimeLeft === null ? new Date(countdown.endsAt) : undefined;
    const standing = findActivity(liveActivityId);
    if (standing) {
      await standing.update(props, staleAt);
      return liveActivityId;
    }
    try {
      const link = `eggcooking://timers/${encodeURIComponent(timerId)}`;
      return activities.start(props, link, staleAt).getId();
    } catch {
      // Live Activities are off, there are too many, or the app is not in front.
      return null;
    }
  },

  endLive: async (id) => findActivity(id)?.end('immediate'),

  listLive: async () => activities.getInstances().map((activity) => activity.getId()),
};
