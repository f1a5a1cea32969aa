import { StyleSheet, View } from 'react-native';
import { spacing } from '@/theme';
import { Section } from '../common/Section';
import { useHasLargeText } from '../layout/largeText';
import { TimerChip } from './TimerChip';
import { useListedTimers } from './useListedTimers';

interface Props {
  title: string;
  exceptId?: string;
}

export function TimerChips({ title, exceptId }: Props) {
  const rows = useListedTimers().filter(({ timer }) => timer.id !== exceptId);
  const isOnePerRow = useHasLargeText();
  if (rows.length === 0) return null;
  return (
    <Section title={title}>
      <View style={styles.row}>
        {rows.map((row) => (
          <TimerChip key={row.timer.id} {...row} style={isOnePerRow ? styles.whole : styles.half} />
        ))}
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: spacing.sm,
    justifyContent: 'space-between',
  },
  half: { width: '48.75%' },
  whole: { width: '100%' },
});
