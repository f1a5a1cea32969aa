import { SERVING_COUNTS, type Recipe, type Step } from '@/domain/recipe';
import { MEASURES } from '@/domain/scaling/quantity';
import { scaleRecipe } from '@/domain/scaling/scaleRecipe';
import { plainText, REFERENCE } from '@/domain/scaling/template';

const TIME = /\d+ (?:hours?|minutes?|min|seconds?|sec)\b(?: \d+ (?:minutes?|min|seconds?|sec)\b)?/g;
const SECONDS_IN: Record<string, number> = { h: 3600, m: 60, s: 1 };
const TYPED_AMOUNT =
  /[\d⅛¼⅓½⅔¾]|\b(?:tsp|tbsp|(?:tea|table)spoons?|grams?|ml|ounces?)\b|\b(?:two|three|four|five|six|seven|eight) (?:eggs|yolks|whites|slices|cups)\b/i;
const MISREADING = /\bthe an? |\b(?:each|all|both) of the 1 |\ban? an? | [,.;]|[{}]/i;

const references = (template: string) => [...template.matchAll(REFERENCE)].map(([, name]) => name);

/** The author's own words: references go, but the wordings that they choose between stay. */
const prose = (template: string) =>
  template.replace(REFERENCE, (_, reference: string) => reference.split('|').slice(1).join(' '));

const timesIn = (template: string) =>
  (prose(template).match(TIME) ?? []).map((time) =>
    [...time.matchAll(/(\d+) (\w)/g)].reduce(
      (sum, [, count, unit = '']) => sum + Number(count) * (SECONDS_IN[unit] ?? NaN),
      0,
    ),
  );

function* typedAmounts(template: string) {
  const typed = TYPED_AMOUNT.exec(prose(template).replace(TIME, ''));
  if (typed) yield `typed amount "${typed[0]}" in "${template}"`;
}

function* timerFaults({ timerSeconds, timerLabel, detailText, compactText }: Step) {
  if ((timerSeconds === null) !== (timerLabel === undefined)) {
    yield 'timerLabel goes with timerSeconds';
  }
  for (const times of [timesIn(detailText), timesIn(compactText)]) {
    if (timerSeconds !== null && !times.includes(timerSeconds)) {
      yield `a text does not state the timer's ${timerSeconds} s`;
    }
    const untimed = times.find((time) => time >= 60 && time !== timerSeconds);
    if (untimed) yield `the text's ${untimed} s is not the step's timer`;
  }
}

function* stepFaults({ id, ingredients }: Recipe, step: Step, order: number) {
  if (step.recipeId !== id) yield `recipeId is not "${id}"`;
  if (step.order !== order) yield `order is not ${order}`;
  if (step.imageKey !== `${id}-${order}`) yield `imageKey is not "${id}-${order}"`;

  const detailed = references(step.detailText);
  const compact = references(step.compactText);
  const used = ingredients.flatMap(({ key }, index) => (detailed.includes(key) ? [index] : []));
  if (String(used) !== String(step.amountRefs)) yield `amountRefs should be [${used.join(', ')}]`;
  for (const { key } of ingredients) {
    if (detailed.includes(key) !== compact.includes(key)) yield `{${key}} is in only one text`;
  }
  yield* timerFaults(step);
  yield* typedAmounts(step.detailText);
  yield* typedAmounts(step.compactText);
}

function* renderingFaults(recipe: Recipe) {
  for (const servings of SERVING_COUNTS) {
    for (const measures of MEASURES) {
      const { steps, tools, finishTip } = scaleRecipe(recipe, servings, measures);
      const texts = [...steps.flatMap((step) => [step.detailed, step.compact]), finishTip];
      for (const text of [...texts.map(plainText), ...tools]) {
        const misreading = MISREADING.exec(text);
        if (misreading) yield `for ${servings} it reads "${misreading[0]}" in "${text}"`;
      }
    }
  }
}

export function* textFaults(recipe: Recipe) {
  const { steps, ingredients, tools, finishTip, variants = {} } = recipe;
  for (const [index, step] of steps.entries()) {
    for (const fault of stepFaults(recipe, step, index + 1)) yield `step ${index + 1}: ${fault}`;
  }
  for (const [index, { key }] of ingredients.entries()) {
    if (!steps.some(({ amountRefs }) => amountRefs.includes(index))) yield `no step uses {${key}}`;
  }
  for (const text of [...tools, finishTip]) yield* typedAmounts(text);

  const templates = [...steps.flatMap((step) => [step.detailText, step.compactText]), ...tools];
  for (const [name, wordings] of Object.entries(variants)) {
    if (![...templates, finishTip].flatMap(references).includes(`@${name}`)) {
      yield `no text uses {@${name}}`;
    }
    for (const { text } of wordings) {
      yield* typedAmounts(text);
      if (timesIn(text).length) yield `{@${name}} holds a time, but times never scale`;
      if (ingredients.some(({ key }) => references(text).includes(key))) {
        yield `{@${name}} holds an amount, which belongs in the step itself`;
      }
    }
  }
  try {
    yield* renderingFaults(recipe);
  } catch (error) {
    yield (error as Error).message;
  }
}
