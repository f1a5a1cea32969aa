import { donenessLevels } from '@/content/doneness';
import { findRecipeEntry } from '@/content/recipeIndex';
import {
  BOILED_EGGS_ID,
  boilTime,
  ICE_BATH_SEC,
  type BoilAdjustments,
} from '@/domain/boil/boilTime';
import type { Pot } from '@/domain/boil/pot';
import type { CustomTimer, TimerPlan } from '@/domain/timers/timer';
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

export const iceBathPlan = (): TimerPlan => ({
  ...customPlan({ label: t('timers.iceBath'), durationSec: ICE_BATH_SEC }),
  recipeId: BOILED_EGGS_ID,
});
