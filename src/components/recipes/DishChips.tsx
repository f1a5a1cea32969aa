import { useSaved } from '@/application/kitchen';
import { recipeTitle } from '@/content/recipeIndex';
import { t } from '@/i18n';
import { openRecipe } from '@/navigation/actions';
import { Chip } from '../common/Chip';

/** The dishes that are being cooked, in the order in which they were begun. */
export const useCookingDishes = (exceptId?: string) =>
  Object.entries(useSaved((state) => state.dishes)).flatMap(([id, { step }]) =>
    step && id !== exceptId ? [{ id, step }] : [],
  );

export const DishChips = ({ dishes }: { dishes: ReturnType<typeof useCookingDishes> }) =>
  dishes.map(({ id, step }) => (
    <Chip
      key={id}
      title={t('recipe.atStep', { title: recipeTitle(id), step })}
      onPress={() => openRecipe(id)}
    />
  ));
