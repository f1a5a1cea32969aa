import { expect, test } from 'vitest';
import { acceptsPress, notePointer } from '@/components/common/doubleTap';

let start = 0;

/** Presses each control in turn, long after the last test, and says which presses counted. */
function counted(...presses) {
  start += 10_000;
  return presses.map(([control, ms, { by = 'touch', repeatable = false, ...event } = {}]) => {
    if (by !== 'key') notePointer({ nativeEvent: { pointerType: by } });
    const nativeEvent = { pageX: 100, pageY: 100, ...event };
    return acceptsPress({ timeStamp: start + ms, nativeEvent }, control, repeatable);
  });
}

test.each([
  ['a touch soon after, near the same spot', ['stop', 450, { pageX: 125 }], false],
  ['a later touch on the same control', ['stop', 600], true],
  ['a later touch on what has come under the thumb', ['restart', 900, { pageX: 110 }], false],
  ['a later touch on the next row', ['restart', 600, { pageY: 125 }], true],
  ['a touch after a second', ['restart', 1000], true],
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
  expect(counted(['more', 0, { repeatable }], ['more', 100, { repeatable }])).toEqual([true, true]);
});

test('Enter on a radio, which comes with no native event, counts', () => {
  expect(acceptsPress({ timeStamp: start }, 'soft')).toBe(true);
});

test('a cook who keeps jabbing at the next alarm gets through', () => {
  const jabs = [400, 800, 1200].map((ms) => ['stop tea', ms]);
  expect(counted(['stop rice', 0], ...jabs)).toEqual([true, false, false, true]);
});
