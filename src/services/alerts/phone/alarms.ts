import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { ALERT_OFFSETS_SEC } from '@/domain/timers/alertRepeats';
import { alertTimes } from '../alertTimes';
import type { StandingAlert } from '../types';
import { type AlarmPart, partId, readPart } from './alarmParts';
import {
  ALARM_CATEGORY,
  ALARM_CHANNEL,
  ALARM_SOUND,
  ALARM_VIBRATION,
  setUpAlarms,
} from './alarmSetup';
import { permissionStatus } from './permission';

/** A date that has passed when the system reads it is refused by iOS and dropped by Android. */
const LEAD_MS = 1000;

/** What was last asked for each timer since launch: its `fireAt`, or null for no alarm. */
const askedSinceLaunch = new Map<string, number | null>();

const allPartIds = (timerId: string) => ALERT_OFFSETS_SEC.map((_, index) => partId(timerId, index));

/** iOS rounds down, which would ring early. */
const upToSecond = (time: number) => Math.ceil(time / 1000) * 1000;

export async function scheduleAlarm(timerId: string, fireAt: number, title: string, body: string) {
  await setUpAlarms();
  askedSinceLaunch.set(timerId, fireAt);
  // One at a time and the alert first, so that an app killed halfway still rings at zero.
  for (const [index, time] of alertTimes(fireAt, Date.now() + LEAD_MS).entries()) {
    await Notifications.scheduleNotificationAsync({
      identifier: partId(timerId, index),
      content: {
        title,
        body,
        // As text, which comes back from the system digit for digit.
        data: { fireAt: String(fireAt) },
        categoryIdentifier: ALARM_CATEGORY,
        sound: ALARM_SOUND,
        vibrate: ALARM_VIBRATION,
        priority: Notifications.AndroidNotificationPriority.MAX,
        interruptionLevel: 'timeSensitive',
      },
      trigger: {
        type: Notifications.SchedulableTriggerInputTypes.DATE,
        date: upToSecond(time),
        channelId: ALARM_CHANNEL,
      },
    });
  }
}

const dismissAlarm = (timerId: string) =>
  Promise.all(allPartIds(timerId).map((id) => Notifications.dismissNotificationAsync(id)));

export async function cancelAlarm(timerId: string): Promise<void> {
  askedSinceLaunch.set(timerId, null);
  // The pending parts go first, or one could be delivered after the dismissal.
  await Promise.all(
    allPartIds(timerId).map((id) => Notifications.cancelScheduledNotificationAsync(id)),
  );
  await dismissAlarm(timerId);
}

function isReliable({ timerId, fireAt }: AlarmPart, pending: AlarmPart[]): boolean {
  const pendingCount = pending.filter((part) => part.timerId === timerId).length;
  // Parts may be missing only once the alarm has begun.
  if (pendingCount < ALERT_OFFSETS_SEC.length) return fireAt <= Date.now();
  // A force stop wipes Android's alarms, yet leaves them in the library's list.
  return Platform.OS !== 'android' || askedSinceLaunch.get(timerId) === fireAt;
}

export async function listAlarms(): Promise<StandingAlert[]> {
  const scheduled = await Notifications.getAllScheduledNotificationsAsync();
  const presented = await Notifications.getPresentedNotificationsAsync();
  const pending = scheduled.flatMap((request) => readPart(request) ?? []);
  const parts = [...pending, ...presented.flatMap(({ request }) => readPart(request) ?? [])];

  const fireAts = new Map<string, number>();
  for (const part of parts) {
    const { timerId, fireAt } = part;
    const agrees = (fireAts.get(timerId) ?? fireAt) === fireAt;
    fireAts.set(timerId, agrees && isReliable(part, pending) ? fireAt : NaN);
  }
  return [...fireAts].map(([timerId, fireAt]) => ({ notificationId: timerId, timerId, fireAt }));
}

/** A part can be on its way to the screen at the moment when its timer is stopped or moved. */
function isWithdrawn({ timerId, fireAt }: AlarmPart): boolean {
  return askedSinceLaunch.has(timerId) && askedSinceLaunch.get(timerId) !== fireAt;
}

/** With the app in front, iOS leaves the sound to the app and Android keeps its alarm channel. */
export function presentInFront(): void {
  Notifications.setNotificationHandler({
    async handleNotification({ request }) {
      // An inexact alarm comes late, when the app has long been sounding by itself.
      const isOnTime = async () => (await permissionStatus().catch(() => null)) !== 'inexact';
      const part = Platform.OS === 'android' && (await isOnTime()) ? readPart(request) : null;
      // A repeat takes the place of the parts before it, and rings even if they will not go.
      if (part && !isWithdrawn(part)) await dismissAlarm(part.timerId).catch(() => {});
      const shown = part !== null && !isWithdrawn(part);
      // One value for all three: on Android nothing can stop a sound that has no notification.
      return {
        shouldShowBanner: shown,
        shouldShowList: shown,
        shouldPlaySound: shown,
        shouldSetBadge: false,
      };
    },
  });
}
