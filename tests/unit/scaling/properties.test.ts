import fc from 'fast-check';
import { expect, test } from 'vitest';
import { foods } from '@/content/foods';
import { scaleQuantity } from '@/domain/scaling/quantity';
import { planRounds } from '@/domain/scaling/rounds';
import { isForbiddenSum, readAmount } from '../../../scripts/content/readAmount';
import { lineOf, spaced } from './samples';

const STEPS = {
  g: [1, 5, 25],
  ml: [1, 5, 10],
  tsp: [1 / 16, 1 / 8, 1 / 4, 1],
  tbsp: [1 / 4, 1 / 2],
  piece: [1 / 4, 1 / 2, 1],
};

const ingredients = fc.constantFrom(...Object.keys(STEPS)).chain((unit) =>
  fc
    .record({
      roundTo: fc.constantFrom(...STEPS[unit]),
      steps: fc.integer({ min: 1, max: 60 }),
      food: fc.constantFrom('ham', 'milk', 'plain-flour', 'sugar', 'butter'),
    })
    .map(({ steps, ...rest }) => ({
      ...rest,
      unit,
      name: 'x',
      scalable: true,
      qtyPerBase: steps * rest.roundTo,
    })),
);
const counts = fc.integer({ min: 1, max: 8 });
const systems = fc.constantFrom('metric', 'us');

const holds = (...parts) => fc.assert(fc.property(...parts), { seed: 41, numRuns: 2000 });

/** A pinch reads as less than any measure. */
const read = (ingredient, base, servings, measures) =>
  readAmount(
    lineOf(ingredient, base, servings, measures).amount,
    ingredient.unit,
    foods[ingredient.food].gramsPerCup,
  ) ?? Number.MIN_VALUE;

test('an amount is a whole number of steps, never zero, and the nearest such', () =>
  holds(ingredients, counts, counts, (ingredient, base, servings) => {
    const { exact, rounded } = scaleQuantity(ingredient, base, servings);
    const steps = rounded / ingredient.roundTo;
    expect(steps).toBeCloseTo(Math.max(1, Math.round(exact / ingredient.roundTo + 1e-9)));
  }));

test('the base count gives the base amount', () =>
  holds(ingredients, counts, (ingredient, base) => {
    expect(scaleQuantity(ingredient, base, base).rounded).toBeCloseTo(ingredient.qtyPerBase);
  }));

test('what is printed is never nothing, and never less for more people', () =>
  holds(
    ingredients,
    counts,
    fc.integer({ min: 1, max: 7 }),
    systems,
    (ingredient, base, servings, measures) => {
      // Grams kept under an ounce in 25 g steps are far off, which the content check refuses.
      fc.pre(measures === 'metric' || ingredient.unit !== 'g' || ingredient.roundTo <= 5);
      const fewer = read(ingredient, base, servings, measures);
      expect(fewer).toBeGreaterThan(0);
      expect(read(ingredient, base, servings + 1, measures)).toBeGreaterThanOrEqual(fewer - 1e-9);
    },
  ));

test('an amount is one measure or an allowed sum, with decimals only in metric units', () =>
  holds(ingredients, counts, counts, systems, (ingredient, base, servings, measures) => {
    const measure = String.raw`([1-9]\d*[⅛¼⅓½⅔¾]?|[⅛¼⅓½⅔¾])( (tsp|tbsp|cups?|oz|lb|sticks?))?`;
    const metric = String.raw`\d+(\.\d\d?)? (g|kg|ml|litres?)`;
    const { amount } = lineOf(ingredient, base, servings, measures);
    expect(spaced(amount)).toMatch(
      new RegExp(
        `^(a pinch of|a few drops of|a scant [½¾] tsp|${metric}|${measure}(( \\+)? ${measure}| \\(${measure}\\))?)$`,
      ),
    );
    expect(spaced(amount)).not.toMatch(/[⅓⅔] tb?sp/);
    expect(isForbiddenSum(amount)).toBe(false);
    expect(amount).not.toMatch(/[\d⅛¼⅓½⅔¾] [a-z]/);
  }));

test.each([
  ['milk', 'ml', []],
  ['ham', 'g', []],
  // Midway between 2 tbsp and 2 tbsp + 1 tsp, neither is near enough. The content check refuses it.
  ['plain-flour', 'g', [17]],
  ['butter', 'g', []],
  ['tinned-tomatoes', 'g', []],
])('%s in US measures stays within 7 per cent, or ⅛ tsp', (food, unit, unwritable) => {
  const off = [];
  for (let qtyPerBase = 1; qtyPerBase <= 3000; qtyPerBase++) {
    const ingredient = { qtyPerBase, unit, food, name: 'x', scalable: true, roundTo: 1 };
    const error = Math.abs(read(ingredient, 1, 1, 'us') - qtyPerBase);
    if (error > Math.max(qtyPerBase * 0.07, 0.625) + 1e-9) off.push(qtyPerBase);
  }
  expect(off).toEqual(unwritable);
});

test('rounds are as few as the pan allows, never overfull, and the last is not empty', () =>
  holds(fc.constantFrom(0.25, 0.5, 1, 2, 3, 4, 5), counts, (most, servings) => {
    const {
      count,
      servings: each,
      lastServings: last,
    } = planRounds({ rounds: { holds: most } }, servings);
    expect(most * (count - 1)).toBeLessThan(servings);
    expect(each).toBeLessThanOrEqual(most);
    expect(last).toBeGreaterThan(0);
    expect(last).toBeLessThanOrEqual(each);
    expect(each * (count - 1) + last).toBe(servings);
  }));
