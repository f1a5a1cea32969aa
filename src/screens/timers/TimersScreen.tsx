import { useEffect, useRef, useState } from 'react';
import { View, type ScrollView } from 'react-native';
import { useSaved } from '@/application/kitchen';
import { EmptyState } from '@/components/common/EmptyState';
import { Button } from '@/components/common/Button';
import { Page } from '@/components/layout/Page';
import { Screen } from '@/components/layout/Screen';
import { AlertNotice } from '@/components/timers/AlertNotice';
import { isRinging, soonestFirst, type Timer } from '@/domain/timers/timer';
import { t } from '@/i18n';
import { openAddTimer, openBoil } from '@/navigation/actions';
import { layout } from '@/theme';
import { TimerCard } from './TimerCard';

/** Soonest first, but sorted only when a timer comes, goes or rings, so that no card moves at a Pause. */
function useSteadyOrder(timers: Timer[]) {
  const lineUp = timers.map((timer) => `${timer.id}${isRinging(timer)}`).join();
  const sort = () => ({ lineUp, ids: soonestFirst(timers).map(({ id }) => id) });
  const [order, setOrder] = useState(sort);
  if (order.lineUp !== lineUp) setOrder(sort());
  return order.ids.flatMap((id) => timers.filter((timer) => timer.id === id));
}

export function TimersScreen() {
  const timers = useSaved((state) => state.timers);
  const ringing = timers.filter(isRinging);
  const page = useRef<ScrollView>(null);

  useEffect(() => {
    if (ringing.length > 0) page.current?.scrollTo({ y: 0, animated: false });
  }, [ringing.length]);

  const ordered = useSteadyOrder(timers);
  const add = (
    <Button variant="outlined" icon="add" title={t('timers.add')} onPress={openAddTimer} />
  );

  return (
    <Screen showsTimer tab="Timers" title={t('tabs.Timers')}>
      <Page ref={page}>
        {timers.length === 0 ? (
          <EmptyState
            icon="timer-outline"
            title={t('timers.emptyTitle')}
            message={t('timers.emptyMessage')}
          >
            <Button icon="egg" title={t('boil.title')} onPress={openBoil} />
            {add}
          </EmptyState>
        ) : (
          <View style={layout.stack}>
            {ringing.length === 0 && <AlertNotice />}
            {ordered.map((timer) => (
              <TimerCard key={timer.id} timer={timer} />
            ))}
            {add}
          </View>
        )}
      </Page>
    </Screen>
  );
}
