import { StyleSheet } from 'react-native';
import { useShallow } from 'zustand/react/shallow';
import { useSaved } from '@/application/kitchen';
import { alarmText } from '@/application/timers/wording';
import { isRinging } from '@/domain/timers/timer';
import { AlertText } from '../common/AlertText';

/** Tells a screen reader of each alarm once, whichever screen is open. */
export function AlarmAnnouncer() {
  const ringing = useSaved(useShallow(({ timers }) => timers.filter(isRinging)));
  return ringing.map((timer) => {
    const { title, body } = alarmText(timer);
    return <AlertText key={timer.id} style={styles.unseen}>{`${title}. ${body}`}</AlertText>;
  });
}

const styles = StyleSheet.create({
  unseen: { position: 'absolute', width: 1, height: 1, overflow: 'hidden', opacity: 0 },
});
