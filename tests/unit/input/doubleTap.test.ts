import { expect, test } from 'vitest';
import { acceptsTap, followsLastTouch } from '@/components/common/doubleTap';

test.each([
  ['soon after, on the same spot', { pageX: 105, pageY: 100, timestamp: 150 }, true],
  ['later', { pageX: 100, pageY: 100, timestamp: 400 }, false],
  ['elsewhere', { pageX: 100, pageY: 160, timestamp: 150 }, false],
  ['by a screen reader', {}, false],
])('a touch %s', (_, touch, isSecond) => {
  followsLastTouch({ pageX: 100, pageY: 100, timestamp: 0 });
  expect(followsLastTouch(touch)).toBe(isSecond);
});

test('a second tap counts only on the repeating control that took the first', () => {
  acceptsTap('stop', false);
  expect([acceptsTap('stop', true), acceptsTap('more', true, true)]).toEqual([false, false]);
  acceptsTap('more', false, true);
  expect(acceptsTap('more', true, true)).toBe(true);
});
