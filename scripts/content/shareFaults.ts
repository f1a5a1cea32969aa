// The cook never divides, and the steps use up exactly what the list has.
import { foods } from '@/content/foods';
import type { Ingredient, Recipe } from '@/domain/recipe';
import { VIEW_MODES, type ViewMode } from '@/domain/scaling/options';
import { EPSILON, scaleQuantity } from '@/domain/scaling/quantity';
import type { ScaledStep } from '@/domain/scaling/scaleRecipe';
import type { Span } from '@/domain/scaling/spans';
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

/** The last round takes what the others leave, so it may be further off than other parts. */
const ROUND_TOLERANCE = 0.2;

function* partFaults(ingredient: Ingredient, parts: Span[], recipe: Recipe, page: Page) {
  const { key, unit, food, egg } = ingredient;
  const exact = scaleQuantity(ingredient, recipe.baseServings, page.servings)?.exact ?? 0;
  const listed = page.ingredients.find((line) => line.key === key)?.amount ?? '';
  const amountOf = (text: string) => readAmount(text, unit, foods[food]?.gramsPerCup) ?? 0;
  const all = amountOf(listed);
  const addsUp = page.measures === 'metric' && parts.some(({ source }) => source?.perRound);
  const sum = parts.reduce((total, { text }) => total + amountOf(text), 0);
  if (addsUp && Math.abs(sum - all) > EPSILON) {
    yield `the rounds of {${key}} do not add up to the list's ${listed}`;
  }
  for (const { text, source } of parts) {
    const [each, share] = [amountOf(text), source?.share ?? 1];
    if (isForbiddenSum(text)) yield `"${text}" is a sum that no cook would write`;
    if (egg && !Number.isInteger(each)) yield `"${text}" splits an egg`;
    // Every part but the last is as printed, and something must be left for the last.
    const runsOut = each && all && each * (Math.ceil(1 / share - EPSILON) - 1) >= all;
    if (addsUp) {
      const off = Math.abs(each / (exact * share) - 1);
      if (off > ROUND_TOLERANCE + EPSILON) yield `"${text}" is over a fifth off its round's share`;
    } else if (runsOut || !isNearEnough(ingredient, text, exact * share, page)) {
      yield `parts of "${text}" do not add up to the list's ${listed}`;
    }
  }
}

export function* shareFaults(recipe: Recipe, page: Page) {
  for (const mode of VIEW_MODES) {
    for (const stop of page.stops) {
      for (const fault of divisionFaults(stop, mode, page)) yield `step ${stop.order}: ${fault}`;
    }
    for (const ingredient of recipe.ingredients.filter(({ qtyPerBase }) => qtyPerBase)) {
      const { key, scalable } = ingredient;
      // A pinch goes into every round, so it is counted in the first.
      const spans = (scalable ? page.stops : page.steps)
        .flatMap((stop) => stop[mode])
        .filter(({ source }) => source?.key === key);
      const parts = spans.filter(({ source }) => source?.share !== 1);
      const wholes = spans.length - parts.length;
      if (wholes !== 1) yield `the ${mode} steps give all of {${key}} ${wholes} times, not once`;
      if (scalable) yield* partFaults(ingredient, parts, recipe, page);
    }
  }
}
