import { alarmRecords } from './alarmRecords';
import type { Alarm, AlarmBackend } from './types';

/** So near its time, a notification may be pending still or shown already. */
const DELIVERY_MS = 5000;

export const repeatId = (timerId: string, index: number | 'backstop') =>
  `alarm:${timerId}:${index}`;

/** Undefined for any other notification, such as a countdown. */
export const alarmTimerId = (notificationId = '') => /^alarm:(.+):\w+$/.exec(notificationId)?.[1];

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

interface RepeatingBackend extends AlarmBackend {
  /** Leaves on the screen only the repeat that has just come, and none if its alarm was withdrawn. */
  onDelivered(notificationId?: string): Promise<void>;
}

/** Alarms made of several notifications: the alert, and one for each repeat. */
export function repeatingAlarms(notifier: Notifier): RepeatingBackend {
  const repeats = (timerId: string, ringsAt = 0) =>
    notifier.offsetsSec.map((offset, index) => ({
      id: repeatId(timerId, index),
      time: ringsAt + offset * 1000,
    }));
  const idsOf = (timerId: string) => repeats(timerId).map(({ id }) => id);

  return {
    name: notifier.name,

    async schedule(alarm) {
      if (!alarm.mayNotify) return false;
      const all = repeats(alarm.timerId, alarm.ringsAt);
      // An alarm that is already ringing is not dismissed, so that its Stop stays on the lock
      // screen.
      if (alarm.fireAt > Date.now()) await notifier.dismiss(idsOf(alarm.timerId));
      // Posting replaces the notification with the same id. The earliest goes first, in case the
      // app is killed halfway.
      for (const [index, { id, time }] of all.entries()) {
        if (alarm.isWanted()) await notifier.post(id, alarm, time, all[index + 1]?.time);
      }
      return true;
    },

    async cancel(timerId) {
      // The pending ones go first, or one could be delivered after the dismissal.
      await notifier.unschedule(idsOf(timerId));
      await notifier.dismiss(idsOf(timerId));
    },

    async onDelivered(notificationId) {
      const timerId = alarmTimerId(notificationId);
      if (!timerId) return;
      const kept = alarmRecords.isWithdrawn(timerId) ? null : notificationId;
      await notifier.dismiss(idsOf(timerId).filter((id) => id !== kept)).catch(() => {});
    },

    async list() {
      const now = Date.now();
      const pendingIds = await notifier.pendingIds();
      const ids = [...pendingIds, ...(await notifier.shownIds())];
      // A pending notification that is overdue was cleared by a force stop, and will never come.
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
