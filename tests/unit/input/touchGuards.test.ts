import { afterAll, beforeEach, expect, test, vi } from 'vitest';
import { acceptsPress, noteMoved, notePointer } from '@/components/common/touchGuards';

vi.useFakeTimers({ toFake: ['performance', 'Date'] });
beforeEach(() => void vi.advanceTimersByTime(10_000));
afterAll(() => void vi.useRealTimers());

/** Presses each control in turn, each that many ms after the last, and says which presses counted. */
const counted = (...presses) =>
  presses.map(([control, ms, { by = 'touch', repeatable = false, ...event } = {}]) => {
    vi.advanceTimersByTime(ms);
    if (by !== 'key') notePointer({ nativeEvent: { pointerType: by } });
    const nativeEvent = { pageX: 100, pageY: 100, ...event };
    return acceptsPress({ timeStamp: Date.now(), nativeEvent }, control, repeatable);
  });

test.each([
  ['a touch soon after, near the same spot', ['stop', 450, { pageX: 125 }], false],
  ['a later touch on the same control', ['stop', 500], true],
  ['a later touch on what has come under the thumb', ['resume', 600], true],
  ['a touch elsewhere', ['restart', 150, { pageY: 160 }], true],
  ['a screen reader’s tap', ['restart', 150, { pageX: undefined }], true],
  ['a touch that the browser does not count as a second', ['restart', 150, { detail: 1 }], false],
  ['a double click', ['restart', 150, { by: 'mouse', detail: 2 }], false],
  ['a single click', ['restart', 1, { by: 'mouse', detail: 1 }], true],
  ['a key', ['restart', 1, { by: 'key', detail: 0 }], true],
])('%s', (_, second, counts) => {
  expect(counted(['stop', 0], second)).toEqual([true, counts]);
});

test('a second tap counts only on the repeatable control that took the first', () => {
  const repeatable = true;
  expect(counted(['stop', 0], ['more', 200, { repeatable }])).toEqual([true, false]);
  expect(counted(['more', 900, { repeatable }], ['more', 100, { repeatable }])).toEqual([
    true,
    true,
  ]);
});

test('Enter on a radio, which comes with no native event, counts', () => {
  expect(acceptsPress({}, 'soft')).toBe(true);
});

test('a cook who keeps jabbing at the next alarm gets through', () => {
  expect(counted(['rice', 0], ['tea', 300], ['tea', 300])).toEqual([true, false, true]);
});

test('taps count after the clock has gone back', () => {
  counted(['pause', 0]);
  vi.setSystemTime(Date.now() - 3_600_000);
  expect(counted(['resume', 600])).toEqual([true]);
});

test('for half a second a touch is ignored on what has moved, and only there', () => {
  noteMoved({ top: 50, bottom: 150, left: 0, right: 390 });
  const presses = [
    ['stop', 100],
    ['pause', 100, { pageY: 200 }],
    ['stop', 299],
    ['stop', 1],
  ];
  expect(counted(...presses)).toEqual([false, true, false, true]);
});
