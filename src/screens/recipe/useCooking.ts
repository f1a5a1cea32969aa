import { dishRoute } from '@/application/dishRoute';
import { useSaved } from '@/application/kitchen';

export type Cooking = ReturnType<typeof useCooking>;

/** A dish's route and the cook's place on it, which all of its page is drawn from. */
export function useCooking(recipeId: string) {
  const dishes = useSaved((state) => state.dishes);
  return { recipeId, ...dishRoute({ dishes }, recipeId), hasRung: !!dishes[recipeId]?.place?.rang };
}
