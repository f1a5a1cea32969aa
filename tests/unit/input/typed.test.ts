import { expect, test } from 'vitest';
import { parseAltitude } from '@/domain/input/altitude';
import { parseDuration } from '@/domain/input/duration';
import { textLength } from '@/domain/input/text';
import { parseWeight } from '@/domain/input/weight';
import { clockText } from '@/domain/timers/clockText';
import { t } from '@/i18n';

test.each([
  ['8', '', 480],
  ['', '1', 1],
  ['1,5', '', 90],
  [' 1.5 ', ' 15', 105],
  [',5', '', 30],
  ['５', '', 300],
  ['5 MIN', '30s', 330],
  ['', '90', 90],
  ['١٠', '', 600],
  ['۷٫۵', '', 450],
  ['', '३०', 30],
  ['5:49', '', 349],
  [' ٥ : ٤٩ ', '', 349],
  ['1:30:00', '', 5400],
  ['7½', '', 450],
  ['7 1/2 min', '', 450],
  ['¾', '', 45],
  ['7.25', '', 435],
  ['7,75', '', 465],
  ['7.00', '', 420],
  ['1440', '0', 86_400],
])('%j minutes and %j seconds are %i s', (minutes, seconds, value) => {
  expect(parseDuration(minutes, seconds)).toEqual({ ok: true, value });
});

test.each([
  ['', '', 'minutes', 'tooShort'],
  ['0', '0,4', 'seconds', 'tooShort'],
  ['1440', '1', 'minutes', 'tooLong'],
  ['9'.repeat(20), '', 'minutes', 'tooLong'],
  ['-5', '', 'minutes', 'negative'],
  ['5', 'abc', 'seconds', 'notANumber'],
  ['1e3', '', 'minutes', 'notANumber'],
  ['5:7', '', 'minutes', 'notANumber'],
  ['5:60', '', 'minutes', 'notANumber'],
  ['71/2', '', 'minutes', 'notANumber'],
  ['1/0', '', 'minutes', 'notANumber'],
  ['min', '', 'minutes', 'notANumber'],
  ['1,000', '', 'minutes', 'ambiguous'],
])('%j minutes and %j seconds are refused', (minutes, seconds, field, cause) => {
  expect(parseDuration(minutes, seconds)).toEqual({ ok: false, fault: { field, cause } });
});

test.each([
  ['7.30', 450, 438],
  [' 7,20 min', 440, 432],
  ['7.50', 470, 450],
  ['٧٫٠٥', 425, 423],
])('%j minutes could be %i s or %i s', (minutes, asClockSec, asDecimalSec) => {
  expect(parseDuration(minutes, '').fault).toEqual({
    field: 'minutes',
    cause: 'twoReadings',
    asClockSec,
    asDecimalSec,
  });
});

test.each([
  ['72,5', { value: 72.5 }],
  [' 72 G ', { value: 72 }],
  ['35', { value: 35 }],
  ['100 grams', { value: 100 }],
  ['11', { fault: 'tooLight' }],
  ['140', { fault: 'tooHeavy' }],
  ['2 oz', { fault: 'notANumber' }],
])('a weight of %j gives %j', (typed, result) => {
  expect(parseWeight(typed)).toMatchObject(result);
});

test.each([
  ['', 'm', 0],
  ['1,600', 'm', 1600],
  ['1.600', 'm', 1600],
  [' 1 600 M ', 'ft', 1600],
  ['1600,5', 'm', 1600.5],
  ['-28', 'm', 0],
  ['−1,400 ft', 'm', 0],
  ['5000', 'ft', 1524],
  ['5,000 ft', 'm', 1524],
])('altitude %j in a field of %s is %d m', (typed, unit, value) => {
  expect(parseAltitude(typed, unit)).toEqual({ ok: true, value });
});

test.each([
  ['5501', 'tooHigh'],
  ['-x', 'notANumber'],
  ['1,6 km', 'notANumber'],
])('altitude %j is refused', (typed, fault) => {
  expect(parseAltitude(typed, 'm')).toEqual({ ok: false, fault });
});

test('100,000 digits are refused before they are read', () => {
  const digits = `${'9'.repeat(100_000)}x`;
  expect(parseDuration(digits, '').fault).toEqual({ field: 'minutes', cause: 'overlong' });
  expect(parseAltitude(digits, 'm').fault).toBe('overlong');
});

test('an emoji is one character, but piled-up accents cannot hide a novel', () => {
  expect(textLength('👨‍👩‍👧‍👦🇫🇷e\u0301')).toBe(3);
  expect(textLength('👩🏽‍❤️‍💋‍👨🏿'.repeat(200))).toBe(200);
  expect(textLength(`e${'\u0301'.repeat(5000)}`)).toBeGreaterThan(200);
});

test.each([
  [0, '0:00'],
  [480, '8:00'],
  [3599, '59:59'],
  [5400, '1:30:00'],
])('%i s reads %s', (seconds, text) => expect(clockText(seconds)).toBe(text));

test.each(['{{label}}', '$t(common.back)', "$& $' <b>x</b> & y"])(
  'the label %j stays text',
  (label) => {
    expect(t('timers.undoable.close', { label })).toBe(`Closed: ${label}`);
  },
);
