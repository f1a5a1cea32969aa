import { Platform } from 'react-native';
import { cancelAlarm, listAlarms, presentInFront, scheduleAlarm } from './phone/alarms';
import { listenToAlarmTaps } from './phone/alarmTaps';
import { loadExtras } from './phone/extras';
import { openSettings, permissionStatus, requestPermission } from './phone/permission';
import { onResponse } from './responses';
import type { TimerAlerts } from './types';

// At start-up, because a tap may be what launched the app, even with no screen.
presentInFront();
listenToAlarmTaps();
void loadExtras().then((extras) => extras.listenToTaps?.());

export const timerAlerts: TimerAlerts = {
  soundsInFront: Platform.OS === 'android',
  obeysSilentSwitch: Platform.OS === 'ios',

  async schedule(timerId, fireAt, label, body) {
    await cancelAlarm(timerId);
    const permission = await permissionStatus();
    if (permission === 'denied' || permission === 'unasked') return null;
    await scheduleAlarm(timerId, fireAt, label, body);
    return timerId;
  },
  cancel: cancelAlarm,

  startLive: async (timerId, countdown, liveActivityId) =>
    (await loadExtras()).showCountdown(timerId, countdown, liveActivityId),
  endLive: async (liveActivityId) => (await loadExtras()).endCountdown(liveActivityId),

  async list() {
    const extras = await loadExtras();
    // A fault in the countdowns must not keep the alarms from being put right.
    const liveActivityIds = await extras.listCountdowns().catch(() => []);
    return { alerts: await listAlarms(), liveActivityIds };
  },

  permissionStatus,
  requestPermission,
  openSettings,
  onResponse,
};
