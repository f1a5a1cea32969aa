// The cook never divides, and the steps use up exactly what the list has.
import { foods } from '@/content/foods';
import type { Ingredient, Recipe } from '@/domain/recipe';
import { VIEW_MODES, type ViewMode } from '@/domain/scaling/options';
import { scaleQuantity } from '@/domain/scaling/quantity';
import type { ScaledStep } from '@/domain/scaling/scaleRecipe';
import { isNearEnough } from './ingredientFaults';
import { read, type Page } from './pages';
import { isForbiddenSum, readAmount } from './readAmount';

const FRACTION = String.raw`\b(?:half|thirds?|quarters?|(?:share|portion)(?= of))`;
const BEFORE_AMOUNT = new RegExp(
  String.raw`(?:${FRACTION}|\b(?:most|some|rest|two|three|four|five|six)) of (?:the )?$|\bhalf (?:the )?$`,
  'i',
);
const SPLITS_ALL =
  /\b(?:divide|halve|split|share) (?:everything|each of these|these)|\bhalf in each/i;

function* divisionFaults(
  step: ScaledStep,
  mode: ViewMode,
  { ingredients }: Page,
): Generator<string> {
  const spans = step[mode];
  for (const [index, { kind, text }] of spans.entries()) {
    const share = kind === 'amount' && BEFORE_AMOUNT.exec(read(spans.slice(0, index)));
    if (share) return yield `"${share[0]}${text}" leaves a division to the cook`;
  }
  const nouns = ingredients
    .filter(({ amount }) => amount)
    .map(({ name }) => `${name.split(' ').at(-1)?.replace(/s$/, '')}s?`);
  const ofIngredient = new RegExp(
    String.raw`${FRACTION} (?:of )?(?:it|everything|(?:the |of )(?:remaining |saved )?(?:${nouns.join('|')}))\b(?! mixture)`,
    'i',
  );
  const share = ofIngredient.exec(read(spans)) ?? SPLITS_ALL.exec(read(spans));
  if (share) yield `"${share[0]}" leaves a division to the cook`;
}

function* partFaults(
  ingredient: Ingredient,
  part: string,
  share: number,
  recipe: Recipe,
  page: Page,
) {
  const { key, unit, food, egg } = ingredient;
  const exact = scaleQuantity(ingredient, recipe.baseServings, page.servings)?.exact ?? 0;
  const listed = page.ingredients.find((line) => line.key === key)?.amount ?? '';
  const [each, all] = [part, listed].map((text) =>
    readAmount(text, unit, foods[food]?.gramsPerCup),
  );
  if (isForbiddenSum(part)) yield `"${part}" is a sum that no cook would write`;
  if (egg && !Number.isInteger(each)) yield `"${part}" splits an egg`;
  // Every part but the last is as printed, and something must be left for the last.
  const runsOut = each && all && each * (Math.ceil(1 / share - 1e-6) - 1) >= all;
  if (runsOut || !isNearEnough(ingredient, part, exact * share, page)) {
    yield `parts of "${part}" do not add up to the list's ${listed}`;
  }
}

function* stepFaults(step: ScaledStep, mode: ViewMode, recipe: Recipe, page: Page) {
  yield* divisionFaults(step, mode, page);
  for (const { text, source } of step[mode]) {
    const ingredient = recipe.ingredients.find(({ key }) => key === source?.key);
    if (!source || !ingredient?.scalable) continue;
    const givesPart = step[mode].some(
      (other) => other.source?.key === source.key && other.source.share < 1,
    );
    if (source.share < 1) yield* partFaults(ingredient, text, source.share, recipe, page);
    else if (step.rounds.count > 1 && !givesPart) {
      yield `it is repeated, but gives all of {${source.key}} and no amount for a round`;
    }
  }
}

export function* shareFaults(recipe: Recipe, page: Page) {
  for (const mode of VIEW_MODES) {
    for (const step of page.steps) {
      for (const fault of stepFaults(step, mode, recipe, page))
        yield `step ${step.order}: ${fault}`;
    }
    const spans = page.steps.flatMap((step) => step[mode]);
    for (const { key } of page.ingredients.filter(({ amount }) => amount)) {
      const { length } = spans.filter(({ source }) => source?.key === key && source.share === 1);
      if (length !== 1) yield `the ${mode} steps give all of {${key}} ${length} times, not once`;
    }
  }
}
