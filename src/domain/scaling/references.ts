import type { Ingredient, Recipe } from '../recipe';
import { DIMENSIONS } from './dimensions';
import { formatFraction, inWords, isPlural } from './fractions';
import { scaleIngredient, type IngredientLine, type LineContext } from './ingredientLine';
import { amountAndName } from './listLine';
import { formatMetricVolume, roughFigure, roundFigure } from './metric';
import type { ViewMode } from './options';
import { EPSILON, GARNISH_TOLERANCE, partTolerance, roundToStep, TOLERANCE } from './quantity';
import { planRounds } from './rounds';
import type { Span } from './spans';
import { ML_PER_TSP } from './spoons';
import { formatDuration } from './times';
import { inCups } from './us';
import { joinUnits } from './wording';

export interface TextContext extends LineContext {
  recipe: Recipe;
  lines: IngredientLine[];
  mode: ViewMode;
  /** From 1, and never past the last. */
  round: number;
  /** The timer of the step that the text belongs to. */
  seconds: number | null;
  /** The text says what the recipe makes, which nobody has to measure. */
  isYield?: boolean;
}

export function unresolved(reference: string): never {
  throw new Error(`{${reference}} does not resolve`);
}

/** A reference is `name:argument/divisor/divisor`, where all but the name may be left out. */
function parse(reference: string, { recipe, servings, round }: TextContext) {
  const [subject = '', ...divisors] = reference.split('/');
  const [name = '', argument] = subject.split(':');
  const plan = planRounds(recipe, servings);
  const isLast = round === plan.count;
  const named: Record<string, number> = {
    serving: servings,
    round: servings / (isLast ? plan.lastServings : plan.servings),
  };
  const divisor = divisors.reduce((product, by) => product * (named[by] ?? Number(by)), 1);
  if (!(divisor > 1 - EPSILON)) unresolved(reference);
  const isRound = String(divisors) === 'round';
  const earlier = Array<number>(isRound && isLast ? round - 1 : 0).fill(plan.servings / servings);
  return { name, argument, share: 1 / divisor, earlier, isRound, divisors };
}

type Reference = ReturnType<typeof parse>;

function lineOf({ name, share, earlier }: Reference, context: TextContext) {
  if (share === 1) return context.lines.find(({ key }) => key === name);
  const ingredient = context.recipe.ingredients.find(({ key }) => key === name);
  return ingredient && scaleIngredient(ingredient, context, { share, earlier });
}

/** "2 tbsp chopped parsley" is measured once cut, and "½ small onion (sliced)" before. */
function withCut(name: string, cut: string | undefined, { unit }: Ingredient): string {
  if (!cut) return name;
  return unit === 'piece' ? `${name} (${cut})` : `${cut} ${name}`;
}

function partText(part: IngredientLine, name: string): string {
  // "4 slices of the bread", rather than "4 of the slices of bread".
  if (part.name.includes(' of ')) return amountAndName(part).replace(' of ', ' of the ');
  return `${part.amount.replace(/ of$/, '')} of the ${name}`;
}

function ingredientSpan(reference: Reference, context: TextContext): Span | undefined {
  const { recipe, lines, reword } = context;
  const { name: key, argument: cut, share, isRound, divisors } = reference;
  const ingredient = recipe.ingredients.find((each) => each.key === key);
  const whole = lines.find((line) => line.key === key);
  const part = lineOf(reference, context);
  if (!ingredient || !whole || !part) return undefined;
  // A round's amount stands by itself, "2 eggs", and any other part is "2 of the eggs".
  const standsAlone = share === 1 || isRound;
  const { shortName } = ingredient;
  const uncut = standsAlone ? part.name : shortName ? reword(shortName) : whole.name;
  const name = withCut(uncut, cut && reword(cut), ingredient);
  if (!whole.amount) return { text: name };
  const text = standsAlone ? amountAndName({ ...part, name }) : partText(part, name);
  return { text, kind: 'amount', source: { key, share, perRound: divisors.includes('round') } };
}

function volumeSpan(
  millilitres: number,
  { share, isRound }: Reference,
  context: TextContext,
): Span {
  const { measures, isYield } = context;
  // A mixture's volume is itself an estimate, so its measure gets half the room for error.
  const tolerance = share < 1 ? partTolerance(share) / 2 : TOLERANCE;
  const text =
    measures === 'us'
      ? inCups(millilitres / ML_PER_TSP, isYield ? GARNISH_TOLERANCE : tolerance).text
      : formatMetricVolume(
          isYield ? roughFigure(millilitres) : roundFigure(millilitres, tolerance),
        );
  return {
    text: joinUnits(text),
    kind: 'amount',
    source: { millilitres, share, perRound: isRound },
  };
}

/** The text for a plain `{reference}`, one with no `|` choices. Only amounts get a `kind`. */
export function resolve(reference: string, context: TextContext): Span {
  const { recipe, servings, measures, seconds, mode, isYield } = context;
  const parsed = parse(reference, context);
  const { name, argument, share } = parsed;
  if (name === 'rounds') {
    const { count } = planRounds(recipe, servings);
    return { text: isYield ? String(count) : inWords(count) };
  }
  if (name === 'time' && seconds) {
    const part = roundToStep(seconds * share, seconds > 1800 ? 300 : seconds > 300 ? 60 : 5);
    return { text: formatDuration(share < 1 ? part : seconds, mode) };
  }
  const [first = NaN, ...others] = argument?.split('x').map(Number) ?? [];
  if ([first, ...others].some(Number.isNaN)) {
    return ingredientSpan(parsed, context) ?? unresolved(reference);
  }
  const scaled = first * servings * share;
  if (name === 'each') return { text: formatFraction(scaled) };
  if (name === 'number') return { text: inWords(roundToStep(scaled, 1)) };
  if (name === 'volume') return volumeSpan(scaled, parsed, context);
  return { text: (DIMENSIONS[name] ?? unresolved(reference))[measures](first, ...others) };
}

/** Whether `{reference|first|second}` reads as its second form. */
export function takesSecondForm(reference: string, context: TextContext): boolean {
  const { recipe, servings, measures, round } = context;
  const parsed = parse(reference, context);
  const { name, argument, share } = parsed;
  if (name === 'servings') return isPlural(servings * share);
  if (name === 'rounds') return planRounds(recipe, servings).count > 1;
  if (name === 'laterRound') return round > 1;
  if (name === 'moreRounds') return round < planRounds(recipe, servings).count;
  if (name === 'measures') return measures === 'us';
  if (name === 'from' && argument) return servings >= Number(argument);
  if (name === 'each' && argument) return isPlural(Number(argument) * servings * share);
  return (lineOf(parsed, context) ?? unresolved(reference)).plural;
}
