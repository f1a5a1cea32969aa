import * as Notifications from 'expo-notifications';
import { reportResponse } from '../responses';
import { readPart } from './alarmParts';
import { ALARM_BUTTONS } from './alarmSetup';

function report({ notification, actionIdentifier }: Notifications.NotificationResponse): void {
  // The library would hand it out again after a reload, and add a second minute.
  Notifications.clearLastNotificationResponse();
  const part = readPart(notification.request);
  const action = ALARM_BUTTONS.find((button) => button === actionIdentifier) ?? 'open';
  if (part) reportResponse({ timerId: part.timerId, action });
}

export function listenToAlarmTaps(): void {
  Notifications.addNotificationResponseReceivedListener(report);
  const launchTap = Notifications.getLastNotificationResponse();
  if (launchTap) report(launchTap);
}
