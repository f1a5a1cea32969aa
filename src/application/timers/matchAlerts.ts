import { isRinging, type Timer } from '@/domain/timers/timer';
import type { StandingAlert, TimerAlerts } from '@/services/alerts/types';

/** Waits for every call, so that none is still under way when the next run looks. */
async function succeeded(calls: Promise<unknown>[]) {
  return (await Promise.allSettled(calls)).every(({ status }) => status === 'fulfilled');
}

/** Leaves one alert for each running timer. A ringing one keeps the repeats that it has. */
export function createAlertMatcher(
  alerts: TimerAlerts,
  alarmText: (timer: Timer) => { title: string; body: string },
  record: (timerId: string, notificationId: string | null) => void,
) {
  /** Every alert not yet cancelled, since the system's list can leave out one that is sounding. */
  const known = new Map<string, StandingAlert>();
  /** What each alert says, which the system's list does not tell. */
  const wordings = new Map<string, string>();

  async function cancel({ notificationId }: StandingAlert) {
    await alerts.cancel(notificationId);
    known.delete(notificationId);
    wordings.delete(notificationId);
  }

  async function matchTimer(timer: Timer, own: StandingAlert[], trusted: StandingAlert[]) {
    const fireAt = Date.parse(timer.endsAt ?? '');
    const { title, body } = alarmText(timer);
    const wording = `${title}\n${body}`;
    const isCurrent = (alert: StandingAlert) =>
      trusted.includes(alert) && wordings.get(alert.notificationId) === wording;
    // An alert of unknown time is most likely the one that is sounding now.
    const kept = isRinging(timer)
      ? (own.find((alert) => alert.fireAt === fireAt) ?? own.find((alert) => isNaN(alert.fireAt)))
      : own.find((alert) => alert.fireAt === fireAt && isCurrent(alert));
    for (const alert of own) if (alert !== kept) await cancel(alert);
    // A ringing timer's alert may belong to another browser tab, which would write its id back.
    // Only one that an Undo or an edit has put past zero has had none for this end.
    if (isRinging(timer) && (kept || (timer.notificationId && own.length === 0))) return;
    if (isRinging(timer)) record(timer.id, null);

    let notificationId = kept?.notificationId ?? null;
    if (!kept && timer.endsAt) {
      notificationId = await alerts.schedule(timer.id, fireAt, title, body);
      if (notificationId) known.set(notificationId, { notificationId, timerId: timer.id, fireAt });
    }
    if (notificationId) wordings.set(notificationId, wording);
    record(timer.id, notificationId);
  }

  return {
    /** Takes over the alerts of an earlier launch. */
    adopt(timers: Timer[]) {
      for (const { id: timerId, notificationId } of timers) {
        if (notificationId) known.set(notificationId, { notificationId, timerId, fireAt: NaN });
      }
    },

    /** With `renew`, running timers are scheduled again whatever stands. False if a call failed. */
    match(timers: Timer[], listed: StandingAlert[], renew: boolean) {
      for (const alert of listed) known.set(alert.notificationId, alert);
      const standing = [...known.values()];
      const alertsOf = ({ id }: Timer) => standing.filter(({ timerId }) => timerId === id);
      const strays = standing.filter(({ timerId }) => !timers.some(({ id }) => id === timerId));
      return succeeded([
        ...strays.map(cancel),
        ...timers.map((timer) => matchTimer(timer, alertsOf(timer), renew ? [] : listed)),
      ]);
    },
  };
}
