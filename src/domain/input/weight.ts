import { MAX_GRAMS, MIN_GRAMS } from '../boil/boilTime';
import { refuse, type Result } from '../result';
import { parseNumber, type NumberFault } from './number';

/** An egg's grams in the shell. */
export function parseWeight(typed: string): Result<number, NumberFault | 'tooLight' | 'tooHeavy'> {
  const parsed = parseNumber(typed, { unit: /g(r(am(me)?s?)?)?$/i });
  if (!parsed.ok) return parsed;
  if (parsed.value < MIN_GRAMS) return refuse('tooLight');
  return parsed.value > MAX_GRAMS ? refuse('tooHeavy') : parsed;
}
