import { useFocusEffect, useIsFocused } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import type { ScrollView } from 'react-native';
import { kitchen } from '@/application/kitchen';
import { Button } from '@/components/common/Button';
import { EmptyState } from '@/components/common/EmptyState';
import { MoveGuard } from '@/components/common/MoveGuard';
import { Notice } from '@/components/common/Notice';
import { Page } from '@/components/layout/Page';
import { Screen } from '@/components/layout/Screen';
import { useAlertNotice } from '@/components/timers/AlertNotice';
import { useListedTimers } from '@/components/timers/useListedTimers';
import { isRinging } from '@/domain/timers/timer';
import { t } from '@/i18n';
import { openAddTimer, openBoil } from '@/navigation/actions';
import { layout } from '@/theme';
import { HeaderAlarm } from './HeaderAlarm';
import { TimerCard } from './TimerCard';

/** Scrolls to the foot when a timer has joined the list there. */
function useShowNewest(newestOrder: number) {
  const page = useRef<ScrollView>(null);
  const shownOrder = useRef(newestOrder);
  const isFocused = useIsFocused();
  useEffect(() => {
    if (!isFocused || newestOrder <= shownOrder.current) return;
    shownOrder.current = newestOrder;
    page.current?.scrollToEnd({ animated: false });
  }, [isFocused, newestOrder]);
  return page;
}

export function TimersScreen() {
  const rows = useListedTimers();
  const notice = useAlertNotice(rows.length > 0);
  const page = useShowNewest(rows.at(-1)?.timer.listOrder ?? 0);
  useFocusEffect(kitchen.timers.undo.showOnCards);
  const add = (
    <Button variant="outlined" icon="add" title={t('timers.add')} onPress={openAddTimer} />
  );

  return (
    <Screen
      showsTimer
      staysAwake={rows.some(({ hasEnded }) => !hasEnded)}
      isTitleCovered={rows.some(({ timer, hasEnded }) => isRinging(timer) && !hasEnded)}
      tab="Timers"
      title={t('tabs.Timers')}
    >
      <Page ref={page}>
        {rows.length === 0 ? (
          <EmptyState
            icon="timer-outline"
            title={t('timers.emptyTitle')}
            message={t('timers.emptyMessage')}
          >
            <Button icon="egg" title={t('boil.title')} onPress={openBoil} />
            {add}
          </EmptyState>
        ) : (
          <MoveGuard movesWith={notice?.message} style={layout.stack}>
            {notice && <Notice {...notice} />}
            {rows.map((row) => (
              <TimerCard key={row.timer.id} {...row} />
            ))}
            {add}
          </MoveGuard>
        )}
      </Page>
      <HeaderAlarm />
    </Screen>
  );
}
