import * as k from '../kit';

/** Its stream lands at the origin, and the jug is to the right. */
export const pouringJug = (tone: k.Tone, colour: string, width = 18) =>
  k.group(
    k.pour(colour, [105, 0], [0, 0], width),
    k
      .jug(tone, k.liquid(colour), k.shape('M-180-60L-322-4V4L-180 60Z', colour))
      .at(238, 0, 0, 0.85),
  );

export const spoonful = (colour: string) => k.spoon(k.puddle(colour, 33).stretch(1.3, 0.95));

/** A soft mound that curls up to a peak. */
export function dollop(colour: string, radius: number) {
  const shade = k.mix(colour, '#a8741c', 0.6);
  const fold = (part: k.Part) => part.puff(8, shade, 0.5).gloss(6, 0.7).shadow(5, shade, 0.5);
  return k
    .group(
      fold(k.blob(100, colour, 0.07)),
      fold(k.blob(74, colour, 0.1).at(5, -10)),
      fold(k.shape('M-48-8C-54-50-6-48 20-84C24-56 54-44 46-6C38 32-42 34-48-8Z', colour)),
      k.line('M14-64C6-36-22-24-16 10M-62 22Q-20 66 44 40', shade, 3).blur(2).fade(0.45),
    )
    .size(radius / 100)
    .upright();
}

export const MUSTARD = '#d9a92a';
export const MAYONNAISE = '#fcf0c4';

/** A checked screw top that fits the kit's jar. */
export function jarLid(tone: k.Tone) {
  const bands = k.row(7, 40, k.box(20, 260, 0, `${k.TONES[tone]}90`));
  return k
    .group(k.disc(126, k.STEEL), k.disc(117, '#fbf7ef').coat(bands, bands.turn(90)))
    .puff(5)
    .shadow(9);
}
