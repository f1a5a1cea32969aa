import { StyleSheet } from 'react-native';
import { alarmText } from '@/application/timers/wording';
import { AlertText } from '../common/AlertText';
import { useRingingTimers } from './useAlarmRows';

/** Tells a screen reader of each alarm once, whichever screen is open. */
export function AlarmAnnouncer() {
  const ringing = useRingingTimers();
  return ringing.map((timer) => {
    const { title, body } = alarmText(timer);
    return <AlertText key={timer.id} style={styles.unseen}>{`${title}. ${body}`}</AlertText>;
  });
}

const styles = StyleSheet.create({
  unseen: { position: 'absolute', width: 1, height: 1, overflow: 'hidden', opacity: 0 },
});
