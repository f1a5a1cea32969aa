import type { Recipe } from '@/domain/recipe';
import { splitSeconds } from '@/domain/timers/clockText';
import { t } from '@/i18n';

/** "1 h 20 min · Easy" */
export function recipeFacts({ totalMinutes, difficulty }: Recipe) {
  const { hours, minutes } = splitSeconds(totalMinutes * 60);
  const time = [
    hours && t('recipes.hours', { hours }),
    minutes && t('recipes.minutes', { minutes }),
  ];
  return `${time.filter(Boolean).join(' ')} · ${t(`recipes.difficulty.level${difficulty}`)}`;
}
