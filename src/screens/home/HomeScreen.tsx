import { Page } from '@/components/layout/Page';
import { Screen } from '@/components/layout/Screen';
import { AlertNotice } from '@/components/timers/AlertNotice';
import { TimerChips } from '@/components/timers/TimerChips';
import { t } from '@/i18n';
import { BoilCard } from './BoilCard';
import { Categories } from './Categories';
import { CookingNow } from './CookingNow';
import { RecentRecipes } from './RecentRecipes';

export const HomeScreen = () => (
  <Screen tab="Home" title={t('tabs.Home')}>
    <Page>
      <CookingNow />
      <BoilCard />
      <TimerChips title={t('home.activeTimers')} />
      <AlertNotice />
      <Categories />
      <RecentRecipes />
    </Page>
  </Screen>
);
