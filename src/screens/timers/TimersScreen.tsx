import { useFocusEffect, useScrollToTop } from '@react-navigation/native';
import { useCallback, useRef } from 'react';
import { Platform, type ScrollView } from 'react-native';
import { app } from '@/application/app';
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

const newestId = () => app.session.getState().newestTimerId;

/**
 * Scrolls to the foot for a cook who comes back with a new timer. An ice bath that is started from a
 * card scrolls nothing, which would bring another timer's buttons under the thumb.
 */
function useShowNewest() {
  const page = useRef<ScrollView>(null);
  const shown = useRef<string>(null);
  useFocusEffect(
    useCallback(() => {
      const show = () => page.current?.scrollToEnd({ animated: false });
      const hasNew = newestId() !== shown.current;
      if (hasNew) show();
      // A phone has laid out the new card only by the next frame.
      const frame = hasNew && Platform.OS !== 'web' ? requestAnimationFrame(show) : 0;
      return () => {
        cancelAnimationFrame(frame);
        shown.current = newestId();
      };
    }, []),
  );
  return page;
}

export function TimersScreen() {
  const rows = useListedTimers();
  const notice = useAlertNotice(rows.length > 0);
  const page = useShowNewest();
  useScrollToTop(page);
  useFocusEffect(app.timers.undo.showOnCards);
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
