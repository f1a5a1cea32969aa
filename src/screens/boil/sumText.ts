import { sizeText } from '@/application/timers/wording';
import { boilTime, type BoilConditions } from '@/domain/boil/boilTime';
import type { Measures } from '@/domain/scaling/options';
import { clockText } from '@/domain/timers/clockText';
import { t } from '@/i18n';

/** "6:30 + 0:30 large + 1:00 fridge" */
export function sumText(
  baseSeconds: number,
  conditions: BoilConditions,
  measures: Measures,
): string {
  const time = boilTime(baseSeconds, conditions);
  const { sizeSeconds, fridgeSeconds, altitudeSeconds } = time;
  const size = sizeText(conditions.size, measures).toLowerCase();
  const parts = [
    [typeof conditions.size === 'number' ? 'weight' : 'size', sizeSeconds],
    ['fridge', fridgeSeconds],
    ['altitude', altitudeSeconds],
    ['taste', conditions.tasteSec],
  ] as const;
  const terms = parts
    .filter(([, seconds]) => seconds !== 0)
    .map(
      ([cause, seconds]) =>
        `${seconds < 0 ? '−' : '+'} ${t(`boil.sum.${cause}`, { time: clockText(seconds), size })}`,
    );
  const sum = [clockText(baseSeconds), ...terms].join(' ');
  return time.clamped ? t('boil.sum.held', { sum, time: clockText(time.seconds) }) : sum;
}
