import { StyleSheet, View, type ViewProps } from 'react-native';
import { isRinging, type Timer } from '@/domain/timers/timer';
import { openTimer } from '@/navigation/actions';
import { layout, size, spacing, useFontScale, useSurfaces } from '@/theme';
import { chipStyles } from '../common/Chip';
import { Icon } from '../common/Icon';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';
import { Countdown } from './Countdown';
import { TimeRing } from './TimeRing';

/** Tight enough for two eggs to share a row. */
const GAP = 6;

function StateMark({ timer }: { timer: Timer }) {
  if (timer.state === 'running') return <TimeRing timer={timer} size={size.icon} thickness={4} />;
  return isRinging(timer) ? <Icon name="alarm" color="onAccent" /> : <Icon name="pause" />;
}

interface Props extends Pick<ViewProps, 'style'> {
  timer: Timer;
  /** For a bar, which must stay low: the time leads, and a long label is cut short. */
  brief?: boolean;
  onLeave?: () => void;
}

export function TimerChip({ timer, brief, onLeave, style }: Props) {
  const surfaces = useSurfaces();
  const hasLargeText = useFontScale() > 1;
  const color = isRinging(timer) ? 'onAccent' : 'text';
  return (
    <Touchable
      onPress={() => {
        onLeave?.();
        openTimer(timer.id);
      }}
      style={[
        surfaces.card,
        layout.tightRow,
        chipStyles.pill,
        styles.chip,
        isRinging(timer) && surfaces.ringing,
        style,
      ]}
    >
      <StateMark timer={timer} />
      <View style={brief ? (hasLargeText ? styles.line : styles.stacked) : styles.wrapping}>
        <Text
          variant={brief ? (hasLargeText ? 'barLabel' : 'caption') : 'label'}
          color={color}
          numberOfLines={brief ? 1 : undefined}
          style={layout.shrink}
        >
          {timer.label}
        </Text>
        <Countdown timer={timer} variant="figure" color={color} style={styles.time} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: { flexGrow: 1, gap: GAP, paddingLeft: spacing.sm, paddingVertical: spacing.xxs },
  wrapping: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: GAP,
  },
  stacked: { flex: 1, flexDirection: 'column-reverse' },
  line: {
    flex: 1,
    flexDirection: 'row-reverse',
    justifyContent: 'flex-end',
    alignItems: 'baseline',
    gap: GAP,
  },
  time: { flexShrink: 0 },
});
