import { findDoneness } from '@/content/doneness';
import { findRecipeEntry } from '@/content/recipeIndex';
import type { StepLink } from '@/domain/dish';
import { clockText } from '@/domain/timers/clockText';
import { nextStepOf, type CustomTimer, type TimerPlan } from '@/domain/timers/timer';
import { t } from '@/i18n';

/** "Jammy 7:30" */
export const eggText = ({ name, seconds }: { name: string; seconds: number }) =>
  `${name} ${clockText(seconds)}`;

/** A second pot or batch carries its number. */
export const numbered = (label: string, number: number) =>
  number > 1 ? t('timers.numbered', { number, label }) : label;

export const customLabel = ({ label, durationSec }: CustomTimer) =>
  label || t('timers.defaultLabel', { duration: clockText(durationSec) });

/** "Shakshuka, step 3". Null for a custom timer. */
export function originText({ recipeId, step }: TimerPlan): string | null {
  const title = findRecipeEntry(recipeId)?.title;
  if (!title) return null;
  return step ? t('timers.atStep', { title, order: step.order }) : title;
}

export const nextText = ({ action, round }: StepLink) =>
  round ? t('timers.nextRound', { action, round }) : t('timers.next', { action });

/** What a ringing timer says, in the app and on its alert. */
export function alarmText(timer: TimerPlan): { title: string; body: string } {
  const { egg, label } = timer;
  const name = egg && findDoneness(egg.level)?.name;
  if (name) {
    const { pot } = egg;
    const takeOut = pot > 1 ? t('timers.takeOutOf', { name, pot }) : t('timers.takeOut', { name });
    return label === numbered(t('timers.eggLabel', { name }), pot)
      ? { title: takeOut, body: t('timers.intoIceBath') }
      : { title: label, body: takeOut };
  }
  const dish = timer.step && findRecipeEntry(timer.recipeId)?.title;
  const next = nextStepOf(timer);
  return {
    title: dish ? `${label} · ${dish}` : label,
    body: next ? nextText(next) : t('timers.timeIsUp'),
  };
}
