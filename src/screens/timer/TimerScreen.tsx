import { useEffect, useState } from 'react';
import { kitchen, useSaved } from '@/application/kitchen';
import { IconButton } from '@/components/common/IconButton';
import { Page } from '@/components/layout/Page';
import { Screen } from '@/components/layout/Screen';
import { AlertNotice } from '@/components/timers/AlertNotice';
import { TimerChips } from '@/components/timers/TimerChips';
import { soonestFirst, type Timer } from '@/domain/timers/timer';
import { t } from '@/i18n';
import { goBack } from '@/navigation/actions';
import type { ScreenProps } from '@/navigation/routes';
import { NotFoundScreen } from '../errors/NotFoundScreen';
import { Dial } from './Dial';
import { EditTimerSheet } from './EditTimerSheet';
import { endsBoiledPot, Finished } from './Finished';
import { OriginCard } from './OriginCard';
import { TimerDock } from './TimerDock';

const soonestOfPot = (timers: Timer[], { egg }: Timer) =>
  soonestFirst(timers).find((timer) => egg && timer.egg?.pot === egg.pot);

export function TimerScreen({ route: { params }, navigation }: ScreenProps<'Timer'>) {
  const named = useSaved(({ timers }) => timers.find(({ id }) => id === params.id));
  const [lastSeen, setLastSeen] = useState(named);
  const [isEditing, setEditing] = useState(false);
  const ended = lastSeen?.id === params.id ? lastSeen : undefined;
  const active = useSaved(({ timers }) => named ?? (ended && soonestOfPot(timers, ended)));
  if (named && named !== lastSeen) setLastSeen(named);
  if (!named && isEditing) setEditing(false);

  useEffect(() => {
    if (active && active.id !== params.id) navigation.setParams({ id: active.id });
  }, [active, navigation, params.id]);

  const timer = active ?? ended;
  if (!timer) return <NotFoundScreen />;

  const afterClose = () => {
    if (!endsBoiledPot(timer) && !soonestOfPot(kitchen.saved.getState().timers, timer)) goBack();
  };

  return (
    <Screen
      staysAwake
      showsTimer={timer.id}
      showsDish={(!active && timer.step && timer.recipeId) || undefined}
      title={timer.label}
      action={
        active && (
          <IconButton
            ringed
            icon="pencil"
            label={t('timers.edit')}
            onPress={() => setEditing(true)}
          />
        )
      }
      dock={active && <TimerDock timer={active} afterClose={afterClose} />}
    >
      <Page>
        {active ? <Dial timer={active} /> : <Finished timer={timer} />}
        <AlertNotice />
        <TimerChips title={t('timers.alsoRunning')} exceptId={timer.id} />
        <OriginCard timer={timer} />
      </Page>
      {active && isEditing && <EditTimerSheet timer={active} onDismiss={() => setEditing(false)} />}
    </Screen>
  );
}
