import { useNavigation } from '@react-navigation/native';
import { memo, startTransition, useDeferredValue, useEffect, useRef, useState } from 'react';
import { StyleSheet, View, type ScrollView } from 'react-native';
import { useSaved } from '@/application/kitchen';
import { Blank } from '@/components/common/Blank';
import { Button } from '@/components/common/Button';
import { Page } from '@/components/layout/Page';
import { RecipeRow } from '@/components/recipes/RecipeRow';
import { recipes } from '@/content/cookbook';
import type { Recipe } from '@/domain/recipe';
import { findRecipes, NO_FILTERS, type RecipeFilters } from '@/domain/search';
import { t } from '@/i18n';
import { layout } from '@/theme';

const FIRST_SCREENFUL = 7;

const Slot = memo(function Slot({ recipe, shown }: { recipe: Recipe; shown: boolean }) {
  return (
    <View style={!shown && styles.hidden}>
      <RecipeRow recipe={recipe} />
    </View>
  );
});

interface Props extends RecipeFilters {
  onChange: (filters: RecipeFilters) => void;
}

/** Rows beyond the first screenful wait until the tab has been opened and painted. */
function useDrawnCount() {
  const navigation = useNavigation();
  const [wasOpened, setOpened] = useState(navigation.isFocused);
  useEffect(
    () => navigation.addListener('focus', () => startTransition(() => setOpened(true))),
    [navigation],
  );
  return useDeferredValue(wasOpened, false) ? recipes.length : FIRST_SCREENFUL;
}

/** Rows stay once drawn, so that a keystroke only hides some. */
export const Results = memo(function Results({ onChange, ...filters }: Props) {
  const known = useSaved(({ progress }) => (filters.unreadOnly ? progress.recipes : null));
  const drawn = useDrawnCount();
  const page = useRef<ScrollView>(null);
  const search = JSON.stringify(filters);
  useEffect(() => page.current?.scrollTo({ y: 0, animated: false }), [search]);
  const found = findRecipes(recipes, filters, (id) => !!known?.[id]?.read);
  return (
    <Page ref={page}>
      <View style={layout.stack}>
        {[...new Set([...found, ...recipes])].slice(0, drawn).map((recipe, index) => (
          <Slot key={recipe.id} recipe={recipe} shown={index < found.length} />
        ))}
      </View>
      {found.length === 0 && (
        <Blank icon="search" title={t('recipes.emptyTitle')} message={t('recipes.emptyMessage')}>
          <Button look="outlined" title={t('recipes.clear')} onPress={() => onChange(NO_FILTERS)} />
        </Blank>
      )}
    </Page>
  );
});

const styles = StyleSheet.create({ hidden: { display: 'none' } });
