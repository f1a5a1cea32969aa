import type { Paint } from './paint';
import { Part, varied, type Place } from './part';

export type Point = [x: number, y: number];

const resolve = (paint: Paint, place: Place) => (typeof paint === 'string' ? paint : paint(place));

const filled = (element: string, paint: Paint) =>
  new Part((place) => `<${element} fill="${resolve(paint, place)}"/>`);

const stroked = (element: string, paint: Paint, width: number) =>
  new Part(
    (place) =>
      `<${element} fill="none" stroke="${resolve(paint, place)}" stroke-width="${width}" stroke-linecap="round" stroke-linejoin="round"/>`,
  );

export const times = <T>(count: number, make: (index: number) => T): T[] =>
  Array.from({ length: count }, (_, index) => make(index));

/** The point at a distance from the origin, clockwise from the right. */
export function polar(distance: number, degrees: number): Point {
  const radians = (degrees * Math.PI) / 180;
  return [distance * Math.cos(radians), distance * Math.sin(radians)];
}

/** Fills SVG path data. */
export const shape = (path: string, paint: Paint) =>
  filled(`path d="${path}" fill-rule="evenodd"`, paint);

/** Strokes SVG path data. */
export const line = (path: string, paint: Paint, width: number) =>
  stroked(`path d="${path}"`, paint, width);

export const oval = (across: number, down: number, paint: Paint) =>
  filled(`ellipse rx="${across}" ry="${down}"`, paint);

export const disc = (radius: number, paint: Paint) => oval(radius, radius, paint);

export const hoop = (radius: number, paint: Paint, width: number) =>
  stroked(`circle r="${radius}"`, paint, width);

export const box = (width: number, height: number, corner: number, paint: Paint) =>
  filled(
    `rect x="${-width / 2}" y="${-height / 2}" width="${width}" height="${height}" rx="${corner}"`,
    paint,
  );

export const arc = (radius: number, from: number, to: number, paint: Paint, width: number) =>
  line(
    `M${polar(radius, from)} A${radius} ${radius} 0 ${to - from > 180 ? 1 : 0} 1 ${polar(radius, to)}`,
    paint,
    width,
  );

/** Path data for a smooth closed curve that follows the points. */
export function loop(points: Point[]): string {
  const curves = points.map(([x, y], index) => {
    const [nextX, nextY] = points[(index + 1) % points.length] ?? [x, y];
    return { control: `${x},${y}`, end: `${(x + nextX) / 2},${(y + nextY) / 2}` };
  });
  return `M${curves.at(-1)?.end}${curves.map(({ control, end }) => `Q${control} ${end}`).join('')}Z`;
}

/** A wobbly disc. More `corners` make the edge more ragged. */
export const blob = (radius: number, paint: Paint, wobble = 0.14, corners = 9) =>
  varied((random) => {
    const reach = radius / Math.cos(Math.PI / corners);
    const corner = (index: number) =>
      polar(reach * (1 + random.around(wobble)), (index * 360) / corners);
    return shape(loop(times(corners, corner)), paint);
  });
