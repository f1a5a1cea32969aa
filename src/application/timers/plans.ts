import { donenessLevels } from '@/content/doneness';
import { BOILED_EGGS_ID, boilTime } from '@/domain/boil/boilTime';
import type { Recipe, Step } from '@/domain/recipe';
import { clockText } from '@/domain/timers/clockText';
import type { TimerPlan } from '@/domain/timers/timer';
import { t } from '@/i18n';
import type { Pot } from '../saved/state';

/** Each level in a pot with its time, soonest first. */
export const potEggs = (pot: Pot) =>
  donenessLevels
    .filter(({ level }) => pot.levels.includes(level))
    .map((doneness) => ({ ...doneness, ...boilTime(doneness.baseSeconds, pot) }));

export const potPlans = (pot: Pot): TimerPlan[] =>
  potEggs(pot).map(({ level, name, seconds }) => ({
    label: t('timers.eggLabel', { name }),
    durationSec: seconds,
    recipeId: BOILED_EGGS_ID,
    step: null,
    egg: { size: pot.size, start: pot.start, altitudeMetres: pot.altitudeMetres, level },
  }));

export const stepPlan = (
  recipe: Recipe,
  { order, timerLabel }: Pick<Step, 'order' | 'timerLabel'>,
  durationSec: number,
  servings: number,
): TimerPlan => ({
  label: timerLabel ?? recipe.title,
  durationSec,
  recipeId: recipe.id,
  step: { order, servings },
  egg: null,
});

export const customPlan = (label: string, durationSec: number): TimerPlan => ({
  label: label || t('timers.defaultLabel', { duration: clockText(durationSec) }),
  durationSec,
  recipeId: null,
  step: null,
  egg: null,
});
