import { StyleSheet, View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';
import { useSaved } from '@/application/kitchen';
import { alarmText } from '@/application/timers/wording';
import { isRinging, soonestFirst, type Timer } from '@/domain/timers/timer';
import { t } from '@/i18n';
import { navigation, openTimer } from '@/navigation/actions';
import { layout, size, spacing, useSurfaces } from '@/theme';
import { Touchable } from '../common/Touchable';
import { Text } from '../common/Text';
import { useIsCramped } from '../layout/useIsCramped';
import { Countdown } from './Countdown';
import { MoveButton } from './MoveButton';

interface Props {
  /** A timer that the screen shows itself. */
  exceptId?: string;
  onLeave?: () => void;
}

function Alarm({ timer, note, onLeave }: Props & { timer: Timer; note: string | null }) {
  function open() {
    onLeave?.();
    if (navigation.isReady()) openTimer(timer.id);
  }
  return (
    <View style={layout.tightRow}>
      <Touchable onPress={open} style={styles.summary}>
        <Text variant="label" color="onAccent">
          {alarmText(timer).title}
        </Text>
        <View style={[layout.wrap, styles.facts]}>
          <Countdown timer={timer} variant="smallFigure" color="onAccent" />
          {note && (
            <Text variant="caption" color="onAccent">
              {note}
            </Text>
          )}
        </View>
      </Touchable>
      <MoveButton
        id={timer.id}
        label={timer.label}
        move="stop"
        variant="filledOnAccent"
        style={styles.stop}
      />
    </View>
  );
}

function Alarms({ timers, onLeave }: Props & { timers: Timer[] }) {
  const surfaces = useSurfaces();
  const isCramped = useIsCramped();
  const shown = timers.slice(0, isCramped ? 1 : 2);
  const unshown = timers.length - shown.length;

  function noteFor(timer: Timer) {
    if (unshown > 0 && timer === shown.at(-1)) return t('timers.moreRinging', { count: unshown });
    return isCramped ? null : alarmText(timer).body;
  }

  return (
    <View style={[layout.stack, styles.bar, surfaces.ringing]}>
      {shown.map((timer) => (
        <Alarm key={timer.id} timer={timer} note={noteFor(timer)} onLeave={onLeave} />
      ))}
    </View>
  );
}

/** Lets ringing timers be stopped from wherever the cook is, the first to ring on top. */
export function RingingBar({ exceptId, onLeave }: Props) {
  const timers = useSaved(
    useShallow((state) =>
      soonestFirst(state.timers.filter((each) => isRinging(each) && each.id !== exceptId)),
    ),
  );
  return timers.length > 0 && <Alarms timers={timers} onLeave={onLeave} />;
}

const styles = StyleSheet.create({
  bar: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  summary: { flex: 1, justifyContent: 'center' },
  facts: { alignItems: 'baseline', rowGap: 0 },
  stop: { minWidth: size.target * 2 },
});
