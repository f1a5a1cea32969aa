import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { servingsOf } from '@/application/dishes';
import { kitchen, useSaved } from '@/application/kitchen';
import { ScrollRow } from '@/components/common/ScrollRow';
import { Page } from '@/components/layout/Page';
import { Screen } from '@/components/layout/Screen';
import { DishChips, useCookingDishes } from '@/components/recipes/DishChips';
import { ServingsStepper } from '@/components/recipes/ServingsStepper';
import { scaleRecipe } from '@/content/scaleRecipe';
import type { StepLink } from '@/domain/dish';
import type { Recipe } from '@/domain/recipe';
import type { ScreenProps } from '@/navigation/routes';
import { layout, size, spacing, useSurfaces } from '@/theme';
import { withRecipe } from '../errors/withRecipe';
import { Ingredients } from './Ingredients';
import { RecipeDock } from './RecipeDock';
import { RecipePage } from './RecipePage';
import { createScrollTracker } from './scrollTracker';
import { SoonestTimers } from './SoonestTimers';

function OtherDishes({ exceptId }: { exceptId: string }) {
  const surfaces = useSurfaces();
  const dishes = useCookingDishes(exceptId);
  if (dishes.length === 0) return null;
  return (
    <View style={surfaces.bar}>
      <ScrollRow>
        <DishChips dishes={dishes} />
      </ScrollRow>
    </View>
  );
}

function RecipeDetail({ recipe, route, navigation }: ScreenProps<'Recipe'> & { recipe: Recipe }) {
  const { id } = recipe;
  const [scroll] = useState(createScrollTracker);
  const isWide = useWindowDimensions().width >= size.twoPanes;
  const servings = useSaved((state) => servingsOf(state, recipe));
  const measures = useSaved(({ settings }) => settings.measures);
  const boil = useSaved((state) => state.boil);
  const scaled = scaleRecipe(recipe, { servings, measures, boil });

  // A new object at each request, so that asking for the same step again scrolls again.
  const [landing, setLanding] = useState(() => ({
    order: route.params.step ?? kitchen.saved.getState().dishes[id]?.step,
  }));
  const [linked, setLinked] = useState(route.params.step);
  if (linked !== route.params.step) {
    setLinked(route.params.step);
    if (route.params.step) setLanding({ order: route.params.step });
  }

  useEffect(() => kitchen.rewards.countOpening(id), [id]);
  useFocusEffect(useCallback(() => kitchen.dishes.revisit(id), [id]));
  // The address then names no step, so a reload lands on the current one.
  useEffect(() => {
    if (linked) navigation.setParams({ step: undefined });
  }, [linked, navigation]);

  function goTo(link: StepLink | null) {
    if (!link) return;
    kitchen.dishes.goToStep(id, link);
    setLanding({ order: link.order });
  }

  const ingredients = (
    <Ingredients recipe={recipe} scaled={scaled} servings={servings} scroll={scroll} />
  );

  return (
    <Screen
      staysAwake
      showsDish={id}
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
      dock={<RecipeDock recipeId={id} steps={scaled.steps} showsTimers={!isWide} onGoTo={goTo} />}
    >
      <OtherDishes exceptId={id} />
      <View style={styles.panes}>
        {isWide && (
          <View style={styles.side}>
            <SoonestTimers most={4} style={styles.sideTimers} />
            <Page>{ingredients}</Page>
          </View>
        )}
        <View style={layout.fill}>
          <RecipePage
            recipe={recipe}
            scaled={scaled}
            scroll={scroll}
            landing={landing}
            onGoTo={goTo}
          >
            {!isWide && ingredients}
          </RecipePage>
        </View>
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
  side: { width: size.sidePane },
  sideTimers: { flexWrap: 'wrap', paddingHorizontal: spacing.lg, paddingTop: spacing.md },
});
