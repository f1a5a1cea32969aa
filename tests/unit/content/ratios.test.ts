import { describe, expect, it } from 'vitest';
import { findRecipe, recipes } from '@/content/cookbook';
import { SERVING_COUNTS, type Unit } from '@/domain/recipe';
import { EPSILON, scaleQuantity } from '@/domain/scaling/quantity';
import { pageOf, read } from '../../../scripts/content/pages';

const ML_PER_EGG = 50;
const GRAMS_OR_ML: Partial<Record<Unit, number>> = { tsp: 5, tbsp: 15 };

type Range = [least: number, most: number];

/** A ratio that is usually given as one figure may be a tenth off it. */
const about = (figure: number): Range => [figure * 0.9, figure * 1.1];

/** Grams, millilitres or pieces of the ingredients, together, for one egg, yolk or white. */
type Ratio = [id: string, keys: string[], eggKey: string, usual: Range];

const RATIOS: Ratio[] = [
  // Custards
  ['french-toast', ['milk'], 'eggs', about(60)],
  ['french-toast', ['bread'], 'eggs', about(2)],
  ['frittata', ['milk'], 'eggs', about(120 / 8)],
  ['egg-muffins', ['milk'], 'eggs', [5, 15]],
  ['quiche-lorraine', ['cream', 'milk'], 'eggs', [60, 120]],
  ['chinese-steamed-egg', ['warmWater'], 'eggs', [ML_PER_EGG, ML_PER_EGG * 1.5]],
  ['chawanmushi', ['dashi'], 'eggs', about(ML_PER_EGG * 3)],
  ['tamagoyaki', ['dashi'], 'eggs', [15 / 4, 80 / 3]],
  ['tamagoyaki', ['sugar'], 'eggs', [15 / 4, 15 / 3]],
  ['tamagoyaki', ['soy'], 'eggs', [5 / 4, 5 / 3]],
  ['creme-caramel', ['milk'], 'eggs', about(500 / 3)],
  ['creme-caramel', ['sugar'], 'eggs', about(80 / 3)],
  ['lemon-curd', ['juice'], 'eggs', [15, 25]],
  ['lemon-curd', ['sugar'], 'eggs', [20, 38]],
  // Batters
  ['dutch-baby', ['milk'], 'eggs', [120 / 3, 120 / 2]],
  ['dutch-baby', ['flour'], 'eggs', [65 / 3, 65 / 2]],
  ['pancakes', ['milk'], 'eggs', [55, 120]],
  ['pancakes', ['flour'], 'eggs', [55, 125]],
  ['crepes', ['milk'], 'eggs', [100, 150]],
  ['crepes', ['flour'], 'eggs', [40, 65]],
  // Meringue
  ['meringues', ['sugar'], 'whites', about(60)],
  // Other dishes with a usual ratio
  ['soy-marinated-eggs', ['soy'], 'eggs', about(180 / 6)],
  ['soy-marinated-eggs', ['water'], 'eggs', about(90 / 6)],
  ['shakshuka', ['tomatoes'], 'eggs', about(380 / 4)],
  ['spanish-tortilla', ['potatoes'], 'eggs', [55, 125]],
  ['carbonara', ['spaghetti'], 'yolks', [320 / 5, 320 / 4]],
  ['carbonara', ['guanciale'], 'yolks', [120 / 5, 150 / 4]],
  ['carbonara', ['pecorino'], 'yolks', [50 / 5, 100 / 4]],
];

/** The milk goes by a jug's 25 ml marks. Medium eggs differ from one another by more. */
const SKEW_ALLOWED: Record<string, number> = { 'creme-caramel milk': 0.075 };

const EMULSIONS: [id: string, fatKey: string, mostPerYolk: number][] = [
  ['mayonnaise', 'oil', 180],
  ['hollandaise', 'butter', 170 / 3],
  ['eggs-benedict', 'butter', 170 / 3],
];

/** The rounded amount, as the cook is told it, with spoons as millilitres. */
function amount(id: string, key: string, servings: number): number {
  const recipe = recipes.find((each) => each.id === id);
  const ingredient = recipe?.ingredients.find((each) => each.key === key);
  const quantity = recipe && ingredient && scaleQuantity(ingredient, recipe.baseServings, servings);
  if (!quantity) throw new Error(`${id} gives no amount of "${key}"`);
  return quantity.rounded * (GRAMS_OR_ML[ingredient.unit] ?? 1);
}

const perEggAtEachCount = (id: string, keys: string[], eggKey: string) =>
  SERVING_COUNTS.map((servings) => ({
    servings,
    ratio:
      keys.reduce((sum, key) => sum + amount(id, key, servings), 0) / amount(id, eggKey, servings),
  }));

describe.each(RATIOS)('%s: %j to %s', (id, keys, eggKey, [least, most]) => {
  it('is within the usual ratio at every count', () => {
    const outside = perEggAtEachCount(id, keys, eggKey).filter(
      ({ ratio }) => ratio < least || ratio > most,
    );
    expect(outside).toEqual([]);
  });

  it('is not skewed by rounding at any count', () => {
    const ratios = perEggAtEachCount(id, keys, eggKey).map(({ ratio }) => ratio);
    const allowed = SKEW_ALLOWED[`${id} ${keys.join(' ')}`] ?? EPSILON;
    expect(1 - Math.min(...ratios) / Math.max(...ratios)).toBeLessThanOrEqual(allowed);
  });
});

describe('emulsions', () => {
  it.each(EMULSIONS)('%s holds no more %s than its yolks can bind', (id, fatKey, mostPerYolk) => {
    const overloaded = perEggAtEachCount(id, [fatKey], 'yolks').filter(
      ({ ratio }) => ratio > mostPerYolk,
    );
    expect(overloaded).toEqual([]);
  });
});

/** What goes into a mixture that a step deals out by volume. */
const MIXTURES: [id: string, order: number, keys: string[]][] = [
  ['french-omelette', 3, ['eggs']],
  ['french-toast', 2, ['eggs', 'milk']],
  ['pancakes', 3, ['eggs', 'flour', 'sugar', 'bakingPowder', 'milk', 'butter']],
  ['egg-fried-rice', 3, ['eggs']],
  ['oyakodon', 2, ['dashi', 'soy', 'mirin']],
  ['chawanmushi', 3, ['eggs', 'dashi']],
  ['tamagoyaki', 2, ['eggs', 'dashi', 'sugar', 'soy']],
  ['creme-caramel', 3, ['eggs', 'milk', 'sugar']],
  ['crepes', 4, ['eggs', 'flour', 'milk', 'butter']],
];

/** Roughly, for a gram or a millilitre, once it is mixed in. */
const ML_TAKEN_UP = { eggs: ML_PER_EGG, flour: 0.65, sugar: 0.6 };

it.each(MIXTURES)('%s: step %i deals out as much as there is', (id, order, keys) => {
  const made = keys.reduce((sum, key) => sum + amount(id, key, 8) * (ML_TAKEN_UP[key] ?? 1), 0);
  const { detailed } = pageOf(findRecipe(id), 8, 'metric').steps[order - 1];
  const { millilitres, share } = detailed.find(({ source }) => source?.millilitres).source;
  expect(Math.abs(millilitres / share / made - 1)).toBeLessThan(0.03);
});

describe.each(SERVING_COUNTS)('the quiche for %i', (servings) => {
  const DEPTH_CM = 3;
  const PASTRY_GRAMS_PER_ML = 1.15;
  const quiche = (key: string) => amount('quiche-lorraine', key, servings);
  const disc = (across: number) => (Math.PI * across ** 2) / 4;
  const { steps } = pageOf(findRecipe('quiche-lorraine'), servings, 'metric');
  const [round, tin] = read(steps[0].detailed)
    .match(/\d+(?= cm)/g)
    .map(Number);
  const thickness = quiche('pastry') / PASTRY_GRAMS_PER_ML / disc(round);

  it('has pastry that lines its tin with some to trim, 2.5 to 4.5 mm thick', () => {
    expect(round).toBeGreaterThan(tin + 2 * DEPTH_CM);
    expect(thickness).toBeGreaterThan(0.25);
    expect(thickness).toBeLessThan(0.45);
  });

  it('has a filling that fits the case, and fills most of it', () => {
    // Frying takes about two fifths off the bacon.
    const solids = quiche('bacon') * 0.6 + quiche('cheese');
    const filling = quiche('eggs') * ML_PER_EGG + quiche('cream') + quiche('milk') + solids;
    const share = filling / (disc(tin - 2 * thickness) * (DEPTH_CM - thickness));
    expect(share).toBeGreaterThan(0.7);
    expect(share).toBeLessThan(0.95);
  });
});
