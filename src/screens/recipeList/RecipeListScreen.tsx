import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { useState } from 'react';
import { Screen } from '@/components/layout/Screen';
import { CATEGORIES } from '@/domain/recipe';
import { NO_FILTERS } from '@/domain/search';
import { t } from '@/i18n';
import type { TabRoutes } from '@/navigation/routes';
import { TAB_ICONS } from '@/navigation/tabs';
import { Filters } from './Filters';
import { Results } from './Results';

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
