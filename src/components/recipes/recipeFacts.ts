import type { RecipeEntry } from '@/domain/recipe';
import { t } from '@/i18n';
import { durationText } from './durationText';

/** "1 h 20 min · Easy", or with the servings "1 h 20 min for 4 · Easy" */
export function recipeFacts(
  { totalMinutes, difficulty }: Pick<RecipeEntry, 'totalMinutes' | 'difficulty'>,
  servings?: number,
) {
  const time = durationText(totalMinutes);
  const level = t(`recipes.difficulty.level${difficulty}`);
  return `${servings ? t('recipes.timeFor', { time, servings }) : time} · ${level}`;
}
