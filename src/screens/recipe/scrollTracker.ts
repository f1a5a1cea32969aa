import { Platform, type ScrollView, type View } from 'react-native';
import { spacing } from '@/theme';

/** How far down the screen a cook is taken to be reading. */
const READING_LINE = 0.35;
/** A block is in view once this much of it shows above the dock. */
const IN_VIEW_MARGIN = 64;
const TOP_LINE = spacing.sm;

export const stepName = (order: number) => `step-${order}`;

export type ScrollTracker = ReturnType<typeof createScrollTracker>;

/** Keeps track of where on the page the cook is. */
export function createScrollTracker() {
  const blocks = new Map<string, View>();
  let scroller: ScrollView | null = null;
  let anchor: { name: string; share: number; line: number } | null = null;
  let pinned: string | null = null;
  let lastRead: string | undefined;
  let retryFrame = 0;

  const rect = (name: string) => blocks.get(name)?.getBoundingClientRect();

  /** The page's blocks, from the top down. */
  const measureBlocks = () =>
    [...blocks]
      .filter(([name]) => name !== 'viewport' && name !== 'content')
      .map(([name, view]) => {
        const { top, bottom, height } = view.getBoundingClientRect();
        return { name, top, bottom, height };
      })
      .sort((a, b) => a.top - b.top);

  /** Scrolls so that the point at `share` of a block's height is `line` below the top. */
  function alignBlock(name: string, share: number, line: number) {
    const [block, content] = [rect(name), rect('content')];
    if (!block || !content) return;
    const y = block.top - content.top + block.height * share - line;
    scroller?.scrollTo({ y: Math.max(0, y), animated: false });
  }

  function scrollTo(name: string) {
    if (!blocks.has(name)) return;
    pinned = name;
    alignBlock(name, 0, TOP_LINE);
    // A phone has mounted a new layout only by the next frame.
    cancelAnimationFrame(retryFrame);
    if (Platform.OS !== 'web')
      retryFrame = requestAnimationFrame(() => alignBlock(name, 0, TOP_LINE));
  }

  return {
    setScroller: (view: ScrollView | null) => void (scroller = view),

    /** Besides the blocks of the page, `viewport` and `content` must be registered. */
    register(name: string, view: View | null) {
      if (view) blocks.set(name, view);
      else blocks.delete(name);
    },

    scrollTo,
    showStep: (order: number) => scrollTo(stepName(order)),
    showLastRead: () => void (lastRead && scrollTo(lastRead)),

    /** Call when the page has scrolled. Returns the names of the blocks in view. */
    updateVisibleBlocks() {
      const viewport = rect('viewport');
      // A browser gives a covered screen no size.
      if (!viewport?.height) return [];
      const inView = measureBlocks().filter(
        ({ top, bottom }) => top < viewport.bottom && bottom > viewport.top,
      );
      lastRead = inView.find(({ bottom }) => bottom > viewport.top + IN_VIEW_MARGIN)?.name;
      return inView.map(({ name }) => name);
    },

    /** Call when the cook may have scrolled, which lets go of a block that was brought to the top. */
    unpinIfScrolled() {
      const [block, viewport] = [pinned && rect(pinned), rect('viewport')];
      if (block && viewport?.height && Math.abs(block.top - viewport.top - TOP_LINE) > 2)
        pinned = null;
    },

    hasReached(name: string) {
      const [block, viewport] = [rect(name), rect('viewport')];
      return !!block?.height && !!viewport && block.top + IN_VIEW_MARGIN < viewport.bottom;
    },

    /** Notes what is on the reading line, before a change moves it. */
    remember() {
      const [viewport, content] = [rect('viewport'), rect('content')];
      anchor = null;
      if (pinned || !viewport || !content || content.top >= viewport.top) return;
      const line = viewport.height * READING_LINE;
      const y = viewport.top + line;
      const nearest = measureBlocks().find(({ bottom }) => bottom > y);
      if (nearest) anchor = { name: nearest.name, share: (y - nearest.top) / nearest.height, line };
    },

    /** Call when the page has changed its size, as it also does when a font arrives late. */
    restore() {
      if (pinned) alignBlock(pinned, 0, TOP_LINE);
      if (!anchor) return;
      const { name, share, line } = anchor;
      anchor = null;
      alignBlock(name, share, line);
      // Android scrolls before it has mounted a taller page, and so stops short the first time.
      if (Platform.OS === 'android') requestAnimationFrame(() => alignBlock(name, share, line));
    },
  };
}
