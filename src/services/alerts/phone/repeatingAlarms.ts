import { ALERT_OFFSETS_SEC } from '@/domain/timers/alertRepeats';
import { type AlarmPart, allPartIds, isWithdrawn, partId, partTimes } from './alarmParts';
import { setUpAlarms } from './alarmSetup';
import { mayNotify } from './permission';
import type { Alarm, AlarmBackend } from './types';

/** What a notification library must do. */
interface Notifier {
  post(id: string, alarm: Alarm, time: number, isLast: boolean): Promise<unknown>;
  unschedule(id: string): Promise<void>;
  dismiss(id: string): Promise<void>;
  pending(): Promise<AlarmPart[]>;
  shown(): Promise<AlarmPart[]>;
}

/** Alarms made of several notifications: the alert, and one for each repeat. */
export const repeatingAlarms = (notifier: Notifier): AlarmBackend => ({
  async schedule(alarm) {
    if (!(await mayNotify())) return false;
    await setUpAlarms();
    const times = partTimes(alarm.fireAt);
    // One at a time and the alert first, so that an app killed halfway still rings at zero.
    for (const [index, time] of times.entries()) {
      if (isWithdrawn(alarm)) break;
      await notifier.post(partId(alarm.timerId, index), alarm, time, index === times.length - 1);
    }
    return true;
  },

  async cancel(timerId) {
    // The pending parts go first, or one could be delivered after the dismissal.
    await Promise.all(allPartIds(timerId).map((id) => notifier.unschedule(id)));
    await Promise.all(allPartIds(timerId).map((id) => notifier.dismiss(id)));
  },

  async list() {
    const pending = await notifier.pending();
    const parts = [...pending, ...(await notifier.shown())];
    return parts.map(({ timerId, fireAt }) => {
      const pendingCount = pending.filter((part) => part.timerId === timerId).length;
      // Parts may be missing only once the alarm has begun.
      const isWhole = fireAt <= Date.now() || pendingCount === ALERT_OFFSETS_SEC.length;
      return { timerId, fireAt: isWhole ? fireAt : NaN };
    });
  },
});
