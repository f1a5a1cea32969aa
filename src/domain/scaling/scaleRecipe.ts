import { boilTime, USUAL_EGG, type BoilAdjustments, type Doneness } from '../boil/boilTime';
import type { Food } from '../food';
import type { EggPart, Ingredient, Recipe, Step } from '../recipe';
import { spareEggParts } from './eggsNeeded';
import { scaleIngredient, type IngredientLine, type LineContext } from './ingredientLine';
import type { Measures, ViewMode } from './options';
import type { TextContext } from './references';
import { stepRounds, type StepRounds } from './rounds';
import { plainText, type Span } from './spans';
import { renderText } from './template';
import { forCount, totalTimes } from './times';
import { capitalise, type Reword } from './wording';

export interface ScaleChoice {
  servings: number;
  /** The round whose amounts the repeated steps give, from 1. Past the last it is the last. */
  round?: number;
  measures: Measures;
  boil: BoilAdjustments;
}

/** The bundled tables that recipes point into. */
export interface Tables {
  foods: Record<string, Food>;
  donenessLevels: Doneness[];
  inUsWords: Reword;
}

export interface StepTimer {
  seconds: number;
  label: string;
}

export interface ScaledStep extends Record<ViewMode, Span[]> {
  order: number;
  imageKey: string;
  action: string;
  timer: StepTimer | null;
  choosesDoneness: boolean;
  rounds: StepRounds;
}

export interface Leftover {
  count: number;
  part: Exclude<EggPart, 'whole'>;
  /** A recipe that uses them. */
  recipeId: string;
}

export interface ScaledRecipe {
  servings: number;
  measures: Measures;
  summary: string;
  ingredients: IngredientLine[];
  tools: string[];
  steps: ScaledStep[];
  finishTip: Span[];
  totalMinutes: number;
  /** Null unless most of the time is waiting. */
  handsOnMinutes: number | null;
  /** Follows "Makes": "8 crêpes". */
  makes: string | null;
  leftover: Leftover | null;
}

const isPortioned =
  (recipe: Recipe, servings: number) =>
  ({ key, scalable }: Ingredient, index: number) =>
    scalable &&
    recipe.steps.some(
      ({ order, amountRefs, detailText }) =>
        amountRefs.includes(index) &&
        (stepRounds(recipe, order, servings).count > 1 ||
          new RegExp(`\\{${key}(:[^{}|/]+)?/serving`).test(detailText)),
    );

function stepSeconds(step: Step, { servings, boil }: ScaleChoice, { donenessLevels }: Tables) {
  const doneness = donenessLevels.find(({ level }) => level === step.boilLevel);
  if (!doneness) return forCount(step.timerByCount, servings)?.seconds ?? step.timerSeconds;
  return boilTime(doneness.baseSeconds, { ...boil, ...USUAL_EGG }).seconds;
}

export const timesWith = (tables: Tables, recipe: Recipe, choice: ScaleChoice) =>
  totalTimes(recipe, choice.servings, (step) => stepSeconds(step, choice, tables));

export const rewordFor = ({ inUsWords }: Tables, measures: Measures): Reword =>
  measures === 'us' ? inUsWords : (text) => text;

export const lineContext = (
  tables: Tables,
  recipe: Recipe,
  { servings, measures }: Pick<ScaleChoice, 'servings' | 'measures'>,
): LineContext => ({
  foods: tables.foods,
  baseServings: recipe.baseServings,
  servings,
  measures,
  reword: rewordFor(tables, measures),
  portioned: recipe.ingredients.filter(isPortioned(recipe, servings)),
});

/** Each ingredient is scaled once, from the base, and every text reads that one result. */
export function scaleWith(tables: Tables, recipe: Recipe, choice: ScaleChoice): ScaledRecipe {
  const { servings, measures, round = 1 } = choice;
  const { leftoverRecipeId } = recipe;
  const forLines = lineContext(tables, recipe, choice);
  const lines = recipe.ingredients.map((ingredient) => scaleIngredient(ingredient, forLines));
  const context: TextContext = {
    ...forLines,
    recipe,
    lines,
    mode: 'detailed',
    round: 1,
    seconds: null,
  };
  const plain = (template: string) => plainText(renderText(template, context));
  const spare = spareEggParts(recipe, servings);

  function scaleStep(step: Step): ScaledStep {
    const seconds = stepSeconds(step, choice, tables);
    const rounds = stepRounds(recipe, step.order, servings);
    const forStep = { ...context, seconds, round: Math.min(round, rounds.count) };
    return {
      order: step.order,
      imageKey: step.imageKey,
      action: plain(step.action),
      detailed: renderText(step.detailText, forStep),
      compact: renderText(step.compactText, { ...forStep, mode: 'compact' }),
      timer: seconds === null ? null : { seconds, label: plain(step.timerLabel ?? step.action) },
      choosesDoneness: step.choosesDoneness ?? false,
      rounds,
    };
  }

  return {
    servings,
    measures,
    summary: plain(recipe.summary),
    ingredients: lines,
    // Tools are listed without an article. One that this count does not need renders as nothing.
    tools: recipe.tools
      .map((tool) => capitalise(plain(tool).replace(/^(?:an?|one) /i, '')))
      .filter(Boolean),
    steps: recipe.steps.map(scaleStep),
    finishTip: renderText(recipe.finishTip, context),
    ...timesWith(tables, recipe, choice),
    makes: plainText(renderText(recipe.makes ?? '', { ...context, isYield: true })) || null,
    leftover: spare && leftoverRecipeId ? { ...spare, recipeId: leftoverRecipeId } : null,
  };
}
