import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { servingsOf } from '@/application/dishRoute';
import { kitchen, useSaved } from '@/application/kitchen';
import { Screen } from '@/components/layout/Screen';
import { ServingsStepper } from '@/components/recipes/ServingsStepper';
import type { Recipe } from '@/domain/recipe';
import type { ScreenProps } from '@/navigation/routes';
import { size } from '@/theme';
import { withRecipe } from '../errors/withRecipe';
import { Ingredients } from './Ingredients';
import { OtherDishes } from './OtherDishes';
import { RecipeDock } from './RecipeDock';
import { RecipePage } from './RecipePage';
import { scaleByRound } from './scaleByRound';
import { SidePane } from './SidePane';
import { useCooking } from './useCooking';
import { useStepScroll } from './useStepScroll';

function RecipeDetail({ recipe, ...screen }: ScreenProps<'Recipe'> & { recipe: Recipe }) {
  const { id } = recipe;
  const { scroll, isOnStep } = useStepScroll(recipe, screen);
  const cooking = useCooking(id);
  const isWide = useWindowDimensions().width >= size.twoPanes;
  const servings = useSaved((state) => servingsOf(state, recipe));
  const measures = useSaved(({ settings }) => settings.measures);
  const boil = useSaved((state) => state.boil);
  const { scaled, stepsIn } = scaleByRound(recipe, { servings, measures, boil });

  useEffect(() => kitchen.rewards.countOpening(id), [id]);
  useFocusEffect(useCallback(() => kitchen.dishes.revisit(id), [id]));

  const ingredients = (
    <Ingredients recipe={recipe} scaled={scaled} servings={servings} scroll={scroll} />
  );

  return (
    <Screen
      staysAwake
      title={recipe.title}
      action={
        <ServingsStepper
          inBar
          servings={servings}
          onChange={(count) => {
            scroll.remember();
            kitchen.dishes.setServings(id, count);
          }}
        />
      }
      bar={<OtherDishes exceptId={id} />}
      dock={
        <RecipeDock cooking={cooking} steps={scaled.steps} showsTimers={!isWide} scroll={scroll} />
      }
    >
      <View style={styles.panes}>
        {isWide && <SidePane>{ingredients}</SidePane>}
        <RecipePage
          recipe={recipe}
          scaled={scaled}
          scroll={scroll}
          needsSteps={isOnStep || isWide}
          cooking={cooking}
          stepsIn={stepsIn}
        >
          {!isWide && ingredients}
        </RecipePage>
      </View>
    </Screen>
  );
}

export const RecipeScreen = withRecipe<ScreenProps<'Recipe'>>(RecipeDetail);

const styles = StyleSheet.create({
  panes: {
    flex: 1,
    flexDirection: 'row',
    width: '100%',
    maxWidth: size.sidePane + size.column,
    alignSelf: 'center',
  },
});
