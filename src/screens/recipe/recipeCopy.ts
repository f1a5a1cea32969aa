// A recipe written out at the cook's servings, for sharing as text and for printing.
import { servingsOf } from '@/application/dishes';
import type { SavedState } from '@/application/saved/state';
import { donenessLevels } from '@/content/doneness';
import { scaleRecipe } from '@/content/scaleRecipe';
import { boilTime, USUAL_EGG } from '@/domain/boil/boilTime';
import type { Recipe } from '@/domain/recipe';
import { listLine } from '@/domain/scaling/listLine';
import type { ScaledRecipe } from '@/domain/scaling/scaleRecipe';
import { plainText, type Span } from '@/domain/scaling/spans';
import { writtenSteps, type Passage } from '@/domain/scaling/writtenSteps';
import { clockText } from '@/domain/timers/clockText';
import { t } from '@/i18n';
import { eggNote, factsText, leftoverText } from './recipeWords';

type Choices = Pick<SavedState, 'dishes' | 'settings' | 'boil'>;

export interface Block {
  kind: 'title' | 'heading' | 'subheading' | 'paragraph' | 'item';
  spans: Span[];
}

/** Nothing, where there is no text. */
const block = (kind: Block['kind'], text: string | false | null): Block[] =>
  text ? [{ kind, spans: [{ text }] }] : [];

const scaledFor = (recipe: Recipe, choices: Choices, round?: number) =>
  scaleRecipe(recipe, {
    servings: servingsOf(choices, recipe),
    measures: choices.settings.measures,
    boil: choices.boil,
    round,
  });

const titleOf = ({ title }: Recipe, { servings }: ScaledRecipe) =>
  block('title', `${title}, ${t('recipe.servings', { count: servings })}`);

const listOf = ({ ingredients, measures }: ScaledRecipe) => [
  ...ingredients.flatMap((line) =>
    block('item', [listLine(line), eggNote(line, measures)].filter(Boolean).join('. ')),
  ),
  ...block('paragraph', t(`recipe.assumes.${measures}`)),
];

/** In place of the boiled-egg timer, which a copy cannot lead to. */
function boilingTimes({ boil }: Choices) {
  const times = donenessLevels.map(
    ({ name, baseSeconds }) =>
      `${name} ${clockText(boilTime(baseSeconds, { ...boil, ...USUAL_EGG }).seconds)}`,
  );
  return t('recipe.boilingTimes', { times: times.join(', ') });
}

function roundsHeading({ rounds }: Passage, index: number) {
  if (!rounds) return index > 0 && t('recipe.afterRounds');
  const { first, last, total } = rounds;
  return first === last
    ? t('recipe.roundOf', { round: first, total })
    : t('recipe.inEachRound', rounds);
}

const stepsOf = (recipe: Recipe, choices: Choices) =>
  writtenSteps((round) => scaledFor(recipe, choices, round).steps).flatMap((passage, index) => [
    ...block('subheading', roundsHeading(passage, index)),
    ...passage.steps.flatMap(({ order, detailed, choosesDoneness }): Block[] => [
      { kind: 'paragraph', spans: [{ text: `${order}. ` }, ...detailed] },
      ...block('paragraph', choosesDoneness && boilingTimes(choices)),
    ]),
  ]);

export function ingredientsCopy(recipe: Recipe, choices: Choices): Block[] {
  const scaled = scaledFor(recipe, choices);
  return [...titleOf(recipe, scaled), ...listOf(scaled)];
}

export function recipeCopy(recipe: Recipe, choices: Choices): Block[] {
  const scaled = scaledFor(recipe, choices);
  return [
    ...titleOf(recipe, scaled),
    ...block('paragraph', factsText(recipe, scaled)),
    ...block('paragraph', scaled.summary),
    ...block('paragraph', recipe.softEgg && t(`recipe.softEgg.${scaled.measures}`)),
    ...block('heading', t('recipe.ingredients')),
    ...listOf(scaled),
    ...block('paragraph', scaled.leftover && `${leftoverText(scaled.leftover)}.`),
    ...block('heading', t('recipe.tools')),
    ...scaled.tools.flatMap((tool) => block('item', tool)),
    ...block('heading', t('recipe.steps')),
    ...stepsOf(recipe, choices),
    ...block('heading', t('recipe.tip')),
    { kind: 'paragraph', spans: scaled.finishTip },
  ];
}

export const asText = (copy: Block[]) =>
  copy
    .map(({ kind, spans }) => `${kind === 'item' ? '• ' : '\n'}${plainText(spans)}`)
    .join('\n')
    .trim();
