import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { layout, makeStyles, radius, shadows, spacing } from '@/theme';

interface Props {
  details?: ReactNode;
  /** The main actions. */
  children: ReactNode;
}

/** Keeps a screen's main actions under the thumb. */
export function Dock({ details, children }: Props) {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  return (
    <View style={[styles.dock, { paddingBottom: Math.max(bottom, spacing.ms) }]}>
      <View style={[layout.column, layout.stack, styles.content]}>
        {details}
        <View style={layout.wrap}>{children}</View>
      </View>
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  dock: {
    // The page shows behind the rounded corners.
    marginTop: -radius.bar,
    paddingTop: spacing.ms,
    backgroundColor: colors.sheet,
    borderTopLeftRadius: radius.bar,
    borderTopRightRadius: radius.bar,
    boxShadow: shadows.bar,
  },
  content: { paddingHorizontal: spacing.lg },
}));
