import { accept, refuse, type Result } from '../result';

export type NumberFault = 'notANumber' | 'negative' | 'ambiguous';

const DECIMAL = /^(\d+[.,]?\d*|[.,]\d+)$/;
const GROUPED = /^[1-9]\d{0,2}[., ]\d{3}$/;

interface Options {
  /** A unit that may follow the number. */
  unit: RegExp;
  /** Set where "1,600" can only mean sixteen hundred. */
  thousands?: boolean;
}

/** Takes a decimal point or comma, stray spaces and full-width digits. Nothing typed is zero. */
export function parseNumber(
  typed: string,
  { unit, thousands }: Options,
): Result<number, NumberFault> {
  const text = typed.normalize('NFKC').trim().replace(/^\+/, '');
  if (text === '') return accept(0);
  const digits = text.replace(unit, '').trim();
  if (/^[-−–]\s*[\d.,]/.test(digits)) return refuse('negative');
  if (GROUPED.test(digits)) {
    return thousands ? accept(Number(digits.replace(/\D/, ''))) : refuse('ambiguous');
  }
  return DECIMAL.test(digits) ? accept(Number(digits.replace(',', '.'))) : refuse('notANumber');
}
