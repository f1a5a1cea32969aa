import {
  blob,
  box,
  darker,
  diagonal,
  group,
  hoop,
  lighter,
  line,
  oval,
  ring,
  scatter,
  shape,
  times,
  type Area,
} from '../core';
import { pieces } from './pieces';

const GREEN = '#4c9132';

export const choppedHerbs = (count = 30, area: Area = 150) =>
  pieces(GREEN, count, area, (shade) => blob(6.5, shade, 0.55, 7));

export const chives = (count = 30, area: Area = 120) =>
  pieces(GREEN, count, area, (shade) => box(16, 5.5, 1.5, shade));

export const springOnionRings = (count = 20, area: Area = 140) =>
  scatter(
    count,
    area,
    ...['#4f9e34', '#7dbb45', '#c4df8e'].map((shade) => hoop(8.5, shade, 5).stretch(1.25, 0.9)),
  )
    .gloss(1.5, 0.4)
    .shadow(2);

/** A smooth leaf such as basil, bay or spinach, 80 long, with its stalk at the origin. */
export const leaf = (colour = GREEN) =>
  group(
    shape(
      'M0 0C10-32 56-30 80 0C56 30 10 32 0 0Z',
      diagonal(lighter(colour, 0.14), darker(colour, 0.14)),
    ),
    line('M0 0H68M16 0L32-15M16 0L32 15M36 0L50-12M36 0L50 12', `${lighter(colour, 0.4)}a0`, 1.4),
  );

export const basil = () =>
  group(
    leaf().turn(-70),
    leaf().at(0, 0, 40, 0.9),
    leaf().at(0, 0, 165, 0.8),
    leaf('#6cad3e').at(0, 0, -10, 0.5),
  ).shadow(4);

const lobe = shape(
  'M0 0L8-11L15-8L20-14L24-6L35 0L24 6L20 14L15 8L8 11Z',
  diagonal('#68ab40', '#37772a'),
);
const frond = group(lobe.turn(-62), lobe.turn(62), lobe.size(1.15));

/** Whole leaves of parsley or coriander. */
export const herbLeaves = (count = 8, area: Area = 150) =>
  scatter(count, area, frond.size(0.7)).shadow(2.5);

export const parsleySprig = () =>
  group(
    line('M-110 6Q-30-6 50 0M-20-1L20-42M-30 0L14 42', '#7aa848', 4),
    frond.at(48, 0, 0, 1.2),
    frond.at(18, -40, -48),
    frond.at(12, 40, 46),
  ).shadow(4);

/** Thyme or rosemary. */
export const woodySprig = () =>
  group(
    line('M-110 0H90', '#7a6238', 3.5),
    ...times(15, (index) =>
      leaf('#5f8a4a')
        .stretch(1, 0.55)
        .at(index * 13 - 85, 0, index % 2 ? 42 : -42, 0.45),
    ),
  ).shadow(3);

export const springOnion = () =>
  group(
    ring(7, 0, line('M0 0Q10 4 20 0', '#dcc9a0', 2)).at(-178, 0),
    line('M-20 0Q80-6 190-30M-20 0Q90 8 200 20', '#3f8a30', 12),
    line('M-60 0H205', '#5ca63a', 13),
    line('M-120 0H-20', '#b5d57e', 19),
    oval(55, 13, '#f5f6e2').at(-125, 0),
  )
    .puff(3, '#1f4a14', 0.35)
    .shadow(5);
