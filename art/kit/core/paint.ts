import type { Place } from './part';

/** A colour as `#rrggbb` or `#rrggbbaa`, or a gradient. */
export type Paint = string | ((place: Place) => string);

/** A colour, or a colour with its position from 0 to 1. Bare colours are spread evenly. */
type Stop = string | [colour: string, offset: number];

function stopsOf(stops: Stop[]): string {
  return stops
    .map((stop, index) => {
      const [colour, offset] = typeof stop === 'string' ? [stop, index / (stops.length - 1)] : stop;
      return `<stop offset="${offset}" stop-color="${colour}"/>`;
    })
    .join('');
}

const gradient =
  (tag: string, attributes: string) =>
  (...stops: Stop[]): Paint =>
  (place) =>
    place.define(tag, attributes, stopsOf(stops));

/** From the middle outwards. */
export const radial = gradient('radialGradient', '');
/** From the lit side of a ball to its far edge. */
export const domed = gradient('radialGradient', 'cx=".42" cy=".39" r=".66" fx=".36" fy=".3"');
/** From top to bottom. */
export const linear = gradient('linearGradient', 'x2="0" y2="1"');
/** From the upper left to the lower right. */
export const diagonal = gradient('linearGradient', 'x2=".8" y2="1"');

/** Blends two `#rrggbb` colours: a share of 0 gives the first and 1 the second. */
export function mix(from: string, to: string, share: number): string {
  const channels = [1, 3, 5].map((start) => {
    const read = (colour: string) => parseInt(colour.slice(start, start + 2), 16);
    return Math.round(read(from) + (read(to) - read(from)) * share);
  });
  return `#${Buffer.from(channels).toString('hex')}`;
}

export const lighter = (colour: string, share = 0.3) => mix(colour, '#fffdf2', share);
export const darker = (colour: string, share = 0.3) => mix(colour, '#3a1400', share);
