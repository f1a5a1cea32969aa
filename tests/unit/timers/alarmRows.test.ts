import { expect, test } from 'vitest';
import { nextAlarmRows } from '@/domain/timers/alarmRows';

const [a, b, c] = ['a', 'b', 'c'].map((id, index) => ({
  id,
  endsAt: new Date(index).toISOString(),
}));

test.each([
  ['the first to ring comes first', [], [c, b, a], [a, b]],
  ['a later alarm moves no row', [b], [a, b], [b, a]],
  ['a stopped row keeps its place', [a, b], [b], [a, b]],
  ['an alarm that did not fit takes it', [a, b], [b, c], [c, b]],
  ['all go with the last Stop', [a, b], [], []],
])('%s', (_, before, ringing, after) => {
  expect(nextAlarmRows(before, ringing, 2)).toEqual(after);
});

test('the timer that a screen shows gets no row, but keeps one that it has', () => {
  expect(nextAlarmRows([], [a, b], 2, 'a')).toEqual([b]);
  expect(nextAlarmRows([b], [b], 2, 'b')).toEqual([b]);
});
