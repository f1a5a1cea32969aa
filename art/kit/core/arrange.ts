import { group, varied, type Part } from './part';
import type { Random } from './random';
import { polar, times, type Point } from './shapes';

/** A radius, or the half width and half height of an oval. */
export type Area = number | [across: number, down: number];

const TRIES_FOR_A_FREE_SPOT = 4;

/** Keeps the roomiest of a few tries for each spot, which avoids clumps without making a grid. */
function looseSpots(random: Random, count: number, area: Area): Point[] {
  const [across, down] = typeof area === 'number' ? [area, area] : area;
  const spots: Point[] = [];
  const trySpot = () => {
    const [x, y] = polar(Math.sqrt(random.between(0, 1)), random.between(0, 360));
    const spot: Point = [x * across, y * down];
    const gaps = spots.map((other) => Math.hypot(other[0] - spot[0], other[1] - spot[1]));
    return { spot, room: Math.min(...gaps) };
  };
  while (spots.length < count) {
    const tries = times(TRIES_FOR_A_FREE_SPOT, trySpot);
    spots.push(tries.reduce((best, next) => (next.room > best.room ? next : best)).spot);
  }
  return spots;
}

/** Strews a mix of the items over an area, at random angles and slightly different sizes. */
export const scatter = (count: number, area: Area, ...items: Part[]) =>
  varied((random) =>
    group(
      ...looseSpots(random, count, area).map(([x, y]) =>
        random.pick(items).at(x, y, random.between(0, 360), random.between(0.75, 1.2)),
      ),
    ),
  );

/** Spaces copies round a circle, each with its right-hand side pointing outwards. */
export const ring = (count: number, radius: number, item: Part) =>
  group(...times(count, (index) => item.at(radius, 0).turn((index * 360) / count)));

/** Spaces copies round a circle as a cook would: a little out of place, at any angle. */
export const cluster = (count: number, radius: number, item: Part) =>
  ring(
    count,
    radius,
    varied((random) => item.at(random.around(6), random.around(6), random.around(180))),
  ).turn(-50);

/** Rows and columns of copies, centred on the origin. */
export const grid = (columns: number, rows: number, gapX: number, gapY: number, item: Part) =>
  group(
    ...times(columns * rows, (index) =>
      item.at(
        ((index % columns) - (columns - 1) / 2) * gapX,
        (Math.floor(index / columns) - (rows - 1) / 2) * gapY,
      ),
    ),
  );

export const row = (count: number, gap: number, item: Part) => grid(count, 1, gap, 0, item);

/** Stacks ever smaller layers into a mound. */
export const pile = (radius: number, layer: (radius: number) => Part) =>
  group(...[1, 0.9, 0.68, 0.4].map((reach) => layer(radius * reach)));
