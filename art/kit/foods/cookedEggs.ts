import {
  blob,
  darker,
  disc,
  domed,
  group,
  hoop,
  lighter,
  line,
  mix,
  oval,
  pile,
  radial,
  scatter,
  shape,
  varied,
} from '../core';
import { eggShape, glint, yolk } from './rawEggs';

const WHITE = '#fffdf7';
const WHITE_SHADE = '#b99a68';

/** The set white of an egg cooked out of its shell. */
export const setWhite = (radius = 100) =>
  group(
    blob(radius, '#fdf8ea', 0.13, 11).rough(48, 0.13).puff(4, WHITE_SHADE),
    blob(radius * 0.66, WHITE)
      .puff(6, WHITE_SHADE, 0.3)
      .gloss(5)
      .blur(1.3),
  );

/** About 110 in radius. A crisp one has a lacy brown edge. */
export const friedEgg = (edge: 'crisp' | 'soft' = 'crisp') =>
  varied((random) => {
    // The frill shares the white's seed, so that it follows the same outline.
    const outline = `white ${random.between(0, 1)}`;
    const frill = group(
      blob(109, '#dfa246', 0.13, 11).seed(`${outline}/0`),
      blob(103, '#dfa246', 0.11, 60),
    )
      .mottle('#8a4210', 13, 0.5, 0.9)
      .rough(9, 0.6);
    const white = setWhite().seed(outline);
    const browned = white.coat(disc(112, radial(['#e9b25800', 0.72], '#dc9a3cd0')));
    return group(
      (edge === 'crisp' ? group(frill, browned) : white).shadow(3),
      yolk().at(random.around(12), random.around(12)),
    );
  });

/** An egg set in a sauce of the given colour, which laps over its edge. */
export const nestledEgg = (sauceColour: string) =>
  group(
    blob(75, mix(sauceColour, '#ffc070', 0.5), 0.16, 14).blur(4),
    setWhite(69).coat(
      hoop(76, mix(sauceColour, '#f79a2a', 0.4), 20)
        .blur(5)
        .fade(0.7),
    ),
    yolk(31),
  );

export const poachedEgg = () =>
  group(
    blob(76, '#f7f0df', 0.16, 14).stretch(1.12, 0.92).rough(26, 0.25).puff(5, WHITE_SHADE),
    blob(66, WHITE, 0.07)
      .stretch(1.1, 0.95)
      .coat(
        disc(34, '#fcd98a').blur(13),
        line('M-62 14Q-38 52 14 52M-30-50Q24-62 58-18', '#d9c7a1', 3).blur(1.8),
      )
      .puff(14, WHITE_SHADE, 0.55)
      .gloss(9)
      .shadow(3, WHITE_SHADE),
  ).shadow(6);

/** Yolk running downwards from a cut at the origin. */
export const runningYolk = () =>
  shape(
    'M-30-8C-24-34 24-34 30-8C32 14 14 24 18 48C22 66 50 68 46 90C40 114-38 116-44 92C-48 72-16 68-16 46C-16 26-34 16-30-8Z',
    domed('#ffbb22', '#f9990a', '#ec8004'),
  )
    .puff(4, '#c25a00')
    .gloss(5, 1)
    .shadow(2.5, '#8a4400');

/** Soft folds of scrambled egg. */
export function curds(radius = 130, colour = '#fcd04a', size = 22) {
  const folds = [colour, lighter(colour, 0.2), mix(colour, '#f9b420', 0.4)].map((shade) =>
    blob(size, shade, 0.3, 10).stretch(1.25, 0.85),
  );
  return pile(radius, (reach) =>
    scatter(Math.ceil((reach / size) ** 2 * 0.95), reach, ...folds)
      .puff(size / 5, '#d98a0a', 0.55)
      .shadow(size / 8, '#9a5600', 0.42),
  )
    .rough(size, 0.25)
    .wet(size, 0.5);
}

/** From raw (0) to fully set (7): the set yolk's colour, and the radius of its soft heart. */
const YOLK_STAGES = [
  { set: '#f9a812', heart: 37 },
  { set: '#f9a812', heart: 37 },
  { set: '#f9b122', heart: 35 },
  { set: '#fac63e', heart: 29 },
  { set: '#fbc638', heart: 23 },
  { set: '#fbbd25', heart: 12 },
  { set: '#f8d04e', heart: 0 },
  { set: '#f4dd80', heart: 0 },
] as const;

export type Doneness = 0 | 1 | 2 | 3 | 4 | 5 | 6 | 7;

const SPILLS: Partial<Record<Doneness, string>> = {
  1: 'M-37 0A37 37 0 0 1 37 0C37 18 26 24 30 36C36 50 18 62 0 62C-20 62-38 50-30 36C-25 25-37 18-37 0Z',
  2: 'M-35 0A35 35 0 0 1 35 0C35 18 22 27 14 33C9 38 14 52 3 53C-9 53-4 40-10 34C-22 30-35 20-35 0Z',
};

function cutYolk(doneness: Doneness) {
  if (doneness === 0) return yolk(36);
  const { set, heart } = YOLK_STAGES[doneness];
  const firm = disc(37, set)
    .rough(doneness === 7 ? 6 : 4.5, doneness * 0.045)
    .hollow(1.5, '#a8700a');
  const spill = SPILLS[doneness];
  if (spill) {
    const flowing = shape(spill, domed('#ffb81c', '#f9950a', '#ea7503')).puff(2.5, '#c25200');
    return group(firm, flowing.shadow(1.5, '#8a4400'), glint(36));
  }
  if (doneness === 3) {
    return group(
      firm,
      blob(heart, radial('#e56a02', ['#f0820a', 0.7], '#f79c14'), 0.04)
        .blur(0.8)
        .gloss(3, 0.7),
      glint(24, 0.7),
    );
  }
  if (doneness === 7) {
    const cracks = 'M-24-12L-12-6L-6-14L6-9M-12-6L-14 6M4 8L14 4L25 12M14 4L16-8M-16 20L-4 17L2 26';
    return group(
      firm,
      line(cracks, '#d2b24e', 1.2),
      scatter(7, 46, blob(2.4, set, 0.4)).shadow(0.8),
    );
  }
  const centre = doneness === 4 ? '#f08a0c' : '#f8a416';
  return group(firm, blob(heart, centre, 0.08).blur(3.5).wet(9, 0.3));
}

/** The cut face of a boiled egg's white. `edge` is the colour of its outside. */
export const cutWhite = (edge = '#d6c096') =>
  group(
    eggShape(edge),
    eggShape(radial(WHITE, [WHITE, 0.78], mix(WHITE, edge, 0.45))).size(0.975),
  ).puff(2.5, darker(edge, 0.2), 0.4);

const glassyWhite = group(
  eggShape('#d9c79c'),
  eggShape(radial('#efe0ae', '#e4dcc2')).size(0.975).hollow(7, '#9a8450').gloss(5, 1),
);

export const halvedEgg = (doneness: Doneness, edge?: string) =>
  group(
    (doneness === 0 ? glassyWhite : cutWhite(edge)).shadow(5),
    ...(doneness === 1 ? [oval(46, 49, '#eadfc0').blur(3).at(0, 12)] : []),
    cutYolk(doneness).at(0, 12),
  );
