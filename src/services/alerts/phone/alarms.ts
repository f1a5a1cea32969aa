import { Platform } from 'react-native';
import type { ListedAlert, TimerAlerts } from '../types';
import { type AlarmRecord, alarmRecords } from './alarmRecords';
import { setUpAlarms } from './alarmSetup';
import { alarmKitAlarms } from './ios/alarmKitAlarms';
import { loadNotifyKit } from './nativeModules';
import { notificationAlarms as fallback } from './notificationAlarms';
import { mayNotify, permissionStatus } from './permission';
import type { AlarmBackend } from './types';

/** The system refuses a date that has passed, and Android mutes a sound within a second of the last. */
const LEAD_MS = 1000;

/** Rounded up to a second, since iOS would round down and ring early. */
const ringTime = (fireAt: number) =>
  Math.ceil(Math.max(fireAt, Date.now() + LEAD_MS) / 1000) * 1000;

/** The alarm that rings like the phone's own clock, where this build has one. */
const loadSystemAlarms = async () =>
  Platform.OS === 'ios' ? alarmKitAlarms : (await loadNotifyKit())?.notifyKitAlarms;

const isLatest = (record: AlarmRecord) => alarmRecords.get(record.timerId) === record;

/** Null where no way to ring is allowed. */
async function replaceAlarm(asked: AlarmRecord, options: { keepsShown: boolean }) {
  const { timerId, fireAt } = asked;
  const systemAlarms = await loadSystemAlarms();
  const permission = await permissionStatus();
  const alarm = { ...asked, mayNotify: await mayNotify(), isWanted: () => isLatest(asked) };
  if (alarm.mayNotify) await setUpAlarms();

  async function setBy(backend?: AlarmBackend) {
    const ringsAt = ringTime(fireAt);
    const isSet = backend && alarm.isWanted() && (await backend.schedule({ ...alarm, ringsAt }));
    return isSet ? { backend: backend.name, ringsAt, permission } : null;
  }

  await fallback.cancel(timerId, options);
  try {
    await systemAlarms?.cancel(timerId, options);
    const setAs = await setBy(systemAlarms);
    if (setAs) return setAs;
  } catch (error) {
    // The fallback may be silent or not allowed, so it only stands in until a retry holds.
    await setBy(fallback);
    await systemAlarms?.cancel(timerId, options);
    throw error;
  }
  return setBy(fallback);
}

/** A phone's alarms, through whichever backend takes them, with a record of each. */
export const alarms: Pick<TimerAlerts, 'schedule' | 'cancel' | 'list'> = {
  async schedule(timerId, fireAt, label, body) {
    // An alarm that is only made to sound again keeps its Stop on the lock screen meanwhile.
    const keepsShown = alarmRecords.get(timerId)?.fireAt === fireAt;
    const asked = { timerId, fireAt, label, body, setAs: null };
    alarmRecords.set(timerId, asked);
    const setAs = await replaceAlarm(asked, { keepsShown }).finally(() => {
      // A call that was overtaken may have spoilt what the later one set.
      if (!isLatest(asked)) alarmRecords.set(timerId, null);
    });
    if (!isLatest(asked)) throw new Error('Another call for this timer came between');
    if (setAs) alarmRecords.set(timerId, { ...asked, setAs });
    else alarmRecords.delete(timerId);
    return setAs && timerId;
  },

  async cancel(timerId) {
    alarmRecords.set(timerId, null);
    const systemAlarms = await loadSystemAlarms();
    await Promise.all([systemAlarms?.cancel(timerId), fallback.cancel(timerId)]);
    alarmRecords.delete(timerId);
  },

  async list() {
    await alarmRecords.read();
    const records = alarmRecords.all();
    const [permission, inFallback, inSystem] = await Promise.all([
      permissionStatus(),
      fallback.list(),
      loadSystemAlarms().then((systemAlarms) => systemAlarms?.list()),
    ]);

    function listed(timerId: string): ListedAlert {
      const record = records.get(timerId);
      if (!record?.setAs || !isLatest(record)) return { timerId, status: 'broken' };
      const { setAs, ...alert } = record;
      const held = setAs.backend === fallback.name ? inFallback : inSystem;
      const status = held?.statusOf(timerId, setAs.ringsAt) ?? 'broken';
      // Also true after a launch, since a force stop clears Android's alarms but not its list of them.
      const isDoubtful = setAs.permission !== permission && alert.fireAt > Date.now();
      // Or an alarm that vanished by itself would later pass for a stopped one.
      if (status === 'broken') alarmRecords.set(timerId, { ...alert, setAs: null });
      return status === 'broken' || isDoubtful
        ? { timerId, status: 'broken' }
        : { ...alert, status };
    }

    const timerIds = [...records.keys(), ...inFallback.timerIds, ...(inSystem?.timerIds ?? [])];
    return [...new Set(timerIds)].map(listed);
  },
};
