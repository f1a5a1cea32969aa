import fc from 'fast-check';
import { expect, test } from 'vitest';
import { recipes } from '@/content/cookbook';
import { foods } from '@/content/foods';
import { MEASURES } from '@/domain/scaling/options';
import { isForbiddenSum, readAmount, smallestSpoon } from '../../../scripts/content/readAmount';
import { printedList, printedRows } from './printed';

const SEED = 20270106;
const FLOAT_ERROR = 1e-3;
const ids = recipes.map(({ id }) => id);
const plans = fc.dictionary(fc.constantFrom(...ids), fc.integer({ min: 1, max: 8 }), {
  minKeys: 1,
  maxKeys: 8,
});
const wholeBook = (servings) => [Object.fromEntries(ids.map((id) => [id, servings]))];

const sum = (values) => values.reduce((total, value) => total + value, 0);
const boughtAs = ({ food }) => (foods[food].boughtAs ?? foods[food].cookedFrom)?.food ?? food;

/** A printed amount as pieces, grams or millilitres. A pinch is half of the smallest spoon. */
function read(amount, food) {
  const { gramsPerCup } = foods[food];
  const isWeight = gramsPerCup || /\s(?:k?g|oz|lb|cans?)\b/.test(amount);
  const unit = /[a-z]/.test(amount) ? (isWeight ? 'g' : 'ml') : 'piece';
  return {
    food,
    unit,
    value: readAmount(amount, unit, gramsPerCup) ?? smallestSpoon(unit, gramsPerCup) / 2,
  };
}

/** What the dishes' rows come to, by unit. */
function totalsOf(rows) {
  const parts = rows
    .map(({ amount, food }) => read(amount, food))
    .map((part) => ({ ...part, value: part.value / (foods[part.food].cookedFrom?.yields ?? 1) }))
    .map((part) => {
      const { unit, yields } = foods[part.food].boughtAs ?? {};
      return unit === part.unit ? { ...part, unit: 'piece', value: part.value / yields } : part;
    });
  const total = (field, name) =>
    sum(parts.filter((part) => part[field] === name).map(({ value }) => value));
  const fromTheSamePiece =
    Math.min(total('food', 'egg-yolk'), total('food', 'egg-white')) +
    Math.min(total('food', 'lemon-juice'), total('food', 'lemon-zest'));
  return Object.fromEntries(
    parts.map(({ unit }) => [unit, total('unit', unit) - fromTheSamePiece]),
  );
}

/** Less than one piece or tin; otherwise the next measure, and an eighth of a teaspoon a row. */
function rounding({ food, unit }, total, rows) {
  if (unit === 'piece') return 1 - FLOAT_ERROR;
  if (foods[food].soldAs === 'can') return 395;
  const isConverted = foods[food].soldAs === 'weight' || foods[rows[0].food].cookedFrom;
  if (rows.length === 1 && !isConverted) return FLOAT_ERROR;
  return total / 7 + rows.length * smallestSpoon(unit, foods[food].gramsPerCup);
}

test.each(MEASURES)(
  'in %s a line holds all that the dishes list, and only rounding more',
  (measures) => {
    const holds = (plan) => {
      const rows = printedRows(plan, measures).filter(({ food }) => food !== 'water');
      const lines = printedList(plan, measures);
      expect(lines.map(({ foodId }) => foodId).sort()).toEqual(
        [...new Set(rows.map(boughtAs))].sort(),
      );

      for (const { foodId, amounts, text } of lines) {
        const own = rows.filter((row) => row.amount && boughtAs(row) === foodId);
        const totals = totalsOf(own);
        const shown = amounts.map((amount) => read(amount, foodId));
        expect(shown.map(({ unit }) => unit).sort(), text).toEqual(Object.keys(totals).sort());
        expect(amounts.filter(isForbiddenSum), text).toEqual([]);
        expect(text).not.toMatch(/\d{4}|\.\d+ (?:g|ml)\b|[⅓⅔] tsp/);
        for (const each of shown) {
          const total = totals[each.unit];
          expect(each.value, text).toBeGreaterThan(total - FLOAT_ERROR);
          expect(each.value, text).toBeLessThanOrEqual(total + rounding(each, total, own));
        }
      }
    };
    fc.assert(fc.property(plans, holds), {
      seed: SEED,
      numRuns: 150,
      examples: [1, 3, 8].map(wholeBook),
    });
  },
);
