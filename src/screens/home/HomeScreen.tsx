import { Page } from '@/components/layout/Page';
import { Screen } from '@/components/layout/Screen';
import { useCookingDishes } from '@/components/recipes/DishChips';
import { AlertNotice } from '@/components/timers/AlertNotice';
import { TimerChips } from '@/components/timers/TimerChips';
import { t } from '@/i18n';
import { BoilCard } from './BoilCard';
import { Categories } from './Categories';
import { CookingNow } from './CookingNow';
import { RecentRecipes } from './RecentRecipes';

export function HomeScreen() {
  const dishes = useCookingDishes();
  const isCooking = dishes.length > 0;
  return (
    <Screen tab="Home" title={t('tabs.Home')}>
      <Page>
        {isCooking ? <CookingNow dishes={dishes} /> : <BoilCard />}
        <TimerChips title={t('home.activeTimers')} />
        <AlertNotice />
        {isCooking && <BoilCard />}
        <Categories />
        <RecentRecipes />
      </Page>
    </Screen>
  );
}
