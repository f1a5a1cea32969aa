import { isRinging, type Timer } from '@/domain/timers/timer';
import type { StandingAlert, TimerAlerts } from '@/services/alerts/types';
import { alarmText } from './wording';

/** Waits for every call, so that none is still under way when the next run looks. */
async function succeeded(calls: Promise<unknown>[]) {
  return (await Promise.allSettled(calls)).every(({ status }) => status === 'fulfilled');
}

/**
 * Leaves one alert for each running timer. A ringing timer keeps the repeats that it has, but
 * gets no new alert. With `renew`, running timers are scheduled again whatever stands.
 */
export async function matchAlerts(
  alerts: TimerAlerts,
  timers: Timer[],
  standing: StandingAlert[],
  renew: boolean,
) {
  const notificationIds = new Map<string, string | null>();

  async function matchTimer(timerId: string) {
    const timer = timers.find(({ id }) => id === timerId);
    const fireAt = Date.parse(timer?.endsAt ?? '');
    const own = standing.filter((alert) => alert.timerId === timerId);
    const mayKeep = timer && (isRinging(timer) || !renew);
    const kept = mayKeep ? own.find((alert) => alert.fireAt === fireAt) : undefined;
    for (const alert of own) if (alert !== kept) await alerts.cancel(alert.notificationId);

    if (kept || timer?.state !== 'running') {
      notificationIds.set(timerId, kept?.notificationId ?? null);
    } else {
      const { title, body } = alarmText(timer);
      notificationIds.set(timerId, await alerts.schedule(timerId, fireAt, title, body));
    }
  }

  const timerIds = new Set([
    ...standing.map(({ timerId }) => timerId),
    ...timers.map(({ id }) => id),
  ]);
  const complete = await succeeded([...timerIds].map(matchTimer));
  return { notificationIds, complete };
}
