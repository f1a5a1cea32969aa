import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useSaved } from '@/application/kitchen';
import { IconButton } from '@/components/common/IconButton';
import { SteadySlot } from '@/components/common/SteadySlot';
import { Page } from '@/components/layout/Page';
import { Screen } from '@/components/layout/Screen';
import { AlertNotice } from '@/components/timers/AlertNotice';
import { TimerChips } from '@/components/timers/TimerChips';
import { useIsTextHuge } from '@/components/timers/useIsTextHuge';
import { t } from '@/i18n';
import type { ScreenProps } from '@/navigation/routes';
import { NotFoundScreen } from '../errors/NotFoundScreen';
import { Dial } from './Dial';
import { EditTimerSheet } from './EditTimerSheet';
import { endingOf, Finished, FinishedDock } from './Finished';
import { OriginCard } from './OriginCard';
import { SideMoves, TimerDock } from './TimerDock';
import { useShownTimer } from './useShownTimer';

export function TimerScreen({ route: { params }, navigation }: ScreenProps<'Timer'>) {
  const timer = useShownTimer(params.id);
  const active = useSaved(({ timers }) => timers.find(({ id }) => id === timer?.id));
  const [editedId, setEditedId] = useState<string>();
  const isTextHuge = useIsTextHuge();
  const isFocused = useIsFocused();
  if (editedId && editedId !== active?.id) setEditedId(undefined);

  // An ended timer is not stored, so the address keeps what a reload needs.
  const id = timer?.id ?? params.id;
  const ended = active ? undefined : timer ? endingOf(timer) : params.ended;
  useEffect(() => {
    if (isFocused && (id !== params.id || ended !== params.ended)) {
      navigation.setParams({ id, ended });
    }
  }, [ended, id, isFocused, navigation, params]);

  if (!active && !ended) return <NotFoundScreen />;
  const finished = { timer, isPot: ended === 'pot' };

  return (
    <Screen
      staysAwake
      showsTimer={id}
      showsDish={(ended && timer?.step && timer.recipeId) || undefined}
      title={timer?.label ?? t('timers.untitled')}
      action={
        active && (
          <IconButton
            ringed
            icon="pencil"
            label={t('timers.edit')}
            onPress={() => setEditedId(id)}
          />
        )
      }
      dock={
        active ? (
          <TimerDock timer={active} withSideMoves={!isTextHuge} />
        ) : (
          <FinishedDock {...finished} />
        )
      }
    >
      <Page>
        {active ? (
          <SteadySlot>
            <Dial timer={active} />
          </SteadySlot>
        ) : (
          <Finished {...finished} />
        )}
        {active && isTextHuge && <SideMoves timer={active} />}
        <AlertNotice />
        <TimerChips title={t('timers.alsoRunning')} exceptId={id} />
        {timer && <OriginCard timer={timer} />}
      </Page>
      {active && editedId && (
        <EditTimerSheet timer={active} onDismiss={() => setEditedId(undefined)} />
      )}
    </Screen>
  );
}
