import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, size } from '@/theme';

/** On a wide screen the app is a centred column. */
export const Column = ({ children }: { children: ReactNode }) => (
  <View style={styles.ground}>
    <View style={styles.column}>{children}</View>
  </View>
);

const styles = StyleSheet.create({
  ground: { flex: 1, alignItems: 'center', backgroundColor: colors.ground },
  column: { flex: 1, width: '100%', maxWidth: size.column },
});
