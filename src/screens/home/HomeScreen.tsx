import { useScrollToTop } from '@react-navigation/native';
import { useRef } from 'react';
import type { ScrollView } from 'react-native';
import { MoveGuard } from '@/components/common/MoveGuard';
import { useHasLargeText } from '@/components/layout/largeText';
import { Page } from '@/components/layout/Page';
import { Screen } from '@/components/layout/Screen';
import { useCookingDishes } from '@/components/recipes/DishChips';
import { AlertNotice } from '@/components/timers/AlertNotice';
import { TimerChips } from '@/components/timers/TimerChips';
import { t } from '@/i18n';
import { layout } from '@/theme';
import { useFinishedPot } from './AfterPot';
import { BoilCard } from './BoilCard';
import { Categories } from './Categories';
import { CookingNow } from './CookingNow';
import { RecentRecipes } from './RecentRecipes';
import { ShoppingLink } from './ShoppingLink';

export function HomeScreen() {
  const page = useRef<ScrollView>(null);
  useScrollToTop(page);
  const dishes = useCookingDishes();
  const finished = useFinishedPot();
  // With large text a finished pot outgrows the picture whose place it takes.
  const hasLargeText = useHasLargeText();
  const isCooking = dishes.length > 0;
  const boilCard = <BoilCard finished={finished} />;
  return (
    <Screen tab="Home" title={t('tabs.Home')}>
      <MoveGuard movesWith={hasLargeText && finished?.id} style={layout.fill}>
        <Page ref={page}>
          {isCooking ? <CookingNow dishes={dishes} /> : boilCard}
          <TimerChips title={t('home.activeTimers')} />
          <AlertNotice />
          {isCooking && boilCard}
          <ShoppingLink />
          <Categories />
          <RecentRecipes />
        </Page>
      </MoveGuard>
    </Screen>
  );
}
