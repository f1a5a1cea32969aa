import { size, spacing, useFontScale } from '@/theme';

const LABEL_LINE_HEIGHT = 20;

/** True where things that stand side by side at the usual text size need a row each. */
export const useHasLargeText = () => useFontScale() > 1.1;

/** A height that holds this many lines of a button's title at the cook's text size. */
export const useLinesHeight = (lines: number) =>
  Math.max(size.target, Math.ceil(lines * LABEL_LINE_HEIGHT * useFontScale()) + spacing.sm + 2);
