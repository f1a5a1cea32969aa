import { unlockBadges, type Badge } from './badges';
import { changeRecipe, type Progress } from './progress';

export type Activity =
  | { type: 'recipeRead'; recipeId: string }
  | { type: 'dishLogged'; recipeId: string }
  | { type: 'eggBoiled'; level: number };

export const EGGS_FOR: Record<Activity['type'], number> = {
  recipeRead: 5,
  dishLogged: 10,
  eggBoiled: 2,
};

function record(progress: Progress, activity: Activity, at: string): Progress {
  switch (activity.type) {
    case 'recipeRead':
      return changeRecipe(progress, activity.recipeId, at, () => ({ read: true, firstReadAt: at }));
    case 'dishLogged':
      return { ...progress, cookCount: progress.cookCount + 1 };
    case 'eggBoiled':
      return {
        ...progress,
        boiledLevels: [...new Set([...progress.boiledLevels, activity.level])],
      };
  }
}

export function reward(progress: Progress, activity: Activity, badges: Badge[], at: string) {
  if (activity.type === 'recipeRead' && progress.recipes[activity.recipeId]?.read) return progress;
  const eggs = progress.eggs + EGGS_FOR[activity.type];
  return unlockBadges({ ...record(progress, activity, at), eggs }, badges, at);
}
