import { donenessLevels } from '@/content/doneness';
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
    step: null,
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
  step: null,
  egg: null,
});

export const iceBathPlan = (): TimerPlan => ({
  ...customPlan({ label: t('timers.iceBath'), durationSec: ICE_BATH_SEC }),
  recipeId: BOILED_EGGS_ID,
});
