import { Platform } from 'react-native';
import { alarms } from './phone/alarms';
import { loadCountdowns, loadNotifyKit } from './phone/nativeModules';
import { listenToNotifications } from './phone/notificationEvents';
import { openSettings, permissionStatus, requestPermission } from './phone/permission';
import { onResponse } from './responses';
import type { TimerAlerts } from './types';

// At start-up, because a tap may be what launched the app, even with no screen.
listenToNotifications();
void loadNotifyKit().then((notifyKit) => notifyKit?.listenToEvents());

export const timerAlerts: TimerAlerts = {
  ...alarms,
  hasOneSound: Platform.OS === 'android',
  hasOwnStop: Platform.OS === 'ios',

  startLive: async (...values) => (await loadCountdowns())?.startLive(...values) ?? null,
  endLive: async (liveActivityId) => (await loadCountdowns())?.endLive(liveActivityId),
  listLive: async () => (await loadCountdowns())?.listLive() ?? [],

  permissionStatus,
  requestPermission,
  openSettings,
  onResponse,
};
