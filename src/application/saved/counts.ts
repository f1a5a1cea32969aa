import { badges } from '@/content/badges';
import { unlockBadges } from '@/domain/progress/badges';
import { readCount, type Progress } from '@/domain/progress/progress';
import { EGGS_FOR } from '@/domain/progress/rewards';

/** The eggs that the rest of the progress accounts for. Boiling a level again leaves no trace. */
const provenEggs = (progress: Progress) =>
  readCount(progress) * EGGS_FOR.recipeRead +
  progress.cookCount * EGGS_FOR.dishLogged +
  progress.boiledLevels.length * EGGS_FOR.eggBoiled;

/** Raises the eggs to what is known to have been earned, and unlocks the badges that are due. */
export function rebuildCounts(progress: Progress, at: string): Progress {
  const eggs = Math.max(progress.eggs, provenEggs(progress));
  return unlockBadges({ ...progress, eggs }, badges, at);
}
