import { useState } from 'react';
import { View } from 'react-native';
import { kitchen, useSaved } from '@/application/kitchen';
import { EmptyState } from '@/components/common/EmptyState';
import { Button } from '@/components/common/Button';
import { Page } from '@/components/layout/Page';
import { Screen } from '@/components/layout/Screen';
import { AlertNotice } from '@/components/timers/AlertNotice';
import { mainMove, MoveButton } from '@/components/timers/MoveButton';
import { TimerChips } from '@/components/timers/TimerChips';
import type { Timer } from '@/domain/timers/timer';
import { t } from '@/i18n';
import { goBack } from '@/navigation/actions';
import type { ScreenProps } from '@/navigation/routes';
import { layout } from '@/theme';
import { NotFoundScreen } from '../errors/NotFoundScreen';
import { Dial } from './Dial';
import { OriginCard } from './OriginCard';

const Controls = ({ timer }: { timer: Timer }) => (
  <View style={layout.stack}>
    <Dial timer={timer} />
    <MoveButton large withIcon id={timer.id} label={timer.label} move={mainMove(timer)} />
    <View style={layout.wrap}>
      {(['extend', 'restart', 'close'] as const).map((move) => (
        <MoveButton
          key={move}
          id={timer.id}
          label={timer.label}
          move={move}
          variant="outlined"
          grow={1}
          afterMove={move === 'close' ? goBack : undefined}
        />
      ))}
    </View>
  </View>
);

/** Stop stays on this screen, so a second tap hits nothing and the rest of a pot stays in view. */
const Ended = ({ timer }: { timer: Timer }) => (
  <EmptyState
    icon="checkmark-circle"
    title={t('timers.ended')}
    message={t(timer.egg && timer.rang ? 'timers.endedEgg' : 'timers.endedOther')}
  >
    <Button title={t('common.done')} onPress={goBack} />
  </EmptyState>
);

/** The only part that follows the timer's state. */
function Face({ opened }: { opened: Timer }) {
  const active = useSaved(({ timers }) => timers.find(({ id }) => id === opened.id));
  const [lastSeen, setLastSeen] = useState(opened);
  if (active && active.rang !== lastSeen.rang) setLastSeen(active);
  return active ? <Controls timer={active} /> : <Ended timer={lastSeen} />;
}

function TimerDetail({ id }: { id: string }) {
  const [timer] = useState(() => kitchen.saved.getState().timers.find((each) => each.id === id));
  if (!timer) return <NotFoundScreen />;
  return (
    <Screen staysAwake showsTimer={id} title={timer.label}>
      <Page>
        <Face opened={timer} />
        <AlertNotice />
        <TimerChips title={t('timers.alsoRunning')} exceptId={id} />
        <OriginCard timer={timer} />
      </Page>
    </Screen>
  );
}

export const TimerScreen = ({ route: { params } }: ScreenProps<'Timer'>) => (
  <TimerDetail key={params.id} id={params.id} />
);
