import { StyleSheet } from 'react-native';
import { colors } from './colors';
import { radius, spacing } from './metrics';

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
  page: { paddingHorizontal: spacing.lg, paddingTop: spacing.md, gap: spacing.md },
  card: {
    backgroundColor: colors.card,
    borderColor: colors.hairline,
    borderWidth: 1,
    borderRadius: radius.card,
  },
  chosen: { backgroundColor: colors.primary, borderColor: colors.primary },

  padded: { padding: spacing.md, gap: spacing.sm },
  snug: { padding: spacing.sm },
});
