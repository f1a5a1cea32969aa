import { Page } from '@/components/layout/Page';
import { Screen } from '@/components/layout/Screen';
import { AlertNotice } from '@/components/timers/AlertNotice';
import { TimerChips } from '@/components/timers/TimerChips';
import { t } from '@/i18n';
import { TAB_ICONS } from '@/navigation/tabs';
import { BoilCard } from './BoilCard';
import { Categories } from './Categories';
import { RecentRecipes } from './RecentRecipes';

export const HomeScreen = () => (
  <Screen title={t('tabs.Home')} tabIcon={TAB_ICONS.Home.chosen}>
    <Page>
      <BoilCard />
      <TimerChips title={t('home.activeTimers')} />
      <AlertNotice />
      <Categories />
      <RecentRecipes />
    </Page>
  </Screen>
);
