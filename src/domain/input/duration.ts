import { accept, refuse, type Result } from '../result';
import { MAX_DURATION_SEC } from '../timers/timer';
import { parseNumber, tidyNumber, type NumberFault } from './number';

export type DurationFault = { field: 'minutes' | 'seconds' } & (
  | { cause: NumberFault | 'tooShort' | 'tooLong' }
  | { cause: 'twoReadings'; asClockSec: number; asDecimalSec: number }
);

/** As a countdown reads: "5:49" or "1:30:00". */
const CLOCK = /^(?:(\d+):(?=[0-5]\d:))?(\d+):([0-5]\d)$/;

function parseMinutes(typed: string) {
  const text = tidyNumber(typed);
  const [, hours = 0, minutes, seconds] =
    (text.ok && CLOCK.exec(text.value.replace(/ /g, ''))) || [];
  return minutes
    ? accept(Number(hours) * 60 + Number(minutes) + Number(seconds) / 60)
    : parseNumber(typed, { unit: /m(in(ute)?s?)?$/i });
}

/** On a keypad with no colon, "7.30" may mean 7:30. ".25" and ".00" are taken as decimals. */
const CLOCK_OR_DECIMAL = /^(\d*)[.,](?!00|25)([0-5]\d)(?!\d)/;

function twoReadings(typed: string) {
  const text = tidyNumber(typed);
  const [, whole, part] = (text.ok && CLOCK_OR_DECIMAL.exec(text.value)) || [];
  if (!part) return null;
  const wholeSec = Number(whole) * 60;
  return {
    asClockSec: wholeSec + Number(part),
    asDecimalSec: wholeSec + Math.round(Number(part) * 0.6),
  };
}

export function parseDuration(minutes: string, seconds: string): Result<number, DurationFault> {
  const inMinutes = parseMinutes(minutes);
  if (!inMinutes.ok) return refuse({ field: 'minutes', cause: inMinutes.fault });
  const readings = twoReadings(minutes);
  if (readings) return refuse({ field: 'minutes', cause: 'twoReadings', ...readings });
  const inSeconds = parseNumber(seconds, { unit: /s(ec(ond)?s?)?$/i });
  if (!inSeconds.ok) return refuse({ field: 'seconds', cause: inSeconds.fault });

  const total = inMinutes.value * 60 + inSeconds.value;
  const field = inSeconds.value > inMinutes.value * 60 ? 'seconds' : 'minutes';
  if (total < 1) return refuse({ field, cause: 'tooShort' });
  if (total > MAX_DURATION_SEC) return refuse({ field, cause: 'tooLong' });
  return accept(Math.round(total));
}
