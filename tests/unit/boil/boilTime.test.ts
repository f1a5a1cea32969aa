import fc from 'fast-check';
import { expect, test } from 'vitest';
import { donenessLevels } from '@/content/doneness';
import { boilTime } from '@/domain/boil/boilTime';
import { yolkStage } from '@/domain/boil/yolkStage';
import { sumText } from '@/screens/boil/sumText';

const egg = (size, start, altitudeMetres = 0, tasteSec = 0) => ({
  size,
  start,
  altitudeMetres,
  tasteSec,
});

test.each([
  [390, egg('L', 'fridge'), 480, '6:30 + 0:30 large + 1:00 fridge'],
  [390, egg('M', 'room'), 390, '6:30'],
  [240, egg('S', 'room'), 210, '4:00 − 0:30 small'],
  [450, egg('M', 'room', 1000), 495, '7:30 + 0:45 altitude'],
  [450, egg('M', 'room', 1600), 530, '7:30 + 1:20 altitude'],
  [450, egg('M', 'room', 1600, 15), 545, '7:30 + 1:20 altitude + 0:15 adjusted'],
  [390, egg('M', 'fridge', 0, -60), 390, '6:30 + 1:00 fridge − 1:00 adjusted'],
  [390, egg(58, 'fridge'), 450, '6:30 + 1:00 fridge'],
  [390, egg(63, 'fridge'), 465, '6:30 + 0:15 for 63 g + 1:00 fridge'],
  [390, egg(68, 'fridge'), 480, '6:30 + 0:30 for 68 g + 1:00 fridge'],
  [390, egg(80, 'fridge'), 535, '6:30 + 1:25 for 80 g + 1:00 fridge'],
  [390, egg(40, 'room'), 320, '6:30 − 1:10 for 40 g'],
])('%i s with %j takes %i s', (base, conditions, seconds, sum) => {
  expect(boilTime(base, conditions)).toMatchObject({ seconds, clamped: false });
  expect(sumText(base, conditions, 'metric')).toBe(sum);
});

test('the time is clamped at both ends, and says so', () => {
  expect(boilTime(660, egg('L', 'fridge', 3000))).toMatchObject({ seconds: 900, clamped: true });
  expect(boilTime(190, egg('S', 'room'))).toMatchObject({ seconds: 180, clamped: true });
});

test('a 100 g egg is held at 15:00', () => {
  expect(sumText(660, egg(100, 'fridge'), 'metric')).toBe(
    '11:00 + 4:10 for 100 g + 1:00 fridge, held at 15:00',
  );
});

test('with US measures the sum uses the carton’s words', () => {
  const sums = ['S', 'L'].map((size) => sumText(390, egg(size, 'room'), 'us'));
  expect(sums).toEqual(['6:30 − 0:30 medium', '6:30 + 0:30 extra-large']);
});

test('a heavier egg never takes less time, nor leaps by more than 15 s a gram', () => {
  for (const { baseSeconds } of donenessLevels) {
    for (let grams = 35; grams < 100; grams++) {
      const [less, more] = [grams, grams + 1].map(
        (size) => boilTime(baseSeconds, egg(size, 'fridge')).seconds,
      );
      expect([0, 5, 10, 15]).toContain(more - less);
    }
  }
});

test('taste comes before the clamp, and the sum says where it was held', () => {
  expect(sumText(240, egg('S', 'room', 0, -60), 'metric')).toBe(
    '4:00 − 0:30 small − 1:00 adjusted, held at 3:00',
  );
});

test('at 12,000 ft a large egg that is 17 s over Just set is still Just set', () => {
  const conditions = egg('L', 'fridge', 3657.6);
  const elapsed = boilTime(510, conditions).seconds + 17;
  expect(yolkStage(donenessLevels, conditions, elapsed).level).toBe(5);
});

test('a firmer yolk or a higher kitchen never takes less time', () => {
  const metres = fc.integer({ min: 0, max: 5400 });
  fc.assert(
    fc.property(
      fc.constantFrom('S', 'M', 'L'),
      fc.constantFrom('fridge', 'room'),
      metres,
      (size, start, altitude) => {
        const timesAt = (height) =>
          donenessLevels.map(
            ({ baseSeconds }) => boilTime(baseSeconds, egg(size, start, height)).seconds,
          );
        const [low, high] = [timesAt(altitude), timesAt(altitude + 100)];
        expect(low).toEqual([...low].sort((a, b) => a - b));
        expect(
          low.every((time, index) => time % 5 === 0 && time <= high[index] && time <= 900),
        ).toBe(true);
      },
    ),
    { seed: 7 },
  );
});

test.each([
  [0, 0, 0],
  [150, 0, 0.5],
  [450, 3, 0],
  [480, 3, 0.5],
  [5000, 7, 0],
])('after %i s a fridge-cold egg has reached level %i', (elapsed, level, towardsNext) => {
  expect(yolkStage(donenessLevels, egg('M', 'fridge'), elapsed)).toEqual({ level, towardsNext });
});
