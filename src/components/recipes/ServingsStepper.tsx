import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { MAX_SERVINGS, MIN_SERVINGS } from '@/domain/recipe';
import { t } from '@/i18n';
import { layout, radius, spacing } from '@/theme';
import { IconButton } from '../common/IconButton';
import { Text } from '../common/Text';

interface Props {
  servings: number;
  onChange: (servings: number) => void;
  style?: StyleProp<ViewStyle>;
}

export const ServingsStepper = ({ servings, onChange, style }: Props) => (
  <View style={[layout.card, styles.stepper, style]}>
    <IconButton
      repeats
      icon="remove"
      label={t('recipe.fewer')}
      disabled={servings <= MIN_SERVINGS}
      onPress={() => onChange(servings - 1)}
    />
    <Text variant="label" aria-live="polite" style={styles.count}>
      {t('recipe.servings', { count: servings })}
    </Text>
    <IconButton
      repeats
      icon="add"
      label={t('recipe.more')}
      disabled={servings >= MAX_SERVINGS}
      onPress={() => onChange(servings + 1)}
    />
  </View>
);

const styles = StyleSheet.create({
  stepper: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radius.control,
    borderWidth: 0,
  },
  // The words may reach over the buttons' empty margins.
  count: { flex: 1, textAlign: 'center', marginHorizontal: -spacing.sm, pointerEvents: 'none' },
});
