import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useState } from 'react';
import { kitchen } from '@/application/kitchen';
import { IconButton } from '@/components/common/IconButton';
import { Screen } from '@/components/layout/Screen';
import type { Recipe } from '@/domain/recipe';
import { t } from '@/i18n';
import type { ScreenProps } from '@/navigation/routes';
import { withRecipe } from '../errors/withRecipe';
import { createPlace } from './place';
import { RecipeBody } from './RecipeBody';
import { RecipeDock } from './RecipeDock';
import { shoppingList } from './shoppingList';
import { Toolbar } from './Toolbar';

function RecipeDetail({ recipe, route, navigation }: ScreenProps<'Recipe'> & { recipe: Recipe }) {
  const [place] = useState(createPlace);
  const { step } = route.params;

  useEffect(() => kitchen.rewards.countOpening(recipe.id), [recipe.id]);
  useFocusEffect(useCallback(() => kitchen.dishes.revisit(recipe.id), [recipe.id]));

  useEffect(() => {
    if (!step) return;
    place.show(`step-${step}`);
    // A phone has mounted a new screen's layout only by the next frame.
    const frame = requestAnimationFrame(() => {
      place.show(`step-${step}`);
      navigation.setParams({ step: undefined });
    });
    return () => cancelAnimationFrame(frame);
  }, [navigation, place, step]);

  return (
    <Screen
      staysAwake
      title={recipe.title}
      action={
        <IconButton
          ringed
          icon="share-outline"
          label={t('recipe.share')}
          onPress={() => kitchen.share(shoppingList(kitchen.saved.getState(), recipe))}
        />
      }
      dock={<RecipeDock recipe={recipe} />}
    >
      <Toolbar recipe={recipe} beforeChange={place.remember} />
      <RecipeBody recipe={recipe} place={place} atOnce={!!step} />
    </Screen>
  );
}

export const RecipeScreen = withRecipe<ScreenProps<'Recipe'>>(RecipeDetail);
