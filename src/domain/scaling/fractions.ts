import { EPSILON } from './quantity';

const FRACTIONS = [
  [0, ''],
  [1 / 8, '⅛'],
  [1 / 4, '¼'],
  [1 / 3, '⅓'],
  [1 / 2, '½'],
  [2 / 3, '⅔'],
  [3 / 4, '¾'],
] as const;

/** The most of `value` that can be written with a kitchen fraction, and what is left over. */
export function splitFraction(value: number): { text: string; rest: number } {
  const whole = Math.floor(value + EPSILON);
  const [part, glyph] =
    FRACTIONS.findLast(([fraction]) => whole + fraction <= value + EPSILON) ?? FRACTIONS[0];
  const rest = value - whole - part;
  return { text: `${whole || ''}${glyph}`, rest: rest < EPSILON ? 0 : rest };
}

/** For values that were rounded to a kitchen fraction already. */
export const formatFraction = (value: number) => splitFraction(value).text;

export const countOf = (value: number, one: string, many: string) =>
  `${formatFraction(value)} ${isPlural(value) ? many : one}`;

export const isPlural = (value: number) => value > 1 + EPSILON;
