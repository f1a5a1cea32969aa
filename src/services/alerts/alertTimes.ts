import { ALERT_OFFSETS_SEC } from '@/domain/timers/alertRepeats';

const JUST_PAST_MS = 10_000;

/**
 * When an alert and its repeats sound, none before `earliest`. An alert that was only just missed
 * moves up with its repeats, so that they do not overlap; an older one keeps the repeats it has left.
 */
export function alertTimes(fireAt: number, earliest: number): number[] {
  const first = earliest - fireAt <= JUST_PAST_MS ? Math.max(fireAt, earliest) : fireAt;
  const times = ALERT_OFFSETS_SEC.map((offset) => first + offset * 1000);
  return times.filter((time) => time >= earliest);
}
