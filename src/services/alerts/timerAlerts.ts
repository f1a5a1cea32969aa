import { Platform } from 'react-native';
import { askedSinceLaunch } from './phone/alarmParts';
import { alarmKitAlarms } from './phone/ios/alarmKitAlarms';
import { loadCountdowns, loadNotifyKit } from './phone/nativeModules';
import { notificationAlarms } from './phone/notificationAlarms';
import { listenToNotifications } from './phone/notificationEvents';
import { openSettings, permissionStatus, requestPermission } from './phone/permission';
import { onResponse } from './responses';
import type { TimerAlerts } from './types';

// At start-up, because a tap may be what launched the app, even with no screen.
listenToNotifications();
void loadNotifyKit().then((notifyKit) => notifyKit?.listenToEvents());

/** The alarm that rings like the phone's own clock, where this build has one. */
const loadSystemAlarms = async () =>
  Platform.OS === 'ios' ? alarmKitAlarms : (await loadNotifyKit())?.notifyKitAlarms;

/** Through both, since either may have set it. A backstop must not outlive its alarm, so it goes first. */
async function cancel(timerId: string) {
  askedSinceLaunch.set(timerId, null);
  const systemAlarms = await loadSystemAlarms();
  await notificationAlarms.cancel(timerId).finally(() => systemAlarms?.cancel(timerId));
}

export const timerAlerts: TimerAlerts = {
  async schedule(timerId, fireAt, title, body) {
    await cancel(timerId);
    askedSinceLaunch.set(timerId, fireAt);
    const alarm = { timerId, fireAt, title, body };
    const systemAlarms = await loadSystemAlarms();
    const isSet = await systemAlarms?.schedule(alarm).catch(() => systemAlarms.cancel(timerId));
    return isSet || (await notificationAlarms.schedule(alarm)) ? timerId : null;
  },

  cancel,

  async list() {
    const systemAlarms = await loadSystemAlarms();
    const listed = [...((await systemAlarms?.list()) ?? []), ...(await notificationAlarms.list())];
    const fireAts = new Map<string, number>();
    for (const { timerId, fireAt } of listed) {
      fireAts.set(timerId, (fireAts.get(timerId) ?? fireAt) === fireAt ? fireAt : NaN);
    }
    return [...fireAts].map(([timerId, fireAt]) => ({ notificationId: timerId, timerId, fireAt }));
  },

  startLive: async (...values) => (await loadCountdowns())?.startLive(...values) ?? null,
  endLive: async (liveActivityId) => (await loadCountdowns())?.endLive(liveActivityId),
  listLive: async () => (await loadCountdowns())?.listLive() ?? [],

  permissionStatus,
  requestPermission,
  openSettings,
  onResponse,
};
