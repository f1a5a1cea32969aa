import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { servingsOf } from '@/application/dishes';
import { kitchen, useSaved } from '@/application/kitchen';
import { Segments } from '@/components/common/Segments';
import { ServingsStepper } from '@/components/recipes/ServingsStepper';
import type { Recipe } from '@/domain/recipe';
import { VIEW_MODES } from '@/domain/scaling/scaleRecipe';
import { t } from '@/i18n';
import { colors, layout, spacing, withText } from '@/theme';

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

const ViewMode = ({ beforeChange }: Props) => (
  <Segments
    label={t('recipe.viewMode')}
    values={VIEW_MODES}
    value={useSaved(({ settings }) => settings.viewMode)}
    onChange={(viewMode) => {
      beforeChange();
      kitchen.setSettings({ viewMode });
    }}
    title={(mode) => t(`recipe.viewModes.${mode}`)}
    style={styles.modes}
  />
);

/** Stays above the page while it scrolls. */
export const Toolbar = memo(function Toolbar(props: Props) {
  return (
    <View style={[layout.wrap, styles.toolbar]}>
      <Servings {...props} />
      <ViewMode {...props} />
    </View>
  );
});

const styles = StyleSheet.create({
  toolbar: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    backgroundColor: colors.bar,
  },
  stepper: { flexGrow: 1, flexShrink: 1, flexBasis: withText(162) },
  modes: { flexGrow: 1, flexShrink: 1, flexBasis: withText(170) },
});
