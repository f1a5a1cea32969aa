import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSaved } from '@/application/kitchen';
import { Button } from '@/components/common/Button';
import { EmptyState } from '@/components/common/EmptyState';
import { SteadySlot } from '@/components/common/SteadySlot';
import { useStartHold } from '@/components/common/useHold';
import { useSteadyKeys } from '@/components/common/useSteadyKeys';
import { Page } from '@/components/layout/Page';
import { Screen } from '@/components/layout/Screen';
import { useIsCramped } from '@/components/layout/useIsCramped';
import { AlertNotice, useAlertNotice } from '@/components/timers/AlertNotice';
import { RingingBar } from '@/components/timers/RingingBar';
import { isRinging, soonestFirst } from '@/domain/timers/timer';
import { t } from '@/i18n';
import { openAddTimer, openBoil } from '@/navigation/actions';
import { layout, spacing } from '@/theme';
import { TimerCard } from './TimerCard';

const SCROLL_CHECK_MS = 16;
const NOTICE = { id: 'notice' };

/** Soonest first, but sorted only when a timer comes, goes or rings, so that no card moves at a Pause. */
function useSortedTimers() {
  const timers = useSaved((state) => state.timers);
  const lineUp = timers.map((timer) => `${timer.id}${isRinging(timer)}`).join();
  const sort = () => ({ lineUp, ids: soonestFirst(timers).map(({ id }) => id) });
  const [order, setOrder] = useState(sort);
  if (order.lineUp !== lineUp) setOrder(sort());
  return order.ids.flatMap((id) => timers.filter((timer) => timer.id === id));
}

/** Measured, since a browser's scroll events say nothing true of a list that is covered. */
function useIsScrolled() {
  const list = useRef<View>(null);
  const overlay = useRef<View>(null);
  const [isScrolled, setScrolled] = useState(false);
  const checkScroll = useCallback(() => {
    const [cards, edge] = [list, overlay].map(({ current }) => current?.getBoundingClientRect());
    setScrolled(!!cards && !!edge && cards.top < edge.top - spacing.sm);
  }, []);
  useFocusEffect(checkScroll);
  return { list, overlay, isScrolled, checkScroll };
}

export function TimersScreen() {
  const timers = useSortedTimers();
  const startHold = useStartHold();
  const rows: { id: string }[] = [...timers];
  // As high as it can be without pushing a Stop, or a small screen's only countdown, out of view.
  const noticeIndex = Math.max(timers.filter(isRinging).length, useIsCramped() ? 1 : 0);
  if (useAlertNotice()) rows.splice(noticeIndex, 0, NOTICE);
  const slots = useSteadyKeys(rows).map((id) => ({
    id,
    timer: timers.find((each) => each.id === id),
  }));
  const { list, overlay, isScrolled, checkScroll } = useIsScrolled();
  const isStopInView =
    !isScrolled && slots.slice(0, 2).some(({ timer }) => timer && isRinging(timer));
  const add = (
    <Button variant="outlined" icon="add" title={t('timers.add')} onPress={openAddTimer} />
  );

  return (
    <Screen showsTimer staysAwake={timers.length > 0} tab="Timers" title={t('tabs.Timers')}>
      <Page
        onTouchStart={startHold}
        scrollEventThrottle={SCROLL_CHECK_MS}
        onScroll={checkScroll}
        onContentSizeChange={checkScroll}
      >
        {slots.length === 0 ? (
          <EmptyState
            icon="timer-outline"
            title={t('timers.emptyTitle')}
            message={t('timers.emptyMessage')}
          >
            <Button icon="egg" title={t('boil.title')} onPress={openBoil} />
            {add}
          </EmptyState>
        ) : (
          <View ref={list} collapsable={false} style={layout.stack}>
            {slots.map(({ id, timer }) => (
              <SteadySlot key={id}>
                {id === NOTICE.id && <AlertNotice />}
                {timer && <TimerCard timer={timer} />}
              </SteadySlot>
            ))}
            {add}
          </View>
        )}
      </Page>
      {/* Laid over the list and the toasts, so that its coming and going moves no card. */}
      <View ref={overlay} collapsable={false} style={styles.overlay}>
        {!isStopInView && <RingingBar />}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  overlay: { position: 'absolute', top: 0, left: 0, right: 0, zIndex: 1 },
});
