import { useScrollToTop } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import { FlatList, type ViewToken } from 'react-native';
import { useSaved } from '@/application/app';
import { Button } from '@/components/common/Button';
import { EmptyState } from '@/components/common/EmptyState';
import { usePageProps } from '@/components/layout/Page';
import { RecipeRow } from '@/components/recipes/RecipeRow';
import { findRecipeEntry, recipeIndex } from '@/content/recipeIndex';
import { searchRecipes } from '@/content/search';
import type { RecipeEntry } from '@/domain/recipe';
import type { Answer } from '@/domain/search/createSearch';
import {
  countFilters,
  filterRecipes,
  NO_FILTERS,
  type RecipeFilters,
} from '@/domain/search/filters';
import { t } from '@/i18n';
import { layout } from '@/theme';
import { noteText, whyText } from './answerText';
import { Summary } from './Summary';

const FIRST_SCREENFUL = 8;

const WHOLE_BOOK: Answer = {
  matches: recipeIndex.map(({ id }) => ({ id, reasons: [] })),
  notes: [],
};

/** The search, and with it every recipe, is loaded only once something is typed. */
const answerTo = (query: string) => (query.trim() ? searchRecipes(query) : WHOLE_BOOK);

interface Props extends RecipeFilters {
  onChange: (filters: RecipeFilters) => void;
}

export function Results({ onChange, ...filters }: Props) {
  const recipeProgress = useSaved(({ progress }) => progress.recipes);
  const measures = useSaved(({ settings }) => settings.measures);
  const { contentContainerStyle, ...page } = usePageProps();
  const [viewable, setViewable] = useState<ViewToken<RecipeEntry>[]>([]);
  const list = useRef<FlatList>(null);
  const search = JSON.stringify(filters);
  useEffect(() => list.current?.scrollToOffset({ offset: 0, animated: false }), [search]);
  useScrollToTop(list);

  const { matches, notes } = answerTo(filters.query);
  const found = matches.flatMap(({ id }) => findRecipeEntry(id) ?? []);
  const shown = filterRecipes(found, filters, (id) => !!recipeProgress[id]?.read);
  const whys = new Map(matches.map(({ id, reasons }) => [id, whyText(reasons, measures)]));
  const cannotTellNote = notes.find(({ about }) => about === 'cannotTell');

  return (
    <FlatList
      {...page}
      ref={list}
      contentContainerStyle={[contentContainerStyle, layout.stack]}
      data={shown}
      renderItem={({ item }) => (
        <RecipeRow
          recipe={item}
          why={whys.get(item.id)}
          inView={viewable.some(({ key }) => key === item.id)}
        />
      )}
      initialNumToRender={FIRST_SCREENFUL}
      maxToRenderPerBatch={4}
      onViewableItemsChanged={({ viewableItems }) => setViewable(viewableItems)}
      ListHeaderComponent={
        <Summary
          recipes={shown.length}
          filters={countFilters(filters)}
          notes={cannotTellNote ? [] : notes.map((note) => noteText(note, measures))}
        />
      }
      ListEmptyComponent={
        <EmptyState
          icon="search"
          title={t(cannotTellNote ? 'recipes.cannotTellTitle' : 'recipes.emptyTitle')}
          message={cannotTellNote ? noteText(cannotTellNote, measures) : t('recipes.emptyMessage')}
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
