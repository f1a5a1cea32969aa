import { splitSeconds } from '@/domain/timers/clockText';
import { t } from '@/i18n';

/** "1 h 20 min" */
export function durationText(totalMinutes: number) {
  const { hours, minutes } = splitSeconds(totalMinutes * 60);
  const parts = [
    hours && t('recipes.hours', { hours }),
    minutes && t('recipes.minutes', { minutes }),
  ];
  return parts.filter(Boolean).join(' ');
}
