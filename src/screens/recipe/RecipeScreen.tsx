import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { app } from '@/application/app';
import { Screen } from '@/components/layout/Screen';
import { ServingsStepper } from '@/components/recipes/ServingsStepper';
import { findRecipe } from '@/content/cookbook';
import type { Recipe } from '@/domain/recipe';
import type { ScreenProps } from '@/navigation/routes';
import { size } from '@/theme';
import { NotFoundScreen } from '../errors/NotFoundScreen';
import { Ingredients } from './Ingredients';
import { OtherDishes } from './OtherDishes';
import { RecipeDock } from './RecipeDock';
import { RecipePage } from './RecipePage';
import { SidePane } from './SidePane';
import { useDish } from './useDish';
import { usePrinting } from './usePrinting';
import { useStepScroll } from './useStepScroll';

function RecipeDetail({ recipe, ...screen }: ScreenProps<'Recipe'> & { recipe: Recipe }) {
  const { id } = recipe;
  const { scroll, isOnStep } = useStepScroll(recipe, screen);
  const dish = useDish(recipe);
  const isWide = useWindowDimensions().width >= size.twoPanes;

  useEffect(() => app.rewards.countOpening(id), [id]);
  useFocusEffect(useCallback(() => app.dishes.revisit(id), [id]));
  usePrinting(recipe);

  const ingredients = <Ingredients dish={dish} scroll={scroll} />;

  return (
    <Screen
      staysAwake
      title={recipe.title}
      action={
        <ServingsStepper
          inBar
          servings={dish.servings}
          onChange={(count) => {
            scroll.remember();
            app.dishes.setServings(id, count);
          }}
        />
      }
      bar={<OtherDishes exceptId={id} />}
      dock={<RecipeDock dish={dish} showsTimers={!isWide} scroll={scroll} />}
    >
      <View style={styles.panes}>
        {isWide && <SidePane>{ingredients}</SidePane>}
        <RecipePage dish={dish} scroll={scroll} needsSteps={isOnStep || isWide}>
          {!isWide && ingredients}
        </RecipePage>
      </View>
    </Screen>
  );
}

export function RecipeScreen(props: ScreenProps<'Recipe'>) {
  const recipe = findRecipe(props.route.params.id);
  return recipe ? <RecipeDetail key={recipe.id} {...props} recipe={recipe} /> : <NotFoundScreen />;
}

const styles = StyleSheet.create({
  panes: {
    flex: 1,
    flexDirection: 'row',
    width: '100%',
    maxWidth: size.sidePane + size.column,
    alignSelf: 'center',
  },
});
