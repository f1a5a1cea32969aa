import notifee, {
  AndroidCategory,
  AndroidImportance,
  AndroidVisibility,
  AuthorizationStatus,
  type NotificationAndroid,
} from 'react-native-notify-kit';
import { t } from '@/i18n';
import type { Countdown } from '../../types';
import { endsAtText } from '../endsAtText';
import type { CountdownBackend } from '../types';
import { appearance, escapeHtml } from './appearance';

const CHANNEL = 'timer-countdown-1';
const ID_PREFIX = 'countdown:';

/** A paused countdown gets a far timeout, since an update with none may keep the running one's. */
const PAUSED_TIMEOUT_MS = 7 * 24 * 60 * 60 * 1000;

/** Null for any other notification. */
export const countdownTimerId = (id?: string) =>
  id?.startsWith(ID_PREFIX) ? id.slice(ID_PREFIX.length) : null;

function chronometer({ endsAt, pausedTimeLeft }: Countdown): NotificationAndroid {
  if (pausedTimeLeft !== null) return { timeoutAfter: PAUSED_TIMEOUT_MS };
  return {
    showChronometer: true,
    chronometerDirection: 'down',
    timestamp: endsAt,
    // Without a timeout the chronometer counts past zero. The library refuses one that is not
    // positive.
    timeoutAfter: Math.max(1, endsAt - Date.now()),
  };
}

async function mayShowCountdown(): Promise<boolean> {
  const { authorizationStatus } = await notifee.getNotificationSettings();
  if (authorizationStatus !== AuthorizationStatus.AUTHORIZED) return false;
  // Silent by having no sound, not by low importance, which some lock screens hide.
  await notifee.createChannel({
    id: CHANNEL,
    name: t('alerts.countdownChannel'),
    importance: AndroidImportance.DEFAULT,
    visibility: AndroidVisibility.PUBLIC,
    vibration: false,
    lights: false,
    badge: false,
  });
  return !(await notifee.isChannelBlocked(CHANNEL));
}

export const countdownNotifications: CountdownBackend = {
  async startLive(timerId, countdown) {
    if (!(await mayShowCountdown())) return null;
    const { label, endsAt, pausedTimeLeft } = countdown;
    return notifee.displayNotification({
      id: ID_PREFIX + timerId,
      title: escapeHtml(label),
      body:
        pausedTimeLeft === null
          ? endsAtText(endsAt)
          : t('alerts.pausedWith', { remaining: pausedTimeLeft }),
      android: {
        ...appearance,
        channelId: CHANNEL,
        category: AndroidCategory.PROGRESS,
        autoCancel: false,
        onlyAlertOnce: true,
        ...chronometer(countdown),
      },
    });
  },

  endLive: (id) => notifee.cancelDisplayedNotification(id),

  async listLive() {
    const displayed = await notifee.getDisplayedNotifications();
    return displayed.flatMap(({ id }) => (id && countdownTimerId(id) ? id : []));
  },
};
