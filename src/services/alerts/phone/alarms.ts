import { Platform } from 'react-native';
import type { Alert, ListedAlert, TimerAlerts } from '../types';
import { type AlarmRecord, alarmRecords } from './alarmRecords';
import { setUpAlarms } from './alarmSetup';
import { alarmKitAlarms } from './ios/alarmKitAlarms';
import { loadNotifyKit } from './nativeModules';
import { notificationAlarms as fallback } from './notificationAlarms';
import { mayNotify, permissionStatus } from './permission';
import type { AlarmBackend, AlarmSnapshot } from './types';

/** The system refuses a date that has passed, and Android mutes a sound within a second of the last. */
const LEAD_MS = 1000;

/** Rounded up to a second, since iOS would round down and ring early. */
const ringTime = (fireAt: number) =>
  Math.ceil(Math.max(fireAt, Date.now() + LEAD_MS) / 1000) * 1000;

/** The alarm that rings like the phone's own clock, where this build has one. */
const loadSystemAlarms = async () =>
  Platform.OS === 'ios' ? alarmKitAlarms : (await loadNotifyKit())?.notifyKitAlarms;

function isWanted({ timerId, fireAt, label, body }: Alert) {
  const latest = alarmRecords.get(timerId);
  return latest?.fireAt === fireAt && latest.label === label && latest.body === body;
}

/**
 * Schedules in one backend before cancelling in the other, so that a kill halfway leaves an alarm.
 * Null without permission.
 */
async function replaceAlarm(alert: Alert) {
  const systemAlarms = await loadSystemAlarms();
  const permission = await permissionStatus();
  const alarm = { ...alert, mayNotify: await mayNotify(), isWanted: () => isWanted(alert) };
  if (alarm.mayNotify) await setUpAlarms();

  async function setBy(backend?: AlarmBackend) {
    const ringsAt = ringTime(alert.fireAt);
    const isSet = backend && alarm.isWanted() && (await backend.schedule({ ...alarm, ringsAt }));
    return isSet ? { backend: backend.name, ringsAt, permission } : null;
  }

  let setAs: AlarmRecord['setAs'] = null;
  try {
    setAs = await setBy(systemAlarms);
  } finally {
    // The error is still thrown, so that the caller retries: the fallback may be silent.
    setAs ??= await setBy(fallback);
    for (const backend of [systemAlarms, fallback]) {
      if (alarm.isWanted() && backend?.name !== setAs?.backend)
        await backend?.cancel(alert.timerId);
    }
  }
  return setAs;
}

/** Stands in for a failed `list` call, which must not keep alarms from being set or cancelled. */
const assumeStanding = (): AlarmSnapshot => ({ timerIds: [], statusOf: () => 'standing' });

/** A phone's alarms, through whichever backend takes them, with a record of each. */
export const alarms: Pick<TimerAlerts, 'schedule' | 'cancel' | 'list'> = {
  async schedule(timerId, fireAt, label, body) {
    const alert = { timerId, fireAt, label, body };
    alarmRecords.set(timerId, { ...alert, setAs: null });
    const setAs = await replaceAlarm(alert).finally(() => {
      // A call that was overtaken may have spoilt what the later one set.
      if (!isWanted(alert)) alarmRecords.set(timerId, null);
    });
    if (!isWanted(alert)) throw new Error('Another call for this timer came between');
    if (setAs) alarmRecords.set(timerId, { ...alert, setAs });
    else alarmRecords.remove(timerId);
    return setAs && timerId;
  },

  async cancel(timerId) {
    alarmRecords.set(timerId, null);
    const systemAlarms = await loadSystemAlarms();
    await Promise.all([systemAlarms?.cancel(timerId), fallback.cancel(timerId)]);
    alarmRecords.remove(timerId);
  },

  async list() {
    const records = await alarmRecords.all();
    const [permission, inFallback, inSystem] = await Promise.all([
      permissionStatus(),
      fallback.list().catch(assumeStanding),
      loadSystemAlarms().then((systemAlarms) => systemAlarms?.list().catch(assumeStanding)),
    ]);

    function listed(timerId: string): ListedAlert {
      const broken = { timerId, status: 'broken' } as const;
      const record = records.get(timerId);
      if (!record?.setAs || record !== alarmRecords.get(timerId)) return broken;
      const { setAs, isFromEarlierLaunch, ...alert } = record;
      const held = setAs.backend === fallback.name ? inFallback : inSystem;
      const status = held?.statusOf(timerId, setAs.ringsAt) ?? 'broken';
      if (status === 'broken') {
        // Recorded as broken, or an alarm that vanished by itself would later look stopped by the
        // cook.
        alarmRecords.set(timerId, { ...alert, setAs: null });
        return broken;
      }
      // A force stop clears Android's alarms, but not its list of them.
      const isDoubtful =
        setAs.permission !== permission || (isFromEarlierLaunch && Platform.OS === 'android');
      return isDoubtful && alert.fireAt > Date.now() ? broken : { ...alert, status };
    }

    const timerIds = [...records.keys(), ...inFallback.timerIds, ...(inSystem?.timerIds ?? [])];
    return [...new Set(timerIds)].map(listed);
  },
};
