import { boilTime, type BoilConditions } from '@/domain/boil/boilTime';
import { clockText } from '@/domain/timers/clockText';
import { t } from '@/i18n';

/** "6:30 + 0:30 large + 1:00 fridge" */
export function sumText(baseSeconds: number, conditions: BoilConditions): string {
  const { sizeSeconds, fridgeSeconds, altitudeSeconds } = boilTime(baseSeconds, conditions);
  const parts = [
    [sizeSeconds < 0 ? 'S' : 'L', sizeSeconds],
    ['fridge', fridgeSeconds],
    ['altitude', altitudeSeconds],
  ] as const;
  const terms = parts
    .filter(([, seconds]) => seconds !== 0)
    .map(
      ([cause, seconds]) =>
        `${seconds < 0 ? '−' : '+'} ${t(`boil.sum.${cause}`, { time: clockText(seconds) })}`,
    );
  return [clockText(baseSeconds), ...terms].join(' ');
}
