import { View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';
import { useSaved } from '@/application/kitchen';
import { soonestFirst } from '@/domain/timers/timer';
import { layout } from '@/theme';
import { Section } from '../common/Section';
import { TimerChip } from './TimerChip';

interface Props {
  title: string;
  exceptId?: string;
}

export function TimerChips({ title, exceptId }: Props) {
  const timers = useSaved(useShallow((state) => state.timers.filter(({ id }) => id !== exceptId)));
  if (timers.length === 0) return null;
  return (
    <Section title={title}>
      <View style={layout.wrap}>
        {soonestFirst(timers).map((timer) => (
          <TimerChip key={timer.id} timer={timer} />
        ))}
      </View>
    </Section>
  );
}
