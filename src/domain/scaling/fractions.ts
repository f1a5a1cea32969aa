import { EPSILON, nearest } from './quantity';

const GLYPHS = new Map([
  [0, ''],
  [1 / 8, '⅛'],
  [1 / 4, '¼'],
  [1 / 3, '⅓'],
  [1 / 2, '½'],
  [2 / 3, '⅔'],
  [3 / 4, '¾'],
  [1, ''],
]);

export const nearestFraction = (part: number) => nearest([...GLYPHS.keys()], part);

/** With the nearest kitchen fraction. */
export function formatFraction(value: number): string {
  const whole = Math.floor(value);
  const part = nearestFraction(value - whole);
  return `${Math.floor(whole + part) || ''}${GLYPHS.get(part)}`;
}

export const isPlural = (value: number) => value > 1 + EPSILON;

export const countOf = (value: number, one: string, many: string) =>
  `${formatFraction(value)} ${isPlural(value) ? many : one}`;

const WORDS = 'one two three four five six seven eight nine ten eleven twelve'.split(' ');

export const inWords = (count: number) => WORDS[count - 1] ?? formatFraction(count);
