import type { ReactNode } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { layout, makeStyles, radius, shadows, spacing } from '@/theme';

/** With large text the details scroll, so that the page itself keeps room. */
const DETAILS_SHARE_OF_HEIGHT = 0.25;

interface Props {
  details?: ReactNode;
  /** The main actions. */
  children: ReactNode;
}

/** Keeps a screen's main actions under the thumb. */
export function Dock({ details, children }: Props) {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const maxHeight = useWindowDimensions().height * DETAILS_SHARE_OF_HEIGHT;
  return (
    <View style={[styles.dock, { paddingBottom: Math.max(bottom, spacing.md) }]}>
      {details && (
        <ScrollView style={{ maxHeight }} contentContainerStyle={[styles.inset, layout.stack]}>
          {details}
        </ScrollView>
      )}
      <View style={[layout.wrap, styles.inset]}>{children}</View>
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  dock: {
    // The page shows behind the rounded corners.
    marginTop: -radius.bar,
    paddingTop: spacing.md,
    gap: spacing.sm,
    backgroundColor: colors.sheet,
    borderTopLeftRadius: radius.bar,
    borderTopRightRadius: radius.bar,
    boxShadow: shadows.bar,
  },
  inset: { paddingHorizontal: spacing.lg },
}));
