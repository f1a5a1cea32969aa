// Reads a printed amount back, as a cook would. It shares no code with the formatter that it checks.
const FRACTIONS: Record<string, number> = {
  '⅛': 1 / 8,
  '¼': 1 / 4,
  '⅓': 1 / 3,
  '½': 1 / 2,
  '⅔': 2 / 3,
  '¾': 3 / 4,
};
const MILLILITRES: Record<string, number> = { tsp: 5, tbsp: 15, cup: 240, ml: 1, litre: 1000 };
const GRAMS: Record<string, number> = { g: 1, kg: 1000, oz: 28.35, lb: 453.6 };

/** In grams for an ingredient that is weighed, else in its own unit. Null for a pinch or drops. */
export function readAmount(amount: string, unit: string, gramsPerCup = NaN): number | null {
  if (/pinch|drops/.test(amount)) return null;
  return amount.split(/ \+ |(?<=lb) /).reduce((sum, part) => {
    const [, digits, fraction = '', name = ''] = /^([\d.]*)([⅛¼⅓½⅔¾])? ?(\w*?)s?$/.exec(part) ?? [];
    const value = Number(digits) + (FRACTIONS[fraction] ?? 0);
    if (unit === 'piece') return sum + value;
    const millilitres = MILLILITRES[name] ?? NaN;
    if (unit === 'g') return sum + value * (GRAMS[name] ?? (millilitres / 240) * gramsPerCup);
    return sum + (value * millilitres) / (MILLILITRES[unit] ?? NaN);
  }, 0);
}
