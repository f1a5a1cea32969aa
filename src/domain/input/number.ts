import { accept, refuse, type Result } from '../result';

export type NumberFault = 'notANumber' | 'negative' | 'ambiguous' | 'overlong';

const MAX_LENGTH = 24;
const DECIMAL = /^(\d+[.,]?\d*|[.,]\d+)$/;
const GROUPED = /^[1-9]\d{0,2}[., ]\d{3}$/;
const FRACTION = /^(?:(\d+) +)?(\d)[/⁄]([1-9])$/;

/** The zero of Arabic, Persian, the Indic scripts, Thai, Lao, Tibetan, Burmese and Khmer. */
const ZEROS = [
  0x660, 0x6f0, 0x966, 0x9e6, 0xa66, 0xae6, 0xb66, 0xbe6, 0xc66, 0xce6, 0xd66, 0xe50, 0xed0, 0xf20,
  0x1040, 0x17e0,
];

function asciiDigit(character: string) {
  const code = character.charCodeAt(0);
  const zero = ZEROS.find((each) => code >= each && code <= each + 9);
  return zero === undefined ? character : String(code - zero);
}

/** Plain digits from any keypad. Refuses at once what is too long to be worth reading. */
export function tidyNumber(typed: string): Result<string, 'overlong'> {
  const text = typed.trim();
  if (text.length > MAX_LENGTH) return refuse('overlong');
  const spaced = text
    .replace(/[¼-¾⅐-⅞]/g, ' $&')
    .replace(/٫/g, '.')
    .replace(/٬/g, ' ');
  return accept([...spaced.normalize('NFKC')].map(asciiDigit).join('').trim().replace(/^\+/, ''));
}

interface Options {
  /** A unit that may follow the number. */
  unit: RegExp;
  /** Set where "1,600" can only mean sixteen hundred. */
  thousands?: boolean;
}

function parseUnsigned(digits: string, thousands = false): Result<number, NumberFault> {
  const [, whole = 0, above, below] = FRACTION.exec(digits) ?? [];
  if (above) return accept(Number(whole) + Number(above) / Number(below));
  if (GROUPED.test(digits)) {
    return thousands ? accept(Number(digits.replace(/\D/, ''))) : refuse('ambiguous');
  }
  return DECIMAL.test(digits) ? accept(Number(digits.replace(',', '.'))) : refuse('notANumber');
}

/** Takes a decimal point or comma, a fraction and stray spaces. Nothing typed is zero. */
export function parseNumber(
  typed: string,
  { unit, thousands }: Options,
): Result<number, NumberFault> {
  const text = tidyNumber(typed);
  if (!text.ok) return text;
  if (text.value === '') return accept(0);
  const digits = text.value.replace(unit, '').trim();
  const unsigned = digits.replace(/^[-−–]\s*/, '');
  const parsed = parseUnsigned(unsigned, thousands);
  return parsed.ok && unsigned !== digits ? refuse('negative') : parsed;
}
