import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useState } from 'react';
import { servingsOf } from '@/application/dishes';
import { kitchen, useSaved } from '@/application/kitchen';
import { IconButton } from '@/components/common/IconButton';
import { Screen } from '@/components/layout/Screen';
import { scaleRecipe } from '@/content/scaleRecipe';
import type { Recipe } from '@/domain/recipe';
import { t } from '@/i18n';
import type { ScreenProps } from '@/navigation/routes';
import { withRecipe } from '../errors/withRecipe';
import { createScrollTracker } from './scrollTracker';
import { RecipeBody } from './RecipeBody';
import { RecipeDock } from './RecipeDock';
import { shoppingList } from './shoppingList';
import { Toolbar } from './Toolbar';

function RecipeDetail({ recipe, route, navigation }: ScreenProps<'Recipe'> & { recipe: Recipe }) {
  const [scroll] = useState(createScrollTracker);
  const { step } = route.params;
  const servings = useSaved((state) => servingsOf(state, recipe));
  const measures = useSaved(({ settings }) => settings.measures);
  const boil = useSaved((state) => state.boil);
  const scaled = scaleRecipe(recipe, { servings, measures, boil });

  useEffect(() => kitchen.rewards.countOpening(recipe.id), [recipe.id]);
  useFocusEffect(useCallback(() => kitchen.dishes.revisit(recipe.id), [recipe.id]));

  useEffect(() => {
    if (!step) return;
    scroll.scrollTo(`step-${step}`);
    // A phone has mounted a new screen's layout only by the next frame.
    const frame = requestAnimationFrame(() => {
      scroll.scrollTo(`step-${step}`);
      navigation.setParams({ step: undefined });
    });
    return () => cancelAnimationFrame(frame);
  }, [navigation, scroll, step]);

  return (
    <Screen
      staysAwake
      title={recipe.title}
      action={
        <IconButton
          ringed
          icon="share-outline"
          label={t('recipe.share')}
          onPress={() => kitchen.share(shoppingList(recipe.title, servings, scaled.ingredients))}
        />
      }
      dock={<RecipeDock recipe={recipe} />}
    >
      <Toolbar recipeId={recipe.id} servings={servings} beforeChange={scroll.remember} />
      <RecipeBody recipe={recipe} scroll={scroll} scaled={scaled} />
    </Screen>
  );
}

export const RecipeScreen = withRecipe<ScreenProps<'Recipe'>>(RecipeDetail);
