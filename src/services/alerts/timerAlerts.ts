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

  list: listAlarms,
  listLive: async () => (await loadExtras()).listCountdowns(),

  permissionStatus,
  requestPermission,
  openSettings,
  onResponse,
};
