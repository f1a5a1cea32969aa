import * as Notifications from 'expo-notifications';
import { reportResponse } from '../responses';
import { alarmRecords } from './alarmRecords';
import { alarmButton } from './alarmSetup';
import { notificationAlarms } from './notificationAlarms';
import { alarmTimerId } from './repeatingAlarms';

async function onTap({ notification, actionIdentifier }: Notifications.NotificationResponse) {
  // Otherwise the library replays this response after a reload, and +1 min is applied twice.
  Notifications.clearLastNotificationResponse();
  const timerId = alarmTimerId(notification.request.identifier);
  if (timerId) await reportResponse({ timerId, action: alarmButton(actionIdentifier) ?? 'open' });
}

/** With the app in front an alert shows and sounds too, each repeat in place of the last. */
async function handleNotification({ request: { identifier } }: Notifications.Notification) {
  const timerId = alarmTimerId(identifier);
  await notificationAlarms.onDelivered(identifier);
  const shown = !!timerId && !alarmRecords.isWithdrawn(timerId);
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
