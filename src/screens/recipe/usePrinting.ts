import type { Recipe } from '@/domain/recipe';

/** Only a browser prints. */
export function usePrinting(_recipe: Recipe) {}
