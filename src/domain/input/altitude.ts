import { MAX_ALTITUDE_METRES } from '../boil/boilTime';
import { accept, refuse, type Result } from '../result';
import { parseNumber, tidyNumber, type NumberFault } from './number';

export const METRES_IN = { m: 1, ft: 0.3048 };
export type AltitudeUnit = keyof typeof METRES_IN;

const METRES = /m(et(re|er)s?)?$/i;
const FEET = /(ft|feet)$/i;

/** In metres. A typed unit wins over the field's own. */
export function parseAltitude(
  typed: string,
  fieldUnit: AltitudeUnit,
): Result<number, NumberFault | 'tooHigh'> {
  const tidy = tidyNumber(typed);
  if (!tidy.ok) return tidy;
  // Negative altitudes count as sea level, as water boils hardly any hotter there. A lone minus is
  // a half-typed one.
  if (/^[-−–]$/.test(tidy.value)) return accept(0);
  const text = tidy.value;
  const inFeet = FEET.test(text) || (fieldUnit === 'ft' && !METRES.test(text));
  const parsed = parseNumber(text, { unit: inFeet ? FEET : METRES, thousands: true });
  if (!parsed.ok) return parsed.fault === 'negative' ? accept(0) : parsed;
  const metres = parsed.value * METRES_IN[inFeet ? 'ft' : 'm'];
  return metres > MAX_ALTITUDE_METRES ? refuse('tooHigh') : accept(metres);
}
