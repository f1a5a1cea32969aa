import type { Dispatch, SetStateAction } from 'react';
import { TextInput, View } from 'react-native';
import { useInputStyles } from '@/components/common/TextField';
import { Icon } from '@/components/common/Icon';
import { MAX_QUERY_LENGTH, type RecipeFilters } from '@/domain/search/filters';
import { t } from '@/i18n';
import { layout, makeStyles, size, spacing, useColors } from '@/theme';
import { FilterChips } from './FilterChips';

interface Props {
  filters: RecipeFilters;
  onChange: Dispatch<SetStateAction<RecipeFilters>>;
}

export function Filters({ filters: { query, ...chosen }, onChange }: Props) {
  const colors = useColors();
  const styles = useStyles();
  return (
    <View style={styles.bar}>
      <View style={[layout.column, styles.filters]}>
        <View style={styles.search}>
          <TextInput
            aria-label={t('recipes.search')}
            placeholder={t('recipes.searchHint')}
            placeholderTextColor={colors.textSecondary}
            inputMode="search"
            autoCorrect={false}
            autoCapitalize="none"
            clearButtonMode="while-editing"
            maxLength={MAX_QUERY_LENGTH}
            value={query}
            onChangeText={(text) => onChange((filters) => ({ ...filters, query: text }))}
            style={[useInputStyles().input, styles.input]}
          />
          <View style={styles.icon}>
            <Icon name="search" />
          </View>
        </View>
        <FilterChips {...chosen} onChange={onChange} />
      </View>
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  bar: { backgroundColor: colors.bar },
  // The page clips what lies above it, so the focus ring needs room there.
  filters: { paddingTop: spacing.sm, paddingBottom: spacing.xs, gap: spacing.xs },
  search: { marginHorizontal: spacing.lg, justifyContent: 'center' },
  input: { paddingLeft: size.target },
  icon: { position: 'absolute', left: spacing.ms, pointerEvents: 'none' },
}));
