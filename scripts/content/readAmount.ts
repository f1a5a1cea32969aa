// Reads a printed amount back, as a cook would. It shares no code with the formatter that it checks.
const FRACTIONS: Record<string, number> = {
  '⅛': 1 / 8,
  '¼': 1 / 4,
  '⅓': 1 / 3,
  '½': 1 / 2,
  '⅔': 2 / 3,
  '¾': 3 / 4,
};
const CUP = 240;
const MILLILITRES: Record<string, number> = {
  tsp: 5,
  tbsp: 15,
  stick: CUP / 2,
  cup: CUP,
  ml: 1,
  litre: 1000,
};
const GRAMS: Record<string, number> = { g: 1, kg: 1000, oz: 28.35, lb: 453.6, can: 14 * 28.35 };
const SCANT_BY: Record<string, number> = { tsp: 1 / 8, cup: 1 / 16 };
const MEASURE = /(?=[\d⅛¼⅓½⅔¾])([\d.]*)([⅛¼⅓½⅔¾])?\s([a-z]+?)s?\b/g;

/** In the ingredient's own unit. Null for a pinch or drops. What stands in brackets is skipped. */
export function readAmount(amount: string, unit: string, gramsPerCup = NaN): number | null {
  if (/pinch|drops/.test(amount)) return null;
  const millilitresIn = (name: string) =>
    MILLILITRES[name] ?? ((GRAMS[name] ?? NaN) / gramsPerCup) * CUP;
  const measures = `${amount.split(/ \(| of\b/)[0]}${unit === 'piece' ? ' x' : ''}`;
  return [...measures.matchAll(MEASURE)].reduce((sum, [, digits, fraction = '', name = '']) => {
    const short = amount.startsWith('a scant') ? (SCANT_BY[name] ?? NaN) : 0;
    const value = Number(digits) + (FRACTIONS[fraction] ?? 0) - short;
    if (unit === 'piece') return sum + value;
    const grams = GRAMS[name];
    if (unit === 'g' && grams) return sum + value * grams;
    return sum + (value * millilitresIn(name)) / millilitresIn(unit);
  }, 0);
}

/** The only sums that a cook would write: "2 tbsp + 2 tsp" and "¾ cup + 2 tbsp". */
export const isForbiddenSum = (amount: string) =>
  amount.includes('+') &&
  !/^(?:(?:[2-9]|\d\d+)\stbsp \+ [12]\stsp|(?:\d+[¼½¾]?|[½¾])\scups? \+ [12]\stbsp)[^+]*$/.test(
    amount,
  );

/** An eighth of a teaspoon in the ingredient's own unit: no spoon can do better than that. */
export const smallestSpoon = (unit: string, gramsPerCup?: number) =>
  readAmount('⅛ tsp', unit, gramsPerCup) || 0;
