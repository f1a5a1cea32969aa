import { useWindowDimensions } from 'react-native';
import { size, spacing, useFontScale } from '@/theme';

const LABEL = { size: 15, lineHeight: 20 };
/** The width that a bar's words need, and a dock's, at the usual text size. */
const BAR_WIDTH = 290;
const DOCK_WIDTH = 245;
const MOST_BAR_SCALE = 1.5;

/** True where things that stand side by side at the usual text size need a row each. */
export const useHasLargeText = () => useFontScale() > 1.1;

/** True where a dock's lines of text would crowd out the page. */
export const useIsTextHuge = () => useWindowDimensions().width / useFontScale() < DOCK_WIDTH;

const heightFor = (lines: number, scale: number) =>
  Math.max(size.target, Math.ceil(lines * LABEL.lineHeight * scale) + spacing.sm + 2);

/** A height that holds this many lines of a button's title at the cook's text size. */
export const useLinesHeight = (lines: number) => heightFor(lines, useFontScale());

/** A bar that lies over the page follows the cook's text size only as far as the width allows. */
export function useBarText() {
  const { width } = useWindowDimensions();
  const scale = Math.min(useFontScale(), MOST_BAR_SCALE, Math.max(1, width / BAR_WIDTH));
  return {
    style: { fontSize: LABEL.size * scale, lineHeight: LABEL.lineHeight * scale },
    twoLines: heightFor(2, scale),
    scale,
  };
}
