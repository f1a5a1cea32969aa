import { ALERT_OFFSETS_SEC } from '@/domain/timers/alertRepeats';

/** When an alert and its repeats sound. A late alert moves its repeats, so that none overlap. */
export function alertTimes(fireAt: number, earliest: number): number[] {
  const first = Math.max(fireAt, earliest);
  return ALERT_OFFSETS_SEC.map((offset) => first + offset * 1000);
}
