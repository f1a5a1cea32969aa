import { jest } from '@jest/globals';

/**
 * Jest lays nothing out. Here every view is the size of the window, and whatever is inside a scroll
 * view lies just below it until that has been scrolled to its end.
 */
export function fakeLayout({ display }) {
  const { ScrollView, View } = jest.requireActual('react-native');
  const scrolled = new WeakSet();

  function scrollerAround(fiber) {
    if (!fiber) return null;
    return fiber.stateNode instanceof ScrollView ? fiber.stateNode : scrollerAround(fiber.return);
  }

  View.prototype.getBoundingClientRect = function () {
    const { width, height } = display;
    const scroller = scrollerAround(this._reactInternals);
    const top = scroller && !scrolled.has(scroller) ? height : 0;
    return { x: 0, y: top, width, height, top, left: 0, right: width, bottom: top + height };
  };

  return {
    scrollToEnd({ instance, props }, handlers) {
      const { width, height } = display;
      const nativeEvent = {
        contentOffset: { x: 0, y: height },
        contentSize: { width, height: height * 2 },
        layoutMeasurement: { width, height },
      };
      // A list draws more than its first rows only once it knows these.
      props.onLayout?.({ nativeEvent: { layout: { x: 0, y: 0, width, height } } });
      props.onContentSizeChange?.(width, height * 2);
      scrolled.add(instance);
      for (const handler of handlers) {
        props[handler]?.({ nativeEvent, timeStamp: performance.now() });
      }
    },
  };
}
