import { useState } from 'react';
import { View } from 'react-native';
import { useSaved } from '@/application/kitchen';
import { Blank } from '@/components/common/Blank';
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
    <MoveButton large withIcon timer={timer} move={mainMove(timer)} />
    <View style={layout.wrap}>
      <MoveButton timer={timer} move="extend" look="outlined" grow={1} />
      <MoveButton timer={timer} move="restart" look="outlined" grow={1} />
      <MoveButton timer={timer} move="close" look="outlined" grow={1} afterMove={goBack} />
    </View>
  </View>
);

/** Stop stays on this screen, so a second tap hits nothing and the rest of a pot stays in view. */
const Ended = ({ timer }: { timer: Timer }) => (
  <Blank
    icon="checkmark-circle"
    title={t('timers.ended')}
    message={t(timer.egg && timer.rang ? 'timers.endedEgg' : 'timers.endedOther')}
  >
    <Button title={t('common.done')} onPress={goBack} />
  </Blank>
);

function TimerDetail({ id }: { id: string }) {
  const active = useSaved(({ timers }) => timers.find((timer) => timer.id === id));
  const [lastSeen, setLastSeen] = useState(active);
  if (active && active.rang !== lastSeen?.rang) setLastSeen(active);
  const timer = active ?? lastSeen;
  if (!timer) return <NotFoundScreen />;

  return (
    <Screen staysAwake showsTimer={id} title={timer.label}>
      <Page>
        {active ? <Controls timer={active} /> : <Ended timer={timer} />}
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
