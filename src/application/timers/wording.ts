import { findDoneness } from '@/content/doneness';
import { findRecipeEntry } from '@/content/recipeIndex';
import type { EggChoice, EggSize } from '@/domain/boil/boilTime';
import { EGGS_FOR } from '@/domain/progress/rewards';
import { onRoute, type RouteStop } from '@/domain/route';
import type { Measures } from '@/domain/scaling/options';
import { clockText } from '@/domain/timers/clockText';
import { isRinging, type CustomTimer, type Timer, type TimerPlan } from '@/domain/timers/timer';
import { t } from '@/i18n';
import { dishRoute } from '../dishes';
import type { SavedState } from '../saved/state';
import { nextStopOf } from './followUp';

/** "Jammy 7:30", kept on one line. */
export const eggText = ({ name, seconds }: { name: string; seconds: number }) =>
  `${name} ${clockText(seconds)}`.replace(/ /g, '\u00a0');

/** "Start · 7:30" */
export const withTime = (action: string, seconds: number | null) =>
  seconds === null ? action : `${action} · ${clockText(seconds)}`;

/** A second pot or batch carries its number. */
export const numbered = (label: string, number: number) =>
  number > 1 ? t('timers.numbered', { number, label }) : label;

export const customLabel = ({ label, durationSec }: CustomTimer) =>
  label || t('timers.defaultLabel', { duration: clockText(durationSec) });

/** A default label follows the time, so that a "5:00 timer" never shows 19:52. */
export function labelFor({ label }: TimerPlan, durationSec: number) {
  const isDefault =
    label === t('timers.defaultLabel', { duration: /[\d:]+/.exec(label)?.[0] ?? '' });
  return isDefault ? customLabel({ label: '', durationSec }) : label;
}

/** "Large", in the words of the cook's own egg cartons, or "72 g". */
export const sizeText = (size: EggSize, measures: Measures) =>
  typeof size === 'number' ? t('boil.grams', { grams: size }) : t(`boil.sizes.${measures}.${size}`);

/** "Large, from the fridge" */
export const choiceText = ({ size, start }: EggChoice, measures: Measures) =>
  t(`boil.conditions.${start}`, { size: sizeText(size, measures) });

/** How a timer ended, from how it was just before. */
export const endedText = (timer: Timer) => t(isRinging(timer) ? 'timers.stopped' : 'timers.closed');

export const earnedText = (eggsBoiled: number) =>
  t('progress.earned', { eggs: eggsBoiled * EGGS_FOR.eggBoiled });

/** "step 3", or "step 3, round 2" */
export const stopText = ({ step, round, rounds }: RouteStop) =>
  t(rounds > 1 ? 'timers.stepInRound' : 'timers.step', { step, round });

/** "Shakshuka, step 3". Null for a custom timer. */
export function originText(state: SavedState, { recipeId, stop }: TimerPlan): string | null {
  const title = findRecipeEntry(recipeId)?.title;
  const own = stop && onRoute(dishRoute(state, recipeId).route, stop);
  return title && own ? `${title}, ${stopText(own)}` : (title ?? null);
}

export const nextText = ({ action, round, rounds }: RouteStop) =>
  t(rounds > 1 ? 'timers.nextInRound' : 'timers.next', { action, round });

/** What a ringing timer says, in the app and on its alert. */
export function alarmText(state: SavedState, timer: Timer): { title: string; body: string } {
  const { egg, label } = timer;
  const next = nextStopOf(state, timer);
  const name = egg && findDoneness(egg.level)?.name;
  if (name) {
    const { pot } = egg;
    const takeOut = pot > 1 ? t('timers.takeOutOf', { name, pot }) : t('timers.takeOut', { name });
    return label === numbered(t('timers.eggLabel', { name }), pot)
      ? { title: takeOut, body: next ? nextText(next) : t('timers.intoIceBath') }
      : { title: label, body: next ? `${takeOut}. ${nextText(next)}` : takeOut };
  }
  const dish = timer.stop && findRecipeEntry(timer.recipeId)?.title;
  return {
    title: dish ? `${label} · ${dish}` : label,
    body: next ? nextText(next) : t('timers.timeIsUp'),
  };
}
