import type { Alert, ListedAlert, TimerAlerts } from '@/services/alerts/types';

/** The calls that take the system from what it lists to what is wanted. The rest is left alone. */
export function alertChanges(
  wanted: Alert[],
  listed: ListedAlert[],
  now: number,
  { hasOneSound }: Pick<TimerAlerts, 'hasOneSound'>,
) {
  const rings = ({ fireAt }: Alert) => fireAt <= now;
  const isUpToDate = (found: ListedAlert, alert: Alert) =>
    found.timerId === alert.timerId &&
    found.status !== 'broken' &&
    found.fireAt === alert.fireAt &&
    (found.status === 'stopped' || (found.label === alert.label && found.body === alert.body));

  const kept = wanted.filter((alert) => listed.some((found) => isUpToDate(found, alert)));
  const endsARing = listed.some(
    (found) =>
      found.status === 'standing' &&
      rings(found) &&
      !kept.some((alert) => isUpToDate(found, alert)),
  );
  const soundsAgain = hasOneSound && endsARing ? kept.find(rings) : undefined;

  return {
    toSchedule: wanted.filter((alert) => !kept.includes(alert) || alert === soundsAgain),
    toCancel: listed
      .map(({ timerId }) => timerId)
      .filter((id) => !wanted.some(({ timerId }) => timerId === id)),
  };
}
