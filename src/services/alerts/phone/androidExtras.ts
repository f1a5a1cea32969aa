import notifee, {
  AndroidCategory,
  AndroidImportance,
  AndroidNotificationSetting,
  AndroidVisibility,
  AuthorizationStatus,
  type Event,
  EventType,
  type NotificationAndroid,
} from 'react-native-notify-kit';
import { t } from '@/i18n';
import { lightColors as colors } from '@/theme/colors';
import { reportResponse } from '../responses';
import type { Countdown } from '../types';
import { endsAtText } from './endsAtText';
import type { Extras } from './extras';

const CHANNEL = 'timer-countdown-1';
const ID_PREFIX = 'countdown:';

/** A paused countdown gets a far timeout, since an update with none may keep the running one's. */
const PAUSED_TIMEOUT_MS = 7 * 24 * 60 * 60 * 1000;

/** The library reads a title as HTML. */
const escapeHtml = (text: string) => text.replaceAll('&', '&amp;').replaceAll('<', '&lt;');

const isCountdown = (id?: string): id is string => id?.startsWith(ID_PREFIX) ?? false;

function chronometer({ endsAt, pausedTimeLeft }: Countdown): NotificationAndroid {
  if (pausedTimeLeft !== null) return { timeoutAfter: PAUSED_TIMEOUT_MS };
  return {
    showChronometer: true,
    chronometerDirection: 'down',
    timestamp: endsAt,
    // Or it would count on past zero. The library refuses a timeout that is not positive.
    timeoutAfter: Math.max(1, endsAt - Date.now()),
  };
}

async function mayShowCountdown(): Promise<boolean> {
  const { authorizationStatus } = await notifee.getNotificationSettings();
  if (authorizationStatus !== AuthorizationStatus.AUTHORIZED) return false;
  // Silent for want of a sound: some lock screens hide a channel of lower importance.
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

function reportTap(id?: string): void {
  if (isCountdown(id)) reportResponse({ timerId: id.slice(ID_PREFIX.length), action: 'open' });
}

async function onEvent({ type, detail }: Event): Promise<void> {
  if (type === EventType.PRESS) reportTap(detail.notification?.id);
}

export const androidExtras: Extras = {
  async showCountdown(timerId, countdown) {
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
        channelId: CHANNEL,
        category: AndroidCategory.PROGRESS,
        // The drawable that the expo-notifications plugin makes.
        smallIcon: 'notification_icon',
        color: colors.primary,
        visibility: AndroidVisibility.PUBLIC,
        ongoing: true,
        autoCancel: false,
        onlyAlertOnce: true,
        ...chronometer(countdown),
      },
    });
  },

  endCountdown: (id) => notifee.cancelDisplayedNotification(id),

  async listCountdowns() {
    const displayed = await notifee.getDisplayedNotifications();
    return displayed.map(({ id }) => id).filter(isCountdown);
  },

  listenToTaps() {
    notifee.onBackgroundEvent(onEvent);
    notifee.onForegroundEvent(onEvent);
    void notifee.getInitialNotification().then((launch) => reportTap(launch?.notification.id));
  },

  async alarmsAreInexact() {
    const { android } = await notifee.getNotificationSettings();
    return android.alarm === AndroidNotificationSetting.DISABLED;
  },

  settingsPages: {
    openExactAlarms: () => notifee.openAlarmPermissionSettings(),
    openNotifications: (channelId) => notifee.openNotificationSettings(channelId),
  },
};
