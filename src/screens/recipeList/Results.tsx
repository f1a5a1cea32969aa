import { useEffect, useRef, useState } from 'react';
import { FlatList, type ViewToken } from 'react-native';
import { useSaved } from '@/application/kitchen';
import { Button } from '@/components/common/Button';
import { EmptyState } from '@/components/common/EmptyState';
import { usePageProps } from '@/components/layout/Page';
import { RecipeRow } from '@/components/recipes/RecipeRow';
import { findRecipeEntry, recipeIndex } from '@/content/recipeIndex';
import { searchRecipes } from '@/content/search';
import type { RecipeEntry } from '@/domain/recipe';
import { filterRecipes, NO_FILTERS, type RecipeFilters } from '@/domain/search/filters';
import { t } from '@/i18n';
import { layout } from '@/theme';

const FIRST_SCREENFUL = 8;

/** The search, and with it every recipe, is loaded only once something is typed. */
const entriesFor = (query: string) =>
  query.trim() ? searchRecipes(query).flatMap((id) => findRecipeEntry(id) ?? []) : recipeIndex;

interface Props extends RecipeFilters {
  onChange: (filters: RecipeFilters) => void;
}

export function Results({ onChange, ...filters }: Props) {
  const known = useSaved(({ progress }) => progress.recipes);
  const { contentContainerStyle, ...page } = usePageProps();
  const [viewable, setViewable] = useState<ViewToken<RecipeEntry>[]>([]);
  const list = useRef<FlatList>(null);
  const search = JSON.stringify(filters);
  useEffect(() => list.current?.scrollToOffset({ offset: 0, animated: false }), [search]);

  return (
    <FlatList
      {...page}
      ref={list}
      contentContainerStyle={[contentContainerStyle, layout.stack]}
      data={filterRecipes(entriesFor(filters.query), filters, (id) => !!known[id]?.read)}
      renderItem={({ item }) => (
        <RecipeRow recipe={item} inView={viewable.some(({ key }) => key === item.id)} />
      )}
      initialNumToRender={FIRST_SCREENFUL}
      maxToRenderPerBatch={4}
      onViewableItemsChanged={({ viewableItems }) => setViewable(viewableItems)}
      ListEmptyComponent={
        <EmptyState
          icon="search"
          title={t('recipes.emptyTitle')}
          message={t('recipes.emptyMessage')}
        >
          <Button
            variant="outlined"
            title={t('recipes.clear')}
            onPress={() => onChange(NO_FILTERS)}
          />
        </EmptyState>
      }
    />
  );
}
