import notifee, {
  AndroidNotificationSetting,
  type Event,
  EventType,
} from 'react-native-notify-kit';
import { reportResponse } from '../../responses';
import { alarmButton } from '../alarmSetup';
import { alarmTimerId } from '../repeatingAlarms';
import { countdownTimerId } from './countdownNotifications';
import { notifyKitAlarms } from './notifyKitAlarms';

export { countdownNotifications } from './countdownNotifications';
export { notifyKitAlarms };

async function report(notificationId: string | undefined, pressActionId?: string) {
  const timerId = alarmTimerId(notificationId) ?? countdownTimerId(notificationId);
  if (timerId) await reportResponse({ timerId, action: alarmButton(pressActionId) ?? 'open' });
}

/** A dismissal is not Stop: a repeat that times out can report one too. */
async function onEvent({ type, detail }: Event) {
  if (type === EventType.DELIVERED) await notifyKitAlarms.onDelivered(detail.notification?.id);
  if (type === EventType.PRESS || type === EventType.ACTION_PRESS) {
    await report(detail.notification?.id, detail.pressAction?.id);
  }
}

export function listenToEvents(): void {
  notifee.onBackgroundEvent(onEvent);
  notifee.onForegroundEvent(onEvent);
  void notifee.getInitialNotification().then((launch) => report(launch?.notification.id));
}

export async function alarmsAreInexact(): Promise<boolean> {
  const { android } = await notifee.getNotificationSettings();
  return android.alarm === AndroidNotificationSetting.DISABLED;
}

export const openExactAlarmSettings = () => notifee.openAlarmPermissionSettings();

export const openNotificationSettings = (channelId?: string) =>
  notifee.openNotificationSettings(channelId);
