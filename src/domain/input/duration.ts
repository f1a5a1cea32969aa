import { accept, refuse, type Result } from '../result';
import { MAX_DURATION_SEC } from '../timers/timer';
import { parseNumber, tidyNumber, type NumberFault } from './number';

export interface DurationFault {
  field: 'minutes' | 'seconds';
  cause: NumberFault | 'tooShort' | 'tooLong';
}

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

export function parseDuration(minutes: string, seconds: string): Result<number, DurationFault> {
  const inMinutes = parseMinutes(minutes);
  if (!inMinutes.ok) return refuse({ field: 'minutes', cause: inMinutes.fault });
  const inSeconds = parseNumber(seconds, { unit: /s(ec(ond)?s?)?$/i });
  if (!inSeconds.ok) return refuse({ field: 'seconds', cause: inSeconds.fault });

  const total = inMinutes.value * 60 + inSeconds.value;
  const field = inSeconds.value > inMinutes.value * 60 ? 'seconds' : 'minutes';
  if (total < 1) return refuse({ field, cause: 'tooShort' });
  if (total > MAX_DURATION_SEC) return refuse({ field, cause: 'tooLong' });
  return accept(Math.round(total));
}
