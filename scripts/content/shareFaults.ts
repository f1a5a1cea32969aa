// Checks that no step leaves a division to the cook, and that the steps use up exactly the listed
// amounts.
import { foods } from '@/content/foods';
import type { Ingredient, Recipe } from '@/domain/recipe';
import { VIEW_MODES, type ViewMode } from '@/domain/scaling/options';
import { EPSILON, scaleQuantity, TOLERANCE } from '@/domain/scaling/quantity';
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

/** The last part takes what the others leave, so it may be further off than they are. */
const isFarOff = (amount: number, share: number) => Math.abs(amount / share - 1) > 0.2 + EPSILON;

/** What is left for the last of equal parts, when all the others are as printed. */
const lastPart = (all: number, each: number, share: number) =>
  all - each * (Math.ceil(1 / share - EPSILON) - 1);

function* partFaults(ingredient: Ingredient, parts: Span[], recipe: Recipe, page: Page) {
  const { key, unit, food, egg } = ingredient;
  const exact = scaleQuantity(ingredient, recipe.baseServings, page.servings)?.exact ?? 0;
  const listed = page.ingredients.find((line) => line.key === key)?.amount ?? '';
  const amountOf = (text: string) => readAmount(text, unit, foods[food]?.gramsPerCup) ?? 0;
  const all = amountOf(listed);
  const isInRounds = parts.some(({ source }) => source?.perRound);
  const amounts = parts.map(({ text }) => amountOf(text));
  // What is left for the last round need not be a mark on a US cup.
  const slack = page.measures === 'us' ? (amounts.at(-1) ?? 0) * TOLERANCE : 0;
  if (isInRounds && Math.abs(amounts.reduce((left, each) => left - each, all)) > slack + EPSILON) {
    yield `the rounds of {${key}} do not add up to the list's ${listed}`;
  }
  for (const { text, source } of parts) {
    const [each, share] = [amountOf(text), source?.share ?? 1];
    if (isForbiddenSum(text)) yield `"${text}" is a sum that no cook would write`;
    if (egg && !Number.isInteger(each)) yield `"${text}" splits an egg`;
    if (isInRounds) {
      if (isFarOff(each, exact * share)) yield `"${text}" is over a fifth off its round's share`;
    } else if (!isNearEnough(ingredient, text, exact * share, page)) {
      yield `parts of "${text}" do not add up to the list's ${listed}`;
    } else if (
      each &&
      isFarOff(lastPart(all, each, share), lastPart(exact, exact * share, share))
    ) {
      yield `parts of "${text}" leave the last over a fifth off its share of ${listed}`;
    }
  }
}

/** Nobody measures a mixture whole, so the last portion is whatever the others leave in the bowl. */
function* portionFaults({ stops }: Page, mode: ViewMode) {
  for (const stop of stops.filter(({ round }) => round === 1)) {
    for (const { text, source } of stop[mode]) {
      if (!source?.millilitres) continue;
      const { millilitres, share } = source;
      const last = (each: number) => lastPart(millilitres / share, each, share);
      if (isFarOff(last(readAmount(text, 'ml') ?? 0), last(millilitres))) {
        yield `step ${stop.order}: portions of "${text}" leave the last over a fifth off its share`;
      }
    }
  }
}

export function* shareFaults(recipe: Recipe, page: Page) {
  for (const mode of VIEW_MODES) {
    for (const stop of page.stops) {
      for (const fault of divisionFaults(stop, mode, page)) yield `step ${stop.order}: ${fault}`;
    }
    yield* portionFaults(page, mode);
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
