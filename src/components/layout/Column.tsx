import type { ReactNode } from 'react';
import { View } from 'react-native';
import { makeStyles, size } from '@/theme';

/** On a wide screen the app is a centred column. */
export function Column({ children }: { children: ReactNode }) {
  const styles = useStyles();
  return (
    <View style={styles.ground}>
      <View style={styles.column}>{children}</View>
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  ground: { flex: 1, alignItems: 'center', backgroundColor: colors.background },
  column: { flex: 1, width: '100%', maxWidth: size.column },
}));
