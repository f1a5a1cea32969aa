import { StyleSheet, View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';
import { useSaved } from '@/application/kitchen';
import { alarmText } from '@/application/timers/wording';
import { isRinging, soonestFirst, type Timer } from '@/domain/timers/timer';
import { t } from '@/i18n';
import { navigation, openTimer } from '@/navigation/actions';
import { layout, size, spacing, useSurfaces } from '@/theme';
import { SteadySlot } from '../common/SteadySlot';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';
import { useSteadyKeys } from '../common/useSteadyKeys';
import { useIsCramped } from '../layout/useIsCramped';
import { Countdown } from './Countdown';
import { MoveButton } from './MoveButton';
import { useIsTextHuge } from './useIsTextHuge';

interface Props {
  /** A timer that the screen shows itself. */
  exceptId?: string;
  onLeave?: () => void;
}

function Alarm({ timer, note, onLeave }: Props & { timer: Timer; note: string | null }) {
  const isTextHuge = useIsTextHuge();
  function open() {
    onLeave?.();
    if (navigation.isReady()) openTimer(timer.id);
  }
  return (
    <View style={[layout.tightRow, styles.alarm]}>
      <Touchable onPress={open} style={styles.summary}>
        <Text variant={isTextHuge ? 'bar' : 'label'} color="onAccent">
          {alarmText(timer).title}
        </Text>
        <View style={[layout.wrap, styles.facts]}>
          <Countdown timer={timer} variant="smallFigure" color="onAccent" />
          {note && (
            <Text variant={isTextHuge ? 'barLabel' : 'caption'} color="onAccent">
              {note}
            </Text>
          )}
        </View>
      </Touchable>
      <MoveButton timer={timer} move="stop" variant="filledOnAccent" style={styles.stop} />
    </View>
  );
}

/** Lets ringing timers be stopped from wherever the cook is, the first to ring on top. */
export function RingingBar({ exceptId, onLeave }: Props) {
  const surfaces = useSurfaces();
  const isCramped = useIsCramped();
  const timers = useSaved(
    useShallow((state) =>
      soonestFirst(state.timers.filter((each) => isRinging(each) && each.id !== exceptId)),
    ),
  );
  const keys = useSteadyKeys(timers).slice(0, isCramped ? 1 : 2);
  const unshown = timers.filter(({ id }) => !keys.includes(id)).length;

  function noteFor(timer: Timer) {
    if (unshown > 0 && timer.id === keys.at(-1)) return t('timers.moreRinging', { count: unshown });
    return isCramped && !timer.step ? null : alarmText(timer).body;
  }

  return (
    <View style={timers.length > 0 ? surfaces.ringing : surfaces.bar}>
      {keys.map((id) => {
        const timer = timers.find((each) => each.id === id);
        return (
          <SteadySlot key={id}>
            {timer && <Alarm timer={timer} note={noteFor(timer)} onLeave={onLeave} />}
          </SteadySlot>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  alarm: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  summary: { flex: 1, justifyContent: 'center' },
  facts: { alignItems: 'baseline', rowGap: 0 },
  stop: { minWidth: size.target * 2 },
});
