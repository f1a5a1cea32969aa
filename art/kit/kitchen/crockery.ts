import {
  arc,
  box,
  darker,
  diagonal,
  disc,
  group,
  hoop,
  lighter,
  line,
  mix,
  ring,
  scatter,
  shape,
  type Part,
} from '../core';
import { well } from './pans';
import { TONES, type Tone } from './tones';

const glaze = (colour: string) => disc(250, colour).puff(4, '#4a3018', 0.3).gloss(4, 0.7);

/** The contents may overhang the rim. */
export function plate(tone: Tone, ...contents: Part[]) {
  const colour = TONES[tone];
  return group(
    group(glaze(colour), hoop(247, '#8a624060', 3))
      .size(1.06)
      .shadow(12),
    scatter(110, 255, disc(1.1, '#5a3a2040')),
    disc(208, diagonal(darker(colour, 0.04), lighter(colour, 0.14))).hollow(6, '#4a3018', 0.22),
    ...contents,
  );
}

/** White china with a patterned border. */
export const rimmedPlate = (tone: Tone, ...contents: Part[]) =>
  plate(
    'white',
    hoop(254, TONES[tone], 6),
    hoop(220, TONES[tone], 2),
    ring(48, 237, box(15, 4, 2, TONES[tone]).turn(35)),
    ...contents,
  );

/** A mixing bowl, pale inside. */
export const bowl = (tone: Tone, ...contents: Part[]) =>
  group(
    glaze(TONES[tone]).shadow(22),
    well(232, mix('#fcf4e4', TONES[tone], 0.05), contents, 0.55),
  );

/** A bowl a third of the size. Its contents shrink with it. */
export const smallBowl = (tone: Tone, ...contents: Part[]) => bowl(tone, ...contents).size(0.34);

export const soupBowl = (tone: Tone, ...contents: Part[]) =>
  bowl(tone, hoop(222, TONES[tone], 3), ring(36, 208, disc(5, TONES[tone])), ...contents);

/** Fluted, and half the size of a bowl. Its contents shrink with it. */
export const ramekin = (tone: Tone, ...contents: Part[]) =>
  group(
    group(ring(40, 246, disc(17, TONES[tone])).puff(4), glaze(TONES[tone])).shadow(22),
    well(216, '#f8f2e6', contents),
  ).size(0.5);

/** Half the size of a bowl, with the tip of its spout at (-165, 0). */
export function jug(tone: Tone, ...contents: Part[]) {
  const spout = shape('M-190-130Q-260-50-335-12V12Q-260 50-190 130Z', TONES[tone]);
  return group(
    group(spout, box(190, 70, 35, TONES[tone]).at(300, 0), disc(250, TONES[tone]))
      .puff(7)
      .gloss(6)
      .shadow(36),
    shape('M-190-90Q-250-30-318 0Q-250 30-190 90Z', '#ddd0bb'),
    well(224, '#f8f2e6', contents),
  ).size(0.5);
}

export const glassBowl = (...contents: Part[]) =>
  group(
    hoop(243, '#dfeceb', 14).shadow(16),
    disc(238, diagonal('#c9dcdc90', '#ffffff80')).upright(),
    group(...contents).within(disc(228, '#000000')),
    hoop(243, '#f3faf9b0', 12).gloss(3),
    arc(214, 15, 70, '#ffffff90', 9).blur(2).upright(),
  );

/** An open glass jar, half the size of a bowl. Its contents shrink with it. */
export const jar = (...contents: Part[]) =>
  group(
    glassBowl(...contents),
    hoop(214, '#f3faf9a0', 16).gloss(4),
    line('M245-50H295V50H245', '#a9abaa', 10).shadow(6),
  ).size(0.5);

export const mug = (tone: Tone, ...contents: Part[]) =>
  group(box(170, 76, 38, TONES[tone]).puff(9).shadow(26).at(290, 0), bowl(tone, ...contents)).size(
    0.34,
  );
