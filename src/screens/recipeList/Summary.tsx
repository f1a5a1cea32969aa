import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/common/Text';
import { t } from '@/i18n';
import { spacing } from '@/theme';

interface Props {
  recipes: number;
  filters: number;
  notes: string[];
}

/** The counts always take a line, so a filter moves neither the chips nor the first row. */
export function Summary({ recipes, filters, notes }: Props) {
  const counts = [
    t('recipes.found', { count: recipes }),
    filters > 0 && t('recipes.filtersOn', { count: filters }),
  ];
  return (
    <View aria-live="polite" collapsable={false} style={styles.summary}>
      <Text variant="caption">{counts.filter(Boolean).join(' · ')}</Text>
      {notes.length > 0 && (
        <Text variant="caption" color="text">
          {notes.join(' ')}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ summary: { gap: spacing.xs } });
