import { expect, test } from 'vitest';
import { acceptsPress } from '@/components/common/doubleTap';

const touch = (timeStamp, pageX = 100, pageY = 100) => ({
  timeStamp,
  nativeEvent: { pageX, pageY },
});
const click = (detail, pointerType) => ({
  timeStamp: 150,
  nativeEvent: { pageX: 100, pageY: 100, detail, pointerType },
});

test.each([
  ['a touch soon after, on the same spot', touch(450, 105), false],
  ['a later touch', touch(600), true],
  ['a touch elsewhere', touch(150, 100, 160), true],
  ['a screen reader’s tap', { timeStamp: 150, nativeEvent: {} }, true],
  ['a touch that the browser does not count as a second', click(1, 'touch'), false],
  ['a double click', click(2, 'mouse'), false],
  ['a single click', click(1, 'mouse'), true],
  ['a key', click(0, ''), true],
])('%s', (_, press, counts) => {
  acceptsPress(touch(0), 'stop');
  expect(acceptsPress(press, 'restart')).toBe(counts);
});

test('a second tap counts only on the repeatable control that took the first', () => {
  acceptsPress(touch(10_000), 'stop');
  expect(acceptsPress(touch(10_100), 'stop')).toBe(false);
  expect(acceptsPress(touch(10_200), 'more', true)).toBe(false);
  acceptsPress(touch(20_000), 'more', true);
  expect(acceptsPress(touch(20_100), 'more', true)).toBe(true);
});
