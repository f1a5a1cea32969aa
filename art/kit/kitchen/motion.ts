import {
  arc,
  blob,
  darker,
  group,
  line,
  polar,
  row,
  scatter,
  shape,
  varied,
  type Point,
} from '../core';

const wisp = varied((random) => {
  const sway = random.between(30, 55);
  return line(
    `M0 90C${-sway} 30 ${sway} 0 0-55S${sway / 2}-130 8-165`,
    '#ffffff',
    random.between(12, 22),
  ).at(0, random.around(30));
});

export const steam = (wisps = 3) => row(wisps, 85, wisp).blur(10).fade(0.55);

/** Curved strokes that show stirring. */
export const swirl = (radius = 150, colour = '#ffffff') =>
  group(
    arc(radius, 110, 230, colour, 6),
    arc(radius * 0.78, 150, 290, colour, 5),
    arc(radius * 0.55, 60, 200, colour, 4),
    arc(radius * 0.92, -10, 70, colour, 5),
  )
    .blur(1)
    .fade(0.6);

/** A clockwise arrow, for turning, folding or flipping. Mirror it with `stretch(-1, 1)`. */
export const arrow = (radius: number, from: number, to: number) =>
  group(
    arc(radius, from, to, '#fffaf0', 9),
    line('M-17-18L0 2L17-18', '#fffaf0', 9).at(...polar(radius, to), to),
  ).shadow(3);

/** A stream from a spout to where it lands. */
export function pour(colour: string, [fromX, fromY]: Point, [toX, toY]: Point, width = 20) {
  const length = Math.hypot(fromX - toX, fromY - toY);
  const angle = (Math.atan2(fromY - toY, fromX - toX) * 180) / Math.PI;
  const middle = length / 2;
  const stream = shape(
    `M0 ${-width * 0.35}Q${middle} ${-width * 0.2 - 12} ${length} ${-width * 0.6}q${width} ${width * 0.6} 0 ${width * 1.2}Q${middle} ${width * 0.2 - 12} 0 ${width * 0.35}Z`,
    colour,
  );
  return group(blob(width * 1.5, colour), stream)
    .puff(3, darker(colour), 0.4)
    .gloss(3)
    .shadow(4, darker(colour, 0.6), 0.3)
    .at(toX, toY, angle);
}

/** A zigzag of sauce or syrup. */
export const drizzle = (colour: string, width = 240, height = 150, thickness = 8) =>
  varied((random) => {
    const bends = [-0.3, -0.1, 0.1, 0.3, 0.5].map((along, index) => {
      const reach = (index % 2 ? 1 : -1) * height * random.between(0.8, 1.1);
      return `Q${(along - 0.1) * width} ${reach} ${along * width} 0`;
    });
    return line(`M${-width / 2} 0${bends.join('')}`, colour, thickness)
      .gloss(thickness / 4)
      .shadow(2, darker(colour));
  });

export const drops = (colour: string, count = 8, radius = 120) =>
  scatter(count, radius, blob(7, colour), blob(4, colour)).gloss(2).shadow(1.5, darker(colour));
