import { useIsFocused } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MoveGuard } from '@/components/common/MoveGuard';
import { AlarmRow } from '@/components/timers/AlarmRow';
import { useAlarmRows, useRingingTimers } from '@/components/timers/useAlarmRows';
import { radius, size, spacing, useSurfaces } from '@/theme';

/** Keeps a Stop in view however the list is scrolled. It lies over the title, and so over no card. */
export function HeaderAlarm() {
  const surfaces = useSurfaces();
  const { top } = useSafeAreaInsets();
  const [timer] = useAlarmRows(1);
  const count = useRingingTimers().length;
  if (!useIsFocused()) return null;
  return (
    <MoveGuard movesWith={timer?.id} style={[styles.place, { top: top + spacing.xxs }]}>
      {timer && (
        <AlarmRow inHeader timer={timer} more={count - 1} style={[surfaces.ringing, styles.row]} />
      )}
    </MoveGuard>
  );
}

const styles = StyleSheet.create({
  // Settings stays in reach beside it.
  place: { position: 'absolute', left: spacing.sm, right: spacing.lg + size.target + spacing.xs },
  row: { padding: spacing.xs, paddingLeft: spacing.ms, borderRadius: radius.card },
});
