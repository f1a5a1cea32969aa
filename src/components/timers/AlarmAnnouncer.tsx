import { StyleSheet } from 'react-native';
import type { Timer } from '@/domain/timers/timer';
import { AlertText } from '../common/AlertText';
import { useRingingTimers } from './useAlarmRows';
import { useAlarmText } from './useTimerText';

function Announcement({ timer }: { timer: Timer }) {
  const { title, body } = useAlarmText(timer);
  return <AlertText style={styles.unseen}>{`${title}. ${body}`}</AlertText>;
}

/** Tells a screen reader of each alarm once, whichever screen is open. */
export function AlarmAnnouncer() {
  return useRingingTimers().map((timer) => <Announcement key={timer.id} timer={timer} />);
}

const styles = StyleSheet.create({
  unseen: { position: 'absolute', width: 1, height: 1, overflow: 'hidden', opacity: 0 },
});
