import fc from 'fast-check';
import { expect, test } from 'vitest';
import { scaleIngredient } from '@/domain/scaling/ingredientLine';
import { scaleQuantity } from '@/domain/scaling/quantity';
import { readAmount } from '../../../scripts/content/readAmount';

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
      liquid: fc.boolean(),
      gramsPerCup: fc.constantFrom(undefined, 125, 200, 227),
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

const holds = (...parts) => fc.assert(fc.property(...parts), { seed: 41, numRuns: 3000 });

/** A pinch reads as less than any measure. */
const read = (ingredient, base, servings, measures) =>
  readAmount(
    scaleIngredient(ingredient, base, servings, measures).amount,
    ingredient.unit,
    ingredient.gramsPerCup,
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

test('only kitchen fractions are printed, and decimals only with metric units', () =>
  holds(ingredients, counts, counts, systems, (ingredient, base, servings, measures) => {
    const measure = String.raw`([1-9]\d*[⅛¼⅓½⅔¾]?|[⅛¼⅓½⅔¾])( (tsp|tbsp|cups?|oz|lb))?`;
    const metric = String.raw`\d+(\.\d\d?)? (g|kg|ml|litres?)`;
    expect(scaleIngredient(ingredient, base, servings, measures).amount).toMatch(
      new RegExp(`^(a pinch of|a few drops of|${metric}|${measure}(( \\+)? ${measure})*)$`),
    );
  }));

test('a US conversion stays within a tenth from a teaspoon up', () =>
  holds(fc.integer({ min: 5, max: 5000 }), fc.constantFrom('g', 'ml'), (qtyPerBase, unit) => {
    const ingredient = { qtyPerBase, unit, name: 'x', scalable: true, roundTo: 1 };
    expect(Math.abs(read(ingredient, 1, 1, 'us') / qtyPerBase - 1)).toBeLessThanOrEqual(0.1);
  }));
