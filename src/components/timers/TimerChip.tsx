import { StyleSheet, View, type ViewProps } from 'react-native';
import { endedText } from '@/application/timers/wording';
import { isRinging, type Timer } from '@/domain/timers/timer';
import { openTimer } from '@/navigation/actions';
import { layout, size, spacing, typography, useFontScale, useSurfaces } from '@/theme';
import { chipStyles } from '../common/Chip';
import { Icon } from '../common/Icon';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';
import { Countdown, useCountdownLength } from './Countdown';
import { TimeRing } from './TimeRing';

/** Tight enough for two eggs to share a row. */
const GAP = 6;
/** Up to "+59:59". A longer time is set smaller, on a line of the same height. */
const LONGEST_LARGE = 6;

function StateMark({ timer }: { timer: Timer }) {
  if (timer.state === 'running') return <TimeRing timer={timer} size={size.icon} thickness={4} />;
  return isRinging(timer) ? <Icon name="alarm" color="onAccent" /> : <Icon name="pause" />;
}

interface Props extends Pick<ViewProps, 'style'> {
  timer: Timer;
  /** Shown in place of the timer's own. */
  label?: string;
  hasEnded?: boolean;
  /** For a bar, which must stay low with large text too. */
  brief?: boolean;
  onLeave?: () => void;
}

/** A long label is cut short, so that the chip's size never follows its words or its time. */
export function TimerChip({ timer, label = timer.label, hasEnded, brief, onLeave, style }: Props) {
  const surfaces = useSurfaces();
  const isOneLine = useFontScale() > 1 && brief;
  const isLong = useCountdownLength(timer) > LONGEST_LARGE;
  const ringing = isRinging(timer) && !hasEnded;
  const color = ringing ? 'onAccent' : 'text';
  const chip = [surfaces.card, layout.tightRow, chipStyles.pill, styles.chip, style];
  const name = (
    <Text
      variant={isOneLine ? 'barLabel' : 'caption'}
      color={color}
      numberOfLines={1}
      style={layout.shrink}
    >
      {label}
    </Text>
  );

  if (hasEnded) {
    return (
      <View style={[chip, styles.ended]}>
        <Icon name="checkmark-circle" color="textSecondary" />
        <View style={styles.stacked}>
          {name}
          <Text variant="figure" color="textSecondary" numberOfLines={1}>
            {endedText(timer)}
          </Text>
        </View>
      </View>
    );
  }
  return (
    <Touchable
      onPress={() => {
        onLeave?.();
        openTimer(timer.id);
      }}
      style={[chip, ringing && surfaces.ringing]}
    >
      <StateMark timer={timer} />
      <View style={isOneLine ? styles.line : styles.stacked}>
        {name}
        <Countdown
          timer={timer}
          variant="figure"
          color={color}
          numberOfLines={1}
          style={[styles.time, isLong && styles.long]}
        />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: { gap: GAP, paddingLeft: spacing.sm, paddingVertical: spacing.xxs },
  ended: { backgroundColor: 'transparent' },
  stacked: { flex: 1, flexDirection: 'column-reverse' },
  line: {
    flex: 1,
    flexDirection: 'row-reverse',
    justifyContent: 'flex-end',
    alignItems: 'baseline',
    gap: GAP,
  },
  long: { fontSize: typography.label.fontSize },
  time: { flexShrink: 0 },
});
