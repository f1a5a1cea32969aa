import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Page } from '@/components/layout/Page';
import { useIsCramped } from '@/components/layout/useIsCramped';
import { size, spacing } from '@/theme';
import { SoonestTimers } from './SoonestTimers';

/** Stands beside the steps on a wide screen. The timers stay while the rest scrolls. */
export const SidePane = ({ children }: { children: ReactNode }) => (
  <View style={styles.pane}>
    <SoonestTimers most={useIsCramped() ? 1 : 5} style={styles.timers} />
    <Page>{children}</Page>
  </View>
);

const styles = StyleSheet.create({
  pane: { width: size.sidePane },
  timers: { flexWrap: 'wrap', paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
});
