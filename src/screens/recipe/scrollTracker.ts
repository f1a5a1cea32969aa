import { Platform, type ScrollView, type View } from 'react-native';
import { spacing } from '@/theme';

/** How far down the screen a cook is taken to be reading. */
const READING_LINE = 0.35;
/** A block is in view once this much of it shows above the dock. */
const IN_VIEW_MARGIN = 64;

export const stepName = (order: number) => `step-${order}`;

export type ScrollTracker = ReturnType<typeof createScrollTracker>;

/** Keeps track of where on the page the cook is. */
export function createScrollTracker() {
  const blocks = new Map<string, View>();
  let scroller: ScrollView | null = null;
  let anchor: { name: string; share: number; line: number } | null = null;

  const rect = (name: string) => blocks.get(name)?.getBoundingClientRect();

  /** Scrolls so that the point at `share` of a block's height is `line` below the top. */
  function bring(name: string, share: number, line: number) {
    const [block, content] = [rect(name), rect('content')];
    if (!block || !content) return;
    const y = block.top - content.top + block.height * share - line;
    scroller?.scrollTo({ y: Math.max(0, y), animated: false });
  }

  return {
    setScroller: (view: ScrollView | null) => void (scroller = view),

    /** Besides the blocks of the page, `viewport` and `content` must be marked. */
    mark(name: string, view: View | null) {
      if (view) blocks.set(name, view);
      else blocks.delete(name);
    },

    /** Returns a function that cancels its second try. */
    scrollTo(name: string) {
      bring(name, 0, spacing.sm);
      // A phone has mounted a new layout only by the next frame.
      const frame = requestAnimationFrame(() => bring(name, 0, spacing.sm));
      return () => cancelAnimationFrame(frame);
    },

    isInView(name: string) {
      const [block, viewport] = [rect(name), rect('viewport')];
      return !!block && !!viewport && block.top < viewport.bottom && block.bottom > viewport.top;
    },

    hasReached(name: string) {
      const [block, viewport] = [rect(name), rect('viewport')];
      return !!block?.height && !!viewport && block.top + IN_VIEW_MARGIN < viewport.bottom;
    },

    /** Notes what is on the reading line, before a change moves it. */
    remember() {
      const [viewport, content] = [rect('viewport'), rect('content')];
      anchor = null;
      if (!viewport || !content || content.top >= viewport.top) return;
      const line = viewport.height * READING_LINE;
      const y = viewport.top + line;
      const [nearest] = [...blocks.keys()]
        .filter((name) => name !== 'viewport' && name !== 'content')
        .flatMap((name) => {
          const block = rect(name);
          return block && block.bottom > y ? [{ name, top: block.top, height: block.height }] : [];
        })
        .sort((a, b) => a.top - b.top);
      if (nearest) anchor = { name: nearest.name, share: (y - nearest.top) / nearest.height, line };
    },

    restore() {
      if (!anchor) return;
      const { name, share, line } = anchor;
      anchor = null;
      bring(name, share, line);
      // Android scrolls before it has mounted a taller page, and so stops short the first time.
      if (Platform.OS === 'android') requestAnimationFrame(() => bring(name, share, line));
    },
  };
}
