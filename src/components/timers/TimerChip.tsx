import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { isRinging, type Timer } from '@/domain/timers/timer';
import { openTimer } from '@/navigation/actions';
import { colors, layout, size, spacing } from '@/theme';
import { chipStyles } from '../common/Chip';
import { Icon } from '../common/Icon';
import { Tap } from '../common/Tap';
import { Text } from '../common/Text';
import { Countdown } from './Countdown';
import { TimeRing } from './TimeRing';

/** Tight enough for two eggs to share a row. */
const GAP = 6;

function StateMark({ timer }: { timer: Timer }) {
  if (timer.state === 'running') return <TimeRing timer={timer} size={size.icon} thickness={4} />;
  return isRinging(timer) ? <Icon name="alarm" color="text" /> : <Icon name="pause" />;
}

interface Props {
  timer: Timer;
  /** For a row that scrolls, where the end of a chip may be off the screen. */
  timeFirst?: boolean;
}

export const TimerChip = memo(function TimerChip({ timer, timeFirst }: Props) {
  return (
    <Tap
      onPress={() => openTimer(timer.id)}
      style={[
        layout.card,
        layout.tightRow,
        chipStyles.pill,
        styles.chip,
        isRinging(timer) && styles.ringing,
      ]}
    >
      <StateMark timer={timer} />
      <View style={[styles.words, timeFirst && styles.reversed]}>
        <Text variant="label">{timer.label}</Text>
        <Countdown timer={timer} variant="smallFigure" />
      </View>
    </Tap>
  );
});

const styles = StyleSheet.create({
  chip: { flexGrow: 1, gap: GAP, paddingLeft: spacing.sm, paddingVertical: spacing.xs },
  words: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: GAP,
  },
  reversed: { flexDirection: 'row-reverse' },
  ringing: { backgroundColor: colors.yolk, borderColor: colors.yolk },
});
