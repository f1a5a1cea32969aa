import { StyleSheet, View, type ViewProps } from 'react-native';
import type { Timer } from '@/domain/timers/timer';
import { layout, radius, spacing, useSurfaces } from '@/theme';
import { MoveGuard } from '../common/MoveGuard';
import { AlarmRow } from './AlarmRow';
import { MOST_ALARM_ROWS, useRingingTimers } from './useAlarmRows';

interface Props extends Pick<ViewProps, 'style'> {
  rows: Timer[];
  /** A timer that the screen shows itself. */
  exceptId?: string;
  /** Called before another screen is opened. */
  onLeave?: () => void;
}

/** Lets ringing timers be stopped from wherever the cook is. It grows upwards, so no row moves. */
export function RingingBar({ rows, exceptId, onLeave, style }: Props) {
  const surfaces = useSurfaces();
  const waiting = useRingingTimers().filter(
    ({ id }) => id !== exceptId && !rows.some((row) => row.id === id),
  );
  return (
    <View style={[surfaces.ringing, styles.bar, style]}>
      {Array.from({ length: MOST_ALARM_ROWS }, (_, index) => (
        <MoveGuard key={index} movesWith={rows[index]?.id} style={layout.column}>
          {rows[index] && (
            <AlarmRow
              timer={rows[index]}
              more={index === rows.length - 1 ? waiting.length : 0}
              onLeave={onLeave}
              style={styles.row}
            />
          )}
        </MoveGuard>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'column-reverse',
    borderTopLeftRadius: radius.bar,
    borderTopRightRadius: radius.bar,
  },
  row: { paddingHorizontal: spacing.md, paddingTop: spacing.xs, paddingBottom: spacing.sm },
});
