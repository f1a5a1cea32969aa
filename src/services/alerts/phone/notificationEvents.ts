import * as Notifications from 'expo-notifications';
import { ALERT_OFFSETS_SEC } from '@/domain/timers/alertRepeats';
import { reportResponse } from '../responses';
import { alarmRecords } from './alarmRecords';
import { alarmButton } from './alarmSetup';
import { dismissNotifications } from './notificationAlarms';
import { alarmTimerId, repeatId } from './repeatingAlarms';

/** iOS can deliver a notification up to a second early. */
const EARLY_MS = 1000;

async function onTap({ notification, actionIdentifier }: Notifications.NotificationResponse) {
  // The library would hand it out again after a reload, and add a second minute.
  Notifications.clearLastNotificationResponse();
  const timerId = alarmTimerId(notification.request.identifier);
  if (timerId) await reportResponse({ timerId, action: alarmButton(actionIdentifier) ?? 'open' });
}

/** A notification can be on its way to the screen when its timer is stopped or moved. */
async function isStillDue(timerId: string) {
  if (!(await alarmRecords.read())) return true;
  const record = alarmRecords.get(timerId);
  return !!record && record.fireAt <= Date.now() + EARLY_MS;
}

/** With the app in front an alert shows and sounds too, each repeat in place of the last. */
async function handleNotification({ request: { identifier } }: Notifications.Notification) {
  const timerId = alarmTimerId(identifier);
  const ids = timerId ? ALERT_OFFSETS_SEC.map((_, index) => repeatId(timerId, index)) : [];
  await dismissNotifications(ids.filter((id) => id !== identifier)).catch(() => {});
  const shown = !!timerId && (await isStillDue(timerId));
  // One value for all three: on Android nothing can stop a sound that has no notification.
  return {
    shouldShowBanner: shown,
    shouldShowList: shown,
    shouldPlaySound: shown,
    shouldSetBadge: false,
  };
}

export function listenToNotifications(): void {
  Notifications.setNotificationHandler({ handleNotification });
  Notifications.addNotificationResponseReceivedListener(onTap);
  const launchTap = Notifications.getLastNotificationResponse();
  if (launchTap) void onTap(launchTap);
}
