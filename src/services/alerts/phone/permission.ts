import * as Notifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';
import type { AlertPermission } from '../types';
import { ALARM_CHANNEL, setUpAlarms } from './alarmSetup';
import { alarmKit } from './ios/alarmKit';
import { loadNotifyKit } from './nativeModules';

async function iosNotifications(): Promise<AlertPermission> {
  const { ios } = await Notifications.getPermissionsAsync();
  const { NOT_DETERMINED, AUTHORIZED } = Notifications.IosAuthorizationStatus;
  if (ios?.status === NOT_DETERMINED) return 'unasked';
  if (ios?.status !== AUTHORIZED || !ios.allowsAlert) return 'denied';
  return ios.allowsSound === false ? 'muted' : 'ringerOnly';
}

/** The status alone, since `granted` stays true when the user turns the app's notifications off. */
const isAllowed = ({ status }: Notifications.NotificationPermissionsStatus) => status === 'granted';

async function androidNotifications(): Promise<AlertPermission> {
  const permission = await Notifications.getPermissionsAsync();
  const channel = await Notifications.getNotificationChannelAsync(ALARM_CHANNEL);
  // The library reports the same before the first question as after one refusal. Asking makes the
  // channel, which tells the two apart.
  if (!isAllowed(permission)) return permission.canAskAgain && !channel ? 'unasked' : 'denied';
  // Below this importance the channel is silent or blocked.
  if (channel && channel.importance < Notifications.AndroidImportance.DEFAULT) return 'denied';
  const notifyKit = await loadNotifyKit();
  return (await notifyKit?.alarmsAreInexact().catch(() => false)) ? 'inexact' : 'granted';
}

const notificationPermission = Platform.OS === 'ios' ? iosNotifications : androidNotifications;

export async function mayNotify(): Promise<boolean> {
  const permission = await notificationPermission();
  return permission !== 'denied' && permission !== 'unasked';
}

/** An AlarmKit alarm rings whatever the cook has answered about notifications. */
export async function permissionStatus(): Promise<AlertPermission> {
  const notifications = await notificationPermission();
  const alarms = await alarmKit.authorization();
  if (notifications === 'unasked' || alarms === 'notDetermined') return 'unasked';
  return alarms === 'authorized' ? 'granted' : notifications;
}

export async function requestPermission(): Promise<AlertPermission> {
  await setUpAlarms();
  await alarmKit.requestAuthorization();
  await Notifications.requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } });
  return permissionStatus();
}

export async function openSettings(permission: AlertPermission): Promise<void> {
  const notifyKit = await loadNotifyKit();
  if (!notifyKit) return Linking.openSettings();
  if (permission === 'inexact') return notifyKit.openExactAlarmSettings();
  const onlyChannelIsOff = isAllowed(await Notifications.getPermissionsAsync());
  return notifyKit.openNotificationSettings(onlyChannelIsOff ? ALARM_CHANNEL : undefined);
}
