import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { isRinging, type Timer } from '@/domain/timers/timer';
import { colors, layout, size, spacing } from '@/theme';
import { chipStyles } from '../common/Chip';
import { Icon } from '../common/Icon';
import { Text } from '../common/Text';
import { Countdown } from './Countdown';
import { TimerLink } from './TimerLink';
import { TimeRing } from './TimeRing';

function StateMark({ timer }: { timer: Timer }) {
  if (timer.state === 'running') return <TimeRing timer={timer} size={size.icon} thickness={4} />;
  return isRinging(timer) ? <Icon name="alarm" color="text" /> : <Icon name="pause" />;
}

export const TimerChip = memo(function TimerChip({ timer }: { timer: Timer }) {
  return (
    <TimerLink
      timer={timer}
      style={[
        layout.card,
        layout.tightRow,
        chipStyles.pill,
        styles.chip,
        isRinging(timer) && styles.ringing,
      ]}
    >
      <StateMark timer={timer} />
      <Text variant="label" style={styles.label}>
        {timer.label}
      </Text>
      <Countdown timer={timer} variant="smallFigure" style={styles.time} />
    </TimerLink>
  );
});

const styles = StyleSheet.create({
  chip: { paddingVertical: spacing.xs },
  label: { flexGrow: 1, flexShrink: 1 },
  time: { flexShrink: 0 },
  ringing: { backgroundColor: colors.yolk, borderColor: colors.yolk },
});
