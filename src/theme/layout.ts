import { StyleSheet } from 'react-native';
import { TEXT_COLORS, type TextColor } from './colors';
import { radius, size, spacing } from './metrics';
import { makeStyles } from './ThemeProvider';

/** The arrangements that nearly every screen needs. */
export const layout = StyleSheet.create({
  fill: { flex: 1 },
  shrink: { flexShrink: 1 },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.ms },
  tightRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  wrap: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  stack: { gap: spacing.sm },
  centred: { alignItems: 'center', justifyContent: 'center' },
  centredText: { textAlign: 'center' },
  /** On a wide screen, content keeps to a width that reads well. */
  column: { width: '100%', maxWidth: size.column, alignSelf: 'center' },
  page: { paddingHorizontal: spacing.lg, paddingTop: spacing.md, gap: spacing.md },
  padded: { padding: spacing.md, gap: spacing.sm },
  compact: { padding: spacing.sm },
});

export const useSurfaces = makeStyles((colors) => ({
  bar: { backgroundColor: colors.bar },
  card: {
    backgroundColor: colors.card,
    borderColor: colors.border,
    borderWidth: 1,
    borderRadius: radius.card,
  },
  selected: { backgroundColor: colors.primary, borderColor: colors.primary },
  ringing: { backgroundColor: colors.accent, borderColor: colors.accent },
}));

/** A browser gives these a class each, which is quicker than a style on every text. */
export const useTextColors = makeStyles(
  (colors) =>
    Object.fromEntries(TEXT_COLORS.map((name) => [name, { color: colors[name] }])) as Record<
      TextColor,
      { color: string }
    >,
);
