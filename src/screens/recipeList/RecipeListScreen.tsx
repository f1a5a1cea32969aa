import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { useDeferredValue, useState } from 'react';
import { Screen } from '@/components/layout/Screen';
import { CATEGORIES } from '@/domain/recipe';
import { NO_FILTERS } from '@/domain/search/filters';
import { t } from '@/i18n';
import type { TabRoutes } from '@/navigation/routes';
import { Filters } from './Filters';
import { Results } from './Results';

type Props = BottomTabScreenProps<TabRoutes, 'Recipes'>;

function Search({ params }: { params: Props['route']['params'] }) {
  const linked = {
    ...NO_FILTERS,
    category: CATEGORIES.find((each) => each === params?.category) ?? null,
  };
  const [filters, setFilters] = useState(linked);
  const [followed, setFollowed] = useState(params);
  // A tap on a Home category brings new params, which reset the filters. The tab bar passes the
  // same object, which keeps them.
  if (params !== followed) {
    setFollowed(params);
    setFilters(linked);
  }
  // A typed letter shows at once, and the list follows it.
  const query = useDeferredValue(filters.query);

  return (
    <>
      <Filters filters={filters} onChange={setFilters} />
      <Results {...filters} query={query} onChange={setFilters} />
    </>
  );
}

export const RecipeListScreen = ({ route }: Props) => (
  <Screen tab="Recipes" title={t('tabs.Recipes')}>
    <Search params={route.params} />
  </Screen>
);
