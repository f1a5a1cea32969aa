import * as Notifications from 'expo-notifications';
import { type AlarmPart, partData, readPart } from './alarmParts';
import { ALARM_CATEGORY, ALARM_CHANNEL, ALARM_SOUND, ALARM_VIBRATION } from './alarmSetup';
import { repeatingAlarms } from './repeatingAlarms';
import type { Alarm } from './types';

export const partOf = ({ identifier, content }: Notifications.NotificationRequest) =>
  readPart(identifier, content.data);

export const postNotification = (identifier: string, alarm: Alarm & AlarmPart, date: number) =>
  Notifications.scheduleNotificationAsync({
    identifier,
    content: {
      title: alarm.title,
      body: alarm.body,
      data: partData(alarm),
      categoryIdentifier: ALARM_CATEGORY,
      sound: ALARM_SOUND,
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

export async function pendingParts(): Promise<AlarmPart[]> {
  const requests = await Notifications.getAllScheduledNotificationsAsync();
  return requests.flatMap((request) => partOf(request) ?? []);
}

export async function shownParts(): Promise<AlarmPart[]> {
  const notifications = await Notifications.getPresentedNotificationsAsync();
  return notifications.flatMap(({ request }) => partOf(request) ?? []);
}

const withoutBackstops = (parts: AlarmPart[]) => parts.filter(({ alarmAt }) => !alarmAt);

/** The whole alarm wherever the platform's own is absent or refused. */
export const notificationAlarms = repeatingAlarms({
  post: postNotification,
  unschedule: (id) => Notifications.cancelScheduledNotificationAsync(id),
  dismiss: (id) => Notifications.dismissNotificationAsync(id),
  pending: () => pendingParts().then(withoutBackstops),
  shown: () => shownParts().then(withoutBackstops),
});
