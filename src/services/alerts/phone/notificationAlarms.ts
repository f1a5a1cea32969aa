import * as Notifications from 'expo-notifications';
import { ALERT_OFFSETS_SEC } from '@/domain/timers/alertRepeats';
import type { Alert } from '../types';
import { ALARM_CATEGORY, ALARM_CHANNEL, ALARM_SOUND, ALARM_VIBRATION } from './alarmSetup';
import { repeatingAlarms } from './repeatingAlarms';

export const postNotification = (identifier: string, alert: Alert, date: number, sound: string) =>
  Notifications.scheduleNotificationAsync({
    identifier,
    content: {
      title: alert.label,
      body: alert.body,
      categoryIdentifier: ALARM_CATEGORY,
      sound,
      vibrate: ALARM_VIBRATION,
      priority: Notifications.AndroidNotificationPriority.MAX,
      interruptionLevel: 'timeSensitive',
    },
    trigger: {
      type: Notifications.SchedulableTriggerInputTypes.DATE,
      date,
      channelId: ALARM_CHANNEL,
    },
  });

/** The whole alarm wherever the platform's own is absent or refused. */
export const notificationAlarms = repeatingAlarms({
  name: 'notifications',
  offsetsSec: ALERT_OFFSETS_SEC,
  post: (id, alarm, time) => postNotification(id, alarm, time, ALARM_SOUND),
  unschedule: (ids) =>
    Promise.all(ids.map((id) => Notifications.cancelScheduledNotificationAsync(id))),
  dismiss: (ids) => Promise.all(ids.map((id) => Notifications.dismissNotificationAsync(id))),
  pendingIds: async () =>
    (await Notifications.getAllScheduledNotificationsAsync()).map(({ identifier }) => identifier),
  shownIds: async () =>
    (await Notifications.getPresentedNotificationsAsync()).map(({ request }) => request.identifier),
});
