import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import type { ScrollView } from 'react-native';
import { useSaved } from '@/application/app';
import { IconButton } from '@/components/common/IconButton';
import { useHasLargeText } from '@/components/layout/largeText';
import { Page } from '@/components/layout/Page';
import { Screen } from '@/components/layout/Screen';
import { AlertNotice } from '@/components/timers/AlertNotice';
import { TimerChips } from '@/components/timers/TimerChips';
import { recipeTitle } from '@/content/recipeIndex';
import { BOILED_EGGS_ID } from '@/domain/boil/boilTime';
import { isRinging } from '@/domain/timers/timer';
import { t } from '@/i18n';
import type { ScreenProps } from '@/navigation/routes';
import { NotFoundScreen } from '../errors/NotFoundScreen';
import { Dial } from './Dial';
import { EditTimerSheet } from './EditTimerSheet';
import { Finished, FinishedDock } from './Finished';
import { OriginCard } from './OriginCard';
import { Moves, TimerDock } from './TimerDock';
import { useShownTimer } from './useShownTimer';

export function TimerScreen({ route: { params }, navigation }: ScreenProps<'Timer'>) {
  const timer = useShownTimer(params.id);
  const active = useSaved(({ timers }) => timers.find(({ id }) => id === timer?.id));
  const [editedId, setEditedId] = useState<string>();
  const hasLargeText = useHasLargeText();
  const isFocused = useIsFocused();
  const page = useRef<ScrollView>(null);
  if (editedId && editedId !== active?.id) setEditedId(undefined);

  // An ended timer is not stored, so the address keeps what a reload needs.
  const id = timer?.id ?? params.id;
  const ended = active ? undefined : timer ? (timer.egg?.potId ?? 'timer') : params.ended;
  useEffect(() => {
    if (isFocused && (id !== params.id || ended !== params.ended)) {
      navigation.setParams({ id, ended });
    }
  }, [ended, id, isFocused, navigation, params]);
  const pot = useSaved(({ boiledPots }) => boiledPots.find((each) => each.id === ended));

  // An alarm, and the end, bring the top of the page back into view.
  const scrollToTopKey = active ? isRinging(active) && id : ended;
  useEffect(() => {
    if (scrollToTopKey) page.current?.scrollTo({ y: 0, animated: false });
  }, [scrollToTopKey]);

  if (!active && !ended) return <NotFoundScreen />;

  return (
    <Screen
      staysAwake
      showsTimer={id}
      title={pot ? recipeTitle(BOILED_EGGS_ID) : (timer?.label ?? t('timers.untitled'))}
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
      dock={active ? <TimerDock timer={active} /> : <FinishedDock timer={timer} pot={pot} />}
    >
      <Page ref={page}>
        {active ? <Dial timer={active} /> : <Finished pot={pot} />}
        {active && hasLargeText && <Moves timer={active} />}
        <AlertNotice />
        <TimerChips title={t('timers.others')} exceptId={id} />
        {timer && <OriginCard timer={timer} />}
      </Page>
      {active && editedId && (
        <EditTimerSheet timer={active} onDismiss={() => setEditedId(undefined)} />
      )}
    </Screen>
  );
}
