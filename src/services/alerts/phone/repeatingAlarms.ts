import type { Alarm, AlarmBackend } from './types';

/** So near its time, a notification may be pending still or shown already. */
const DELIVERY_MS = 5000;

export const repeatId = (timerId: string, index: number) => `alarm:${timerId}:${index}`;

/** Undefined for any other notification, such as a countdown. */
export const alarmTimerId = (notificationId = '') => /^alarm:(.+):\d+$/.exec(notificationId)?.[1];

/** What a notification library must do. */
interface Notifier {
  name: AlarmBackend['name'];
  offsetsSec: number[];
  post(id: string, alarm: Alarm, time: number, nextTime?: number): Promise<unknown>;
  unschedule(ids: string[]): Promise<unknown>;
  dismiss(ids: string[]): Promise<unknown>;
  pendingIds(): Promise<(string | undefined)[]>;
  shownIds(): Promise<(string | undefined)[]>;
}

/** Alarms made of several notifications: the alert, and one for each repeat. */
export function repeatingAlarms(notifier: Notifier): AlarmBackend {
  const repeats = (timerId: string, ringsAt = 0) =>
    notifier.offsetsSec.map((offset, index) => ({
      id: repeatId(timerId, index),
      time: ringsAt + offset * 1000,
    }));

  return {
    name: notifier.name,

    async schedule(alarm) {
      if (!alarm.mayNotify) return false;
      const all = repeats(alarm.timerId, alarm.ringsAt);
      // One at a time and the alert first, so that an app killed halfway still rings at zero.
      for (const [index, { id, time }] of all.entries()) {
        if (alarm.isWanted()) await notifier.post(id, alarm, time, all[index + 1]?.time);
      }
      return true;
    },

    async cancel(timerId, options) {
      const ids = repeats(timerId).map(({ id }) => id);
      // The pending ones go first, or one could be delivered after the dismissal.
      await notifier.unschedule(ids);
      if (!options?.keepsShown) await notifier.dismiss(ids);
    },

    async list() {
      const now = Date.now();
      const pendingIds = await notifier.pendingIds();
      const ids = [...pendingIds, ...(await notifier.shownIds())];
      // One that is overdue was cleared by a force stop, and will never come.
      const isInOrder = ({ id, time }: { id: string; time: number }) =>
        pendingIds.includes(id) ? time > now - DELIVERY_MS : time < now + DELIVERY_MS;
      return {
        timerIds: ids.flatMap((id) => alarmTimerId(id) ?? []),
        statusOf: (timerId, ringsAt) =>
          repeats(timerId, ringsAt).every(isInOrder) ? 'standing' : 'broken',
      };
    },
  };
}
