import * as filters from './filters';
import { seededRandom, type Random } from './random';

/** What a part knows of its place in the picture. */
export interface Place {
  seed: string;
  angle: number;
  scale: number;
  /** Adds an element to the picture's definitions and returns a reference to it. */
  define(tag: string, attributes: string, content: string): string;
}

const SHADOW = '#2e1608';
const EVERYWHERE = 'maskUnits="userSpaceOnUse" x="-2000" y="-2000" width="4000" height="4000"';
// Drawing time grows with a filter's region, so its margin is kept slim.
const REGION = 'x="-12%" y="-12%" width="124%" height="124%"';

/** The margin is a share of the bounding box, so a small or thin part is padded to fit a blur. */
const padding = (softness: number) =>
  `<circle r="${Math.max(70, softness * 11)}" fill-opacity="0"/>`;

/** A piece of a picture, drawn around its own origin. Every method returns a new part. */
export class Part {
  constructor(readonly draw: (place: Place) => string) {}

  /** Scales, then turns clockwise in degrees, then moves. */
  at(x: number, y: number, turn = 0, size = 1): Part {
    return new Part((place) => {
      const inner = this.draw({ ...place, angle: place.angle + turn, scale: place.scale * size });
      return `<g transform="translate(${x} ${y}) rotate(${turn}) scale(${size})">${inner}</g>`;
    });
  }

  turn(degrees: number): Part {
    return this.at(0, 0, degrees);
  }

  size(factor: number): Part {
    return this.at(0, 0, 0, factor);
  }

  stretch(across: number, down: number): Part {
    return this.wrapped(`transform="scale(${across} ${down})"`);
  }

  /** Ignores every turn around it, so that a painted highlight keeps facing the light. */
  upright(): Part {
    return new Part((place) => this.turn(-place.angle).draw(place));
  }

  /** Looks the same wherever this name is used, in any picture. */
  seed(name: string): Part {
    return new Part((place) => this.draw({ ...place, seed: name }));
  }

  fade(opacity: number): Part {
    return this.wrapped(`opacity="${opacity}"`);
  }

  /** Shows only where `stencil` has paint. */
  within(stencil: Part): Part {
    return new Part((place) => {
      const mask = place.define('mask', `${EVERYWHERE} mask-type="alpha"`, stencil.draw(place));
      return this.wrapped(`mask="${mask}"`).draw(place);
    });
  }

  /** Paints `layers` on this part, cut to its outline. */
  coat(...layers: Part[]): Part {
    return new Part((place) => {
      const coating = group(...layers).within(this);
      return this.draw(place) + coating.draw(place);
    });
  }

  blur(softness: number): Part {
    return this.filtered(filters.blur(softness), softness);
  }

  shadow(height = 6, colour = SHADOW, opacity = 0.4): Part {
    return this.filtered(filters.shadow(height, colour, opacity), height);
  }

  /** Rounds the edges like a cushion. */
  puff(depth: number, shade = '#7a4415', opacity = 0.45): Part {
    return this.filtered(filters.relief(depth, shade, opacity), Math.abs(depth));
  }

  hollow(depth: number, shade = SHADOW, opacity = 0.4): Part {
    return this.puff(-depth, shade, opacity);
  }

  /** Covers the surface in lit bumps about `size` apart. */
  rough(size: number, depth = 0.4): Part {
    return this.filtered(filters.bumps(size, depth));
  }

  /** Sprinkles wet highlights about `size` apart. */
  wet(size = 30, strength = 0.7): Part {
    return this.filtered(filters.glints(size, strength));
  }

  /** Runs a highlight along the edges that face the light. */
  gloss(depth = 6, strength = 0.8): Part {
    return this.filtered(filters.gloss(depth, strength), depth);
  }

  /** Adds cloudy patches, such as browning, over roughly `cover` (0 to 1) of the surface. */
  mottle(colour: string, size: number, cover = 0.4, opacity = 0.8): Part {
    return this.filtered(filters.patches(colour, size, size, cover, opacity));
  }

  /** Adds long level streaks, such as wood grain. */
  streak(colour: string, opacity = 0.3): Part {
    return this.filtered(filters.patches(colour, 420, 13, 0.4, opacity));
  }

  private wrapped(attributes: string): Part {
    return new Part((place) => `<g ${attributes}>${this.draw(place)}</g>`);
  }

  /** Filters run upright, so that light and shadow agree however a part is turned. */
  private filtered(filter: filters.Filter, softness = 0): Part {
    return new Part((place) => {
      const content = this.draw(place);
      const noiseSeed = Math.floor(seededRandom(place.seed).between(0, 9999));
      const reference = place.define('filter', REGION, filter({ scale: place.scale, noiseSeed }));
      const turned = `<g transform="rotate(${place.angle})">${content}</g>`;
      return `<g transform="rotate(${-place.angle})"><g filter="${reference}">${padding(softness)}${turned}</g></g>`;
    });
  }
}

/** Stacks parts, the first at the bottom. Each has its own seed, so editing one moves no other. */
export function group(...parts: Part[]): Part {
  return new Part((place) =>
    parts.map((part, index) => part.draw({ ...place, seed: `${place.seed}/${index}` })).join(''),
  );
}

/** A part that differs in each place where it is used, and is the same on every run. */
export function varied(build: (random: Random) => Part): Part {
  return new Part((place) =>
    build(seededRandom(place.seed)).draw({ ...place, seed: `${place.seed}~` }),
  );
}

/** An SVG document with the origin in its middle, at `scale` pixels to a unit. */
export function toSvg(part: Part, seed: string, width: number, height: number, scale = 1): string {
  const ids = new Map<string, string>();
  let definitions = '';
  const define: Place['define'] = (tag, attributes, content) => {
    const element = `${attributes}>${content}</${tag}>`;
    if (!ids.has(element)) {
      definitions += `<${tag} id="d${ids.size}" ${element}`;
      ids.set(element, `d${ids.size}`);
    }
    return `url(#${ids.get(element)})`;
  };
  const body = part.at(width / 2, height / 2, 0, scale).draw({ seed, angle: 0, scale: 1, define });
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}" color-interpolation-filters="sRGB"><defs>${definitions}</defs>${body}</svg>`;
}
