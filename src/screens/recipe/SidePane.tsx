import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Page } from '@/components/layout/Page';
import { useIsCramped } from '@/components/layout/useIsCramped';
import { radius, size, spacing } from '@/theme';
import { SoonestTimers } from './SoonestTimers';

/**
 * Stands beside the steps on a wide screen. Timers are at the bottom, so a new one moves no
 * checkbox.
 */
export const SidePane = ({ children }: { children: ReactNode }) => (
  <View style={styles.pane}>
    <Page>{children}</Page>
    <SoonestTimers most={useIsCramped() ? 1 : 5} style={styles.timers} />
  </View>
);

const styles = StyleSheet.create({
  pane: { width: size.sidePane },
  timers: {
    flexWrap: 'wrap',
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.sm,
    paddingBottom: radius.bar + spacing.sm,
  },
});
