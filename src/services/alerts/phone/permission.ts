import * as Notifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';
import type { AlertPermission } from '../types';
import { ALARM_CHANNEL, setUpAlarms } from './alarmSetup';
import { loadExtras } from './extras';

async function iosPermission(): Promise<AlertPermission> {
  const { ios } = await Notifications.getPermissionsAsync();
  const { NOT_DETERMINED, AUTHORIZED } = Notifications.IosAuthorizationStatus;
  if (ios?.status === NOT_DETERMINED) return 'unasked';
  if (ios?.status !== AUTHORIZED || !ios.allowsAlert) return 'denied';
  return ios.allowsSound === false ? 'muted' : 'ringerOnly';
}

/** The status alone, since `granted` stays true when the user turns the app's notifications off. */
const isAllowed = ({ status }: Notifications.NotificationPermissionsStatus) => status === 'granted';

async function androidPermission(): Promise<AlertPermission> {
  const permission = await Notifications.getPermissionsAsync();
  const channel = await Notifications.getNotificationChannelAsync(ALARM_CHANNEL);
  // The library reports the same before the first question as after one refusal. Asking makes the
  // channel, which tells the two apart.
  if (!isAllowed(permission)) return permission.canAskAgain && !channel ? 'unasked' : 'denied';
  // Below this importance the channel is silent or blocked.
  if (channel && channel.importance < Notifications.AndroidImportance.DEFAULT) return 'denied';
  const { alarmsAreInexact } = await loadExtras();
  return (await alarmsAreInexact?.().catch(() => false)) ? 'inexact' : 'granted';
}

export const permissionStatus = Platform.OS === 'ios' ? iosPermission : androidPermission;

export async function requestPermission(): Promise<AlertPermission> {
  await setUpAlarms();
  await Notifications.requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } });
  return permissionStatus();
}

export async function openSettings(permission: AlertPermission): Promise<void> {
  const { settingsPages } = await loadExtras();
  if (!settingsPages) return Linking.openSettings();
  if (permission === 'inexact') return settingsPages.openExactAlarms();
  const onlyChannelIsOff = isAllowed(await Notifications.getPermissionsAsync());
  return settingsPages.openNotifications(onlyChannelIsOff ? ALARM_CHANNEL : undefined);
}
