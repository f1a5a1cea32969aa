import { StyleSheet, View } from 'react-native';
import { kitchen } from '@/application/kitchen';
import { useIsCramped } from '@/components/layout/useIsCramped';
import { ServingsStepper } from '@/components/recipes/ServingsStepper';
import { fontScaled, layout, spacing, useSurfaces } from '@/theme';
import { ViewModeSwitch } from './ViewModeSwitch';

interface Props {
  recipeId: string;
  servings: number;
  beforeChange: () => void;
}

/** Stays above the page while it scrolls. With little room, only the stepper does. */
export function Toolbar({ recipeId, servings, beforeChange }: Props) {
  const surfaces = useSurfaces();
  return (
    <View style={[layout.wrap, surfaces.bar, styles.toolbar]}>
      <ServingsStepper
        servings={servings}
        onChange={(count) => {
          beforeChange();
          kitchen.dishes.setServings(recipeId, count);
        }}
        style={styles.stepper}
      />
      {!useIsCramped() && <ViewModeSwitch beforeChange={beforeChange} style={styles.modes} />}
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  stepper: { flexGrow: 1, flexShrink: 1, flexBasis: fontScaled(150) },
  modes: { flexGrow: 1, flexShrink: 1, flexBasis: fontScaled(154) },
});
