import { boilTime, type BoilConditions } from '@/domain/boil/boilTime';
import { clockText } from '@/domain/timers/clockText';
import { t } from '@/i18n';

/** "6:30 + 0:30 large + 1:00 fridge" */
export function sumText(baseSeconds: number, conditions: BoilConditions): string {
  const time = boilTime(baseSeconds, conditions);
  const { sizeSeconds, fridgeSeconds, altitudeSeconds } = time;
  const parts = [
    [sizeSeconds < 0 ? 'S' : 'L', sizeSeconds],
    ['fridge', fridgeSeconds],
    ['altitude', altitudeSeconds],
    ['taste', conditions.tasteSec],
  ] as const;
  const terms = parts
    .filter(([, seconds]) => seconds !== 0)
    .map(
      ([cause, seconds]) =>
        `${seconds < 0 ? '−' : '+'} ${t(`boil.sum.${cause}`, { time: clockText(seconds) })}`,
    );
  const sum = [clockText(baseSeconds), ...terms].join(' ');
  return time.clamped ? t('boil.sum.held', { sum, time: clockText(time.seconds) }) : sum;
}
