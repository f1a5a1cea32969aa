import { AccessibilityInfo, Platform, StyleSheet, useWindowDimensions, View } from 'react-native';
import { MAX_SERVINGS, MIN_SERVINGS } from '@/domain/recipe';
import { t } from '@/i18n';
import { layout, radius, size, spacing, useSurfaces } from '@/theme';
import { Stepper } from '../common/Stepper';
import { Text } from '../common/Text';

interface Props {
  servings: number;
  onChange: (servings: number) => void;
  /** Keeps its text at one size, as the rest of the top bar does. */
  inBar?: boolean;
  /** Tells the buttons of several steppers apart. */
  dish?: string;
}

export function ServingsStepper({ servings, onChange, inBar, dish = '' }: Props) {
  const surfaces = useSurfaces();
  const isNarrow = useWindowDimensions().width < size.fullHeader && inBar;
  function change(count: number) {
    onChange(count);
    // iOS has no live regions.
    if (Platform.OS === 'ios')
      AccessibilityInfo.announceForAccessibility(t('recipe.servings', { count }));
  }

  return (
    <View style={[surfaces.card, styles.stepper, inBar && styles.inBar, isNarrow && styles.narrow]}>
      <Stepper
        labels={[`${t('recipe.fewer')} ${dish}`.trim(), `${t('recipe.more')} ${dish}`.trim()]}
        canStep={(by) => servings + by >= MIN_SERVINGS && servings + by <= MAX_SERVINGS}
        onStep={(by) => change(servings + by)}
      >
        {/* A phone's Text cannot be a live region, and a view that is flattened away is none either. */}
        <View aria-live="polite" collapsable={false} style={styles.count}>
          <Text
            variant={isNarrow ? 'tab' : inBar ? 'barLabel' : 'label'}
            style={layout.centredText}
          >
            {t('recipe.servings', { count: servings })}
          </Text>
        </View>
      </Stepper>
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radius.control,
  },
  inBar: { width: 154, marginRight: -spacing.ms },
  // The count goes above its word, which leaves the title room for its longest one.
  narrow: { width: 128 },
  // The words may reach over the buttons' empty margins.
  count: { flex: 1, marginHorizontal: -spacing.sm, pointerEvents: 'none' },
});
