import * as Notifications from 'expo-notifications';
import { reportResponse } from '../responses';
import { allPartIds, isWithdrawn } from './alarmParts';
import { alarmButton } from './alarmSetup';
import { wasStopped } from './ios/alarmKitAlarms';
import { partOf } from './notificationAlarms';

async function onTap({ notification, actionIdentifier }: Notifications.NotificationResponse) {
  // The library would hand it out again after a reload, and add a second minute.
  Notifications.clearLastNotificationResponse();
  const part = partOf(notification.request);
  if (!part) return;
  // A tap removes a backstop, and with it the only sign that its alarm was stopped.
  const action =
    alarmButton(actionIdentifier) ??
    ((await wasStopped(part).catch(() => false)) ? 'stop' : 'open');
  await reportResponse({ timerId: part.timerId, action });
}

/** With the app in front an alert shows and sounds too, each repeat in place of the last. */
async function handleNotification({ request }: Notifications.Notification) {
  const part = partOf(request);
  if (part && !isWithdrawn(part)) {
    const others = allPartIds(part.timerId).filter((id) => id !== request.identifier);
    await Promise.allSettled(others.map((id) => Notifications.dismissNotificationAsync(id)));
  }
  const shown = part !== null && !isWithdrawn(part);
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
