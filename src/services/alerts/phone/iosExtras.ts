import { createLiveActivity } from 'expo-widgets';
import { t } from '@/i18n';
import { lightColors as colors } from '@/theme/colors';
import type { Countdown } from '../types';
import { endsAtText } from './endsAtText';
import type { Extras } from './extras';
import { type TimerActivityProps, timerActivityLayout } from './timerActivityLayout';

const activities = createLiveActivity('EggTimerActivity', timerActivityLayout);

const findActivity = (id: string | null) =>
  activities.getInstances().find((activity) => activity.getId() === id);

function activityProps(countdown: Countdown): TimerActivityProps {
  const { card, text, textSecondary: secondary, primary, onPrimary, accent: yolk } = colors;
  return {
    ...countdown,
    caption: countdown.pausedTimeLeft === null ? endsAtText(countdown.endsAt) : t('timers.paused'),
    doneText: t('alerts.done'),
    doneCaption: t('alerts.timeIsUp'),
    colors: { card, text, secondary, primary, onPrimary, yolk },
  };
}

export const iosExtras: Extras = {
  async showCountdown(timerId, countdown, liveActivityId) {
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

  endCountdown: async (id) => findActivity(id)?.end('immediate'),

  listCountdowns: async () => activities.getInstances().map((activity) => activity.getId()),
};
