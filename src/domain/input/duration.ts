import { accept, refuse, type Result } from '../result';
import { MAX_DURATION_SEC } from '../timers/timer';
import { parseNumber, type NumberFault } from './number';

export interface DurationFault {
  field: 'minutes' | 'seconds';
  cause: NumberFault | 'tooShort' | 'tooLong';
}

export function parseDuration(minutes: string, seconds: string): Result<number, DurationFault> {
  const inMinutes = parseNumber(minutes, { unit: /m(in(ute)?s?)?$/i });
  if (!inMinutes.ok) return refuse({ field: 'minutes', cause: inMinutes.fault });
  const inSeconds = parseNumber(seconds, { unit: /s(ec(ond)?s?)?$/i });
  if (!inSeconds.ok) return refuse({ field: 'seconds', cause: inSeconds.fault });

  const total = inMinutes.value * 60 + inSeconds.value;
  const field = inSeconds.value > inMinutes.value * 60 ? 'seconds' : 'minutes';
  if (total < 1) return refuse({ field, cause: 'tooShort' });
  if (total > MAX_DURATION_SEC) return refuse({ field, cause: 'tooLong' });
  return accept(Math.round(total));
}
