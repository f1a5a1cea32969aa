import type { TimerAlerts } from '@/services/alerts/types';
import type { Clock } from '@/services/clock/types';

const CALL_LIMIT_MS = 4000;

/**
 * The same calls, but each rejects if the system does not answer in time. A change that was given
 * up may still be made, so `onLateChange` is called if it ever answers.
 */
export function withTimeLimit(alerts: TimerAlerts, clock: Clock, onLateChange: () => void) {
  const limit = <Answer>(call: Promise<Answer>, onLate = () => {}) =>
    new Promise<Answer>((resolve, reject) => {
      const cancel = clock.after(CALL_LIMIT_MS, () => {
        reject(new Error('The system did not answer'));
        call.then(onLate, onLate);
      });
      void call.then(resolve, reject).then(cancel);
    });

  return {
    ...alerts,
    schedule: (...values) => limit(alerts.schedule(...values), onLateChange),
    cancel: (id) => limit(alerts.cancel(id), onLateChange),
    startLive: (...values) => limit(alerts.startLive(...values), onLateChange),
    endLive: (id) => limit(alerts.endLive(id), onLateChange),
    list: () => limit(alerts.list()),
    listLive: () => limit(alerts.listLive()),
    permissionStatus: () => limit(alerts.permissionStatus()),
  } satisfies TimerAlerts;
}
