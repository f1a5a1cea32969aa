import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { servingsOf } from '@/application/dishes';
import { kitchen, useSaved } from '@/application/kitchen';
import { useIsCramped } from '@/components/layout/useIsCramped';
import { ServingsStepper } from '@/components/recipes/ServingsStepper';
import type { Recipe } from '@/domain/recipe';
import { colors, layout, spacing, withText } from '@/theme';
import { ViewModeSwitch } from './ViewModeSwitch';

interface Props {
  recipe: Recipe;
  beforeChange: () => void;
}

const Servings = ({ recipe, beforeChange }: Props) => (
  <ServingsStepper
    servings={useSaved((state) => servingsOf(state, recipe))}
    onChange={(servings) => {
      beforeChange();
      kitchen.dishes.setServings(recipe.id, servings);
    }}
    style={styles.stepper}
  />
);

/** Stays above the page while it scrolls. With little room, only the stepper does. */
export const Toolbar = memo(function Toolbar(props: Props) {
  return (
    <View style={[layout.wrap, styles.toolbar]}>
      <Servings {...props} />
      {!useIsCramped() && <ViewModeSwitch beforeChange={props.beforeChange} style={styles.modes} />}
    </View>
  );
});

const styles = StyleSheet.create({
  toolbar: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    backgroundColor: colors.bar,
  },
  stepper: { flexGrow: 1, flexShrink: 1, flexBasis: withText(150) },
  modes: { flexGrow: 1, flexShrink: 1, flexBasis: withText(154) },
});
