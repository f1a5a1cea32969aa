import { donenessLevels } from '@/content/doneness';
import { findRecipeEntry } from '@/content/recipeIndex';
import {
  BOILED_EGGS_ID,
  boilTime,
  ICE_BATH_SEC,
  type BoilAdjustments,
} from '@/domain/boil/boilTime';
import type { Pot } from '@/domain/boil/pot';
import { firstFree } from '@/domain/firstFree';
import type { Stop } from '@/domain/route';
import type { StepTimer } from '@/domain/scaling/scaleRecipe';
import type { CustomTimer, Timer, TimerPlan } from '@/domain/timers/timer';
import { t } from '@/i18n';
import { customLabel, numbered } from './wording';

const boilingStep = findRecipeEntry(BOILED_EGGS_ID)?.boilingStep ?? 1;
export const BOILING_STOP = { step: boilingStep, round: 1 };
export const ICE_BATH_STOP = { step: boilingStep + 1, round: 1 };

/** Each level in a pot with the time that it takes today, soonest first. */
export const potEggs = (pot: Pot, boil: BoilAdjustments) =>
  donenessLevels
    .filter(({ level }) => pot.levels.includes(level))
    .map((doneness) => ({ ...doneness, ...boilTime(doneness.baseSeconds, { ...boil, ...pot }) }));

export const potPlans = (
  pot: Pot,
  boil: BoilAdjustments,
  potId: string,
  number: number,
): TimerPlan[] =>
  potEggs(pot, boil).map(({ level, name, seconds, clamped }) => ({
    label: numbered(t('timers.eggLabel', { name }), number),
    durationSec: seconds,
    recipeId: BOILED_EGGS_ID,
    stop: null,
    egg: {
      ...boil,
      size: pot.size,
      start: pot.start,
      level,
      potId,
      pot: number,
      onSchedule: !clamped,
      isRewarded: false,
    },
  }));

export const customPlan = (custom: CustomTimer): TimerPlan => ({
  label: customLabel(custom),
  durationSec: custom.durationSec,
  recipeId: null,
  stop: null,
  egg: null,
});

/** A second batch is numbered. */
export function stepPlan(
  active: Timer[],
  recipeId: string,
  stop: Stop | null,
  { label, seconds }: StepTimer,
): TimerPlan {
  const batch = firstFree((each) =>
    active.some((timer) => timer.recipeId === recipeId && timer.label === numbered(label, each)),
  );
  return {
    label: numbered(label, batch),
    durationSec: seconds,
    recipeId,
    stop: stop && { step: stop.step, round: stop.round },
    egg: null,
  };
}

export const iceBathPlan = (active: Timer[], stop: Stop | null) =>
  stepPlan(active, BOILED_EGGS_ID, stop, { label: t('timers.iceBath'), seconds: ICE_BATH_SEC });
