import type { RecipeEntry } from '@/domain/recipe';
import { t } from '@/i18n';
import { durationText } from './durationText';

/** "1 h 20 min · Easy" */
export const recipeFacts = ({
  totalMinutes,
  difficulty,
}: Pick<RecipeEntry, 'totalMinutes' | 'difficulty'>) =>
  `${durationText(totalMinutes)} · ${t(`recipes.difficulty.level${difficulty}`)}`;
