import { StyleSheet, View } from 'react-native';
import { isRinging, type Timer } from '@/domain/timers/timer';
import { openTimer } from '@/navigation/actions';
import { layout, size, spacing, useSurfaces } from '@/theme';
import { chipStyles } from '../common/Chip';
import { Icon } from '../common/Icon';
import { Touchable } from '../common/Touchable';
import { Text } from '../common/Text';
import { Countdown } from './Countdown';
import { TimeRing } from './TimeRing';

/** Tight enough for two eggs to share a row. */
const GAP = 6;

function StateMark({ timer }: { timer: Timer }) {
  if (timer.state === 'running') return <TimeRing timer={timer} size={size.icon} thickness={4} />;
  return isRinging(timer) ? <Icon name="alarm" color="onAccent" /> : <Icon name="pause" />;
}

interface Props {
  timer: Timer;
  /** For a row that scrolls, where the end of a chip may be off the screen. */
  timeFirst?: boolean;
}

export function TimerChip({ timer, timeFirst }: Props) {
  const surfaces = useSurfaces();
  const color = isRinging(timer) ? 'onAccent' : 'text';
  return (
    <Touchable
      onPress={() => openTimer(timer.id)}
      style={[
        surfaces.card,
        layout.tightRow,
        chipStyles.pill,
        styles.chip,
        isRinging(timer) && surfaces.ringing,
      ]}
    >
      <StateMark timer={timer} />
      <View style={[styles.text, timeFirst && styles.reversed]}>
        <Text variant="label" color={color}>
          {timer.label}
        </Text>
        <Countdown timer={timer} variant="smallFigure" color={color} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: { flexGrow: 1, gap: GAP, paddingLeft: spacing.sm, paddingVertical: spacing.xs },
  text: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: GAP,
  },
  reversed: { flexDirection: 'row-reverse' },
});
