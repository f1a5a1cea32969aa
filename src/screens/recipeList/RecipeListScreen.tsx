import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { useState } from 'react';
import { FlatList, type ListRenderItem } from 'react-native';
import { useSaved } from '@/application/kitchen';
import { Blank } from '@/components/common/Blank';
import { Button } from '@/components/common/Button';
import { usePageProps } from '@/components/layout/Page';
import { Screen } from '@/components/layout/Screen';
import { RecipeRow } from '@/components/recipes/RecipeRow';
import { recipes } from '@/content/cookbook';
import { CATEGORIES, type Recipe } from '@/domain/recipe';
import { findRecipes, NO_FILTERS, type RecipeFilters } from '@/domain/search';
import { t } from '@/i18n';
import type { TabRoutes } from '@/navigation/routes';
import { TAB_ICONS } from '@/navigation/tabs';
import { layout } from '@/theme';
import { Filters } from './Filters';

const ROWS_ON_SCREEN = 7;

const renderRecipe: ListRenderItem<Recipe> = ({ item }) => <RecipeRow recipe={item} />;

function Results({ filters, onClear }: { filters: RecipeFilters; onClear: () => void }) {
  const known = useSaved(({ progress }) => (filters.unreadOnly ? progress.recipes : null));
  const { contentContainerStyle, ...page } = usePageProps();
  return (
    <FlatList
      {...page}
      contentContainerStyle={[contentContainerStyle, layout.stack, layout.flush]}
      data={findRecipes(recipes, filters, (id) => !!known?.[id]?.read)}
      renderItem={renderRecipe}
      initialNumToRender={ROWS_ON_SCREEN}
      ListEmptyComponent={
        <Blank icon="search" title={t('recipes.emptyTitle')} message={t('recipes.emptyMessage')}>
          <Button look="outlined" title={t('recipes.clear')} onPress={onClear} />
        </Blank>
      }
    />
  );
}

export function RecipeListScreen({
  route: { params },
}: BottomTabScreenProps<TabRoutes, 'Recipes'>) {
  const linked = {
    ...NO_FILTERS,
    category: CATEGORIES.find((each) => each === params?.category) ?? null,
  };
  const [filters, setFilters] = useState(linked);
  const [followed, setFollowed] = useState(params);
  if (params && params !== followed) {
    setFollowed(params);
    setFilters(linked);
  }

  return (
    <Screen title={t('tabs.Recipes')} tabIcon={TAB_ICONS.Recipes.chosen}>
      <Filters filters={filters} onChange={setFilters} />
      <Results filters={filters} onClear={() => setFilters(NO_FILTERS)} />
    </Screen>
  );
}
