import { findRecipe } from '@/content/cookbook';
import { findDoneness } from '@/content/doneness';
import { clockText } from '@/domain/timers/clockText';
import type { TimerPlan } from '@/domain/timers/timer';
import { t } from '@/i18n';

/** "Jammy 7:30" */
export const eggText = ({ name, seconds }: { name: string; seconds: number }) =>
  `${name} ${clockText(seconds)}`;

/** "Shakshuka, step 3". Null for a custom timer. */
export function originText({ recipeId, step }: TimerPlan): string | null {
  const title = findRecipe(recipeId)?.title;
  if (!title) return null;
  return step ? t('timers.atStep', { title, order: step.order }) : title;
}

/** What a ringing timer says, in the app and on its alert. */
export function alarmText(timer: TimerPlan): { title: string; body: string } {
  const doneness = timer.egg && findDoneness(timer.egg.level);
  if (doneness) {
    return { title: t('timers.takeOut', { name: doneness.name }), body: t('timers.iceBath') };
  }
  const origin = originText(timer);
  return {
    title: timer.label,
    body: origin ? t('timers.timeIsUpFor', { origin }) : t('timers.timeIsUp'),
  };
}
