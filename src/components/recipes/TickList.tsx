import type { ReactNode } from 'react';
import { StyleSheet, Text as Inline, View } from 'react-native';
import type { Span } from '@/domain/scaling/spans';
import { fonts, spacing, useSurfaces } from '@/theme';
import { Checkbox } from '../common/Checkbox';
import { Text } from '../common/Text';

interface RowProps {
  words: Span[];
  note: string | null;
  ticked: boolean;
  onChange: (ticked: boolean) => void;
}

export const TickRow = ({ words, note, ticked, onChange }: RowProps) => (
  <Checkbox round checked={ticked} onChange={onChange}>
    <View style={styles.text}>
      <Text color={ticked ? 'textSecondary' : 'text'} style={ticked && styles.ticked}>
        {words.map(({ text, kind }, index) =>
          kind === 'amount' ? (
            <Inline key={index} style={styles.amount}>
              {text}
            </Inline>
          ) : (
            text
          ),
        )}
      </Text>
      {note && <Text variant="caption">{note}</Text>}
    </View>
  </Checkbox>
);

export function TickList({ children }: { children: ReactNode }) {
  const surfaces = useSurfaces();
  return <View style={[surfaces.card, styles.list]}>{children}</View>;
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: spacing.md, paddingVertical: spacing.xs },
  text: { flex: 1, paddingVertical: spacing.xs },
  amount: { fontFamily: fonts.bold },
  ticked: { textDecorationLine: 'line-through' },
});
