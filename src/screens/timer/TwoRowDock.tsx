import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Dock } from '@/components/layout/Dock';
import { useHasLargeText } from '@/components/layout/largeText';
import { useIsCramped } from '@/components/layout/useIsCramped';
import { size, spacing } from '@/theme';

/**
 * Has the same height for a running and a finished timer, so that the ringing bar above it does not
 * move. With large text the page shows the upper row instead.
 */
export function TwoRowDock({ upper, children }: { upper: ReactNode; children: ReactNode }) {
  const hasUpper = !useHasLargeText();
  const isCramped = useIsCramped();
  const isBeside = useWindowDimensions().width >= size.oneRowDock && isCramped;
  const row = hasUpper && <View style={[styles.upper, isBeside && styles.beside]}>{upper}</View>;
  return (
    <Dock details={!isBeside && row}>
      {isBeside && row}
      {children}
    </Dock>
  );
}

export const dockStyles = StyleSheet.create({
  row: { flex: 1, flexDirection: 'row', gap: spacing.sm, height: size.hugeButton },
  followUp: { flex: 3, paddingHorizontal: spacing.sm },
  main: { flex: 2, paddingHorizontal: spacing.xs },
});

const styles = StyleSheet.create({
  upper: { height: size.button, justifyContent: 'center' },
  beside: { flex: 1, alignSelf: 'center' },
});
