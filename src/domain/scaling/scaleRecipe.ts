import { boilTime, USUAL_EGG, type BoilAdjustments, type Doneness } from '../boil/boilTime';
import type { Food } from '../food';
import type { EggPart, Recipe, Step } from '../recipe';
import { scaleIngredient, type IngredientLine } from './ingredientLine';
import type { Measures, ViewMode } from './options';
import { scaleQuantity } from './quantity';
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

/** The whites that outnumber the yolks used, or the other way round. */
export function spareEggParts({ ingredients, baseServings }: Recipe, servings: number) {
  const used = (part: EggPart) =>
    ingredients
      .filter(({ egg }) => egg === part)
      .reduce((sum, each) => sum + (scaleQuantity(each, baseServings, servings)?.rounded ?? 0), 0);
  const whites = used('yolk') - used('white');
  if (whites === 0) return null;
  return { count: Math.abs(whites), part: whites > 0 ? 'white' : 'yolk' } as const;
}

const repeatedIngredients = (recipe: Recipe, servings: number) =>
  recipe.steps
    .filter(({ order }) => stepRounds(recipe, order, servings).count > 1)
    .flatMap(({ amountRefs }) => amountRefs.flatMap((index) => recipe.ingredients[index] ?? []));

function stepSeconds(step: Step, { servings, boil }: ScaleChoice, { donenessLevels }: Tables) {
  const doneness = donenessLevels.find(({ level }) => level === step.boilLevel);
  if (!doneness) return forCount(step.timerByCount, servings)?.seconds ?? step.timerSeconds;
  return boilTime(doneness.baseSeconds, { ...boil, ...USUAL_EGG }).seconds;
}

/** Each ingredient is scaled once, from the base, and every text reads that one result. */
export function scaleWith(tables: Tables, recipe: Recipe, choice: ScaleChoice): ScaledRecipe {
  const { servings, measures, round = 1 } = choice;
  const reword: Reword = measures === 'us' ? tables.inUsWords : (text) => text;
  const { baseServings, leftoverRecipeId } = recipe;
  const repeated = repeatedIngredients(recipe, servings);
  const forLines = { foods: tables.foods, baseServings, servings, measures, reword, repeated };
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
  const secondsOf = (step: Step) => stepSeconds(step, choice, tables);
  const spare = spareEggParts(recipe, servings);

  function scaleStep(step: Step): ScaledStep {
    const seconds = secondsOf(step);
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
    summary: plain(recipe.summary),
    ingredients: lines,
    // Tools are listed without an article. One that this count does not need renders as nothing.
    tools: recipe.tools
      .map((tool) => capitalise(plain(tool).replace(/^(?:an?|one) /i, '')))
      .filter(Boolean),
    steps: recipe.steps.map(scaleStep),
    finishTip: renderText(recipe.finishTip, context),
    ...totalTimes(recipe, servings, secondsOf),
    makes: plainText(renderText(recipe.makes ?? '', { ...context, isYield: true })) || null,
    leftover: spare && leftoverRecipeId ? { ...spare, recipeId: leftoverRecipeId } : null,
  };
}
