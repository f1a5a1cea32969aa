import {
  box,
  darker,
  diagonal,
  disc,
  grid,
  group,
  lighter,
  line,
  linear,
  row,
  shape,
} from '../core';
import { TONES, type Tone } from './tones';

/** Fills any picture. */
export const backdrop = (colour: string) =>
  box(1100, 1100, 0, diagonal(lighter(colour, 0.28), colour, darker(colour, 0.12)));

export const table = (tone: Tone) => backdrop(TONES[tone]);

const WOODS = { oak: '#d2a56e', walnut: '#7d5134', pale: '#e8d5b5' };

export function planks(wood: keyof typeof WOODS = 'oak') {
  const grain = darker(WOODS[wood], 0.35);
  return group(
    backdrop(WOODS[wood]).streak(grain, 0.28),
    grid(1, 6, 0, 190, line('M-550 0H550', grain, 3)).fade(0.55),
  );
}

export const tiles = (tone: Tone) =>
  group(
    backdrop(lighter(TONES[tone], 0.6)),
    grid(7, 5, 160, 160, box(154, 154, 8, diagonal(lighter(TONES[tone], 0.15), TONES[tone]))),
  );

/** 660 by 440, with its handle on the right. */
export const board = (wood: keyof typeof WOODS = 'oak') =>
  shape(
    'M-290-220H290Q330-220 330-180V-80Q330-45 370-45H440A45 45 0 0 1 440 45H370Q330 45 330 80V180Q330 220 290 220H-290Q-330 220-330 180V-180Q-330-220-290-220Z M420 0a16 16 0 1 0 32 0a16 16 0 1 0-32 0Z',
    WOODS[wood],
  )
    .streak(darker(WOODS[wood]), 0.35)
    .puff(4)
    .shadow(10);

const folds = row(
  3,
  140,
  box(540, 140, 0, linear('#ffffff28', ['#6b4a2000', 0.5], ['#6b4a2022', 0.9], '#ffffff28')).turn(
    90,
  ),
);

/** A tea towel, 420 by 520. */
export function cloth(tone: Tone, pattern: 'stripes' | 'checks' | 'plain' = 'stripes') {
  const colour = TONES[tone];
  const bands = row(11, 56, box(28, 620, 0, `${colour}70`));
  const stripes = group(box(14, 520, 0, colour), row(2, 34, box(4, 520, 0, colour)));
  const weave = {
    stripes: row(2, 290, stripes),
    checks: group(bands, bands.turn(90)),
    plain: disc(400, colour),
  };
  return box(420, 520, 8, '#f8f1e4').coat(weave[pattern], folds).shadow(4);
}

/** Baking or kitchen paper. */
export const paper = (width = 520, height = 380) =>
  box(width, height, 4, '#f3e6cf').rough(110, 0.2).shadow(2);
