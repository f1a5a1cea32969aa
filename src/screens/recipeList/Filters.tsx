import type { Dispatch, SetStateAction } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { inputStyles } from '@/components/common/Field';
import { Icon } from '@/components/common/Icon';
import type { RecipeFilters } from '@/domain/search';
import { t } from '@/i18n';
import { colors, size, spacing } from '@/theme';
import { FilterChips } from './FilterChips';

interface Props {
  filters: RecipeFilters;
  onChange: Dispatch<SetStateAction<RecipeFilters>>;
}

export const Filters = ({ filters: { query, ...chosen }, onChange }: Props) => (
  <View style={styles.filters}>
    <View style={styles.search}>
      <TextInput
        aria-label={t('recipes.search')}
        placeholder={t('recipes.searchHint')}
        placeholderTextColor={colors.secondary}
        inputMode="search"
        autoCorrect={false}
        autoCapitalize="none"
        clearButtonMode="while-editing"
        value={query}
        onChangeText={(text) => onChange((filters) => ({ ...filters, query: text }))}
        style={[inputStyles.box, styles.input]}
      />
      <View style={styles.icon}>
        <Icon name="search" />
      </View>
    </View>
    <FilterChips {...chosen} onChange={onChange} />
  </View>
);

const styles = StyleSheet.create({
  filters: { paddingBottom: spacing.xs, gap: spacing.xs, backgroundColor: colors.bar },
  search: { marginHorizontal: spacing.lg, justifyContent: 'center' },
  input: { paddingLeft: size.target },
  icon: { position: 'absolute', left: spacing.ms, pointerEvents: 'none' },
});
