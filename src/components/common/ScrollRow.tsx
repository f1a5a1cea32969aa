import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { spacing } from '@/theme';

interface Props {
  /** Set where the parent keeps the screen's margin. */
  inset?: boolean;
  children: ReactNode;
}

/** A row that runs from edge to edge and scrolls sideways. */
export const ScrollRow = ({ inset, children }: Props) => (
  <ScrollView
    horizontal
    showsHorizontalScrollIndicator={false}
    keyboardShouldPersistTaps="handled"
    style={[styles.rail, inset && styles.outToEdges]}
    contentContainerStyle={styles.row}
  >
    {children}
  </ScrollView>
);

const styles = StyleSheet.create({
  rail: { flexGrow: 0 },
  outToEdges: { marginHorizontal: -spacing.lg },
  row: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
});
