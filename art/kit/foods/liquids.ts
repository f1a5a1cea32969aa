import {
  arc,
  blob,
  box,
  darker,
  disc,
  group,
  hoop,
  lighter,
  radial,
  ring,
  scatter,
  type Area,
} from '../core';

export const LIQUIDS = {
  water: '#a9d0d8',
  milk: '#fdf9ee',
  oil: '#e6b93a',
  butter: '#f8d564',
  egg: '#fbc231',
  custard: '#f9dc8a',
  batter: '#f5e0ae',
  broth: '#e5b455',
  tomato: '#d23c1c',
  soy: '#4a220e',
  caramel: '#b45a12',
} as const;

export type Boil = 'still' | 'simmering' | 'boiling';

const bubble = (radius: number) =>
  group(
    disc(radius, radial('#ffffff10', ['#ffffff38', 0.72], '#ffffffd0')),
    disc(radius / 4, '#ffffffe0')
      .at(-radius / 3, -radius / 3)
      .upright(),
  );

export const bubbles = (count: number, area: Area, size = 8) =>
  scatter(count, area, bubble(size), bubble(size * 0.6), bubble(size * 0.4));

export const ripples = (radius = 60) =>
  group(hoop(radius, '#ffffff60', 3), arc(radius * 1.22, 150, 400, '#ffffff48', 2.5)).blur(0.8);

function boiling(boil: Boil, radius: number) {
  if (boil === 'still')
    return arc(radius * 0.84, 10, 65, '#ffffff60', 9)
      .blur(4)
      .upright();
  const edge = ring(16, radius * 0.9, bubbles(4, 20, 6));
  if (boil === 'simmering') return group(edge, bubbles(22, radius * 0.8, 7));
  const burst = group(blob(34, '#ffffff60').blur(8), ripples(36), bubbles(7, 26, 14));
  return group(edge, scatter(13, radius * 0.85, burst), bubbles(40, radius, 12));
}

/** A level surface that fills a round vessel. */
export const liquid = (colour: string, boil: Boil = 'still', radius = 212) =>
  group(
    disc(radius + 3, `${darker(colour, 0.25)}60`),
    disc(radius, radial(lighter(colour, 0.16), [colour, 0.8], darker(colour, 0.07))).mottle(
      lighter(colour, 0.4),
      70,
      0.3,
      boil === 'still' ? 0.25 : 0.6,
    ),
    boiling(boil, radius),
  );

export const water = (boil: Boil = 'still') => liquid(LIQUIDS.water, boil, 220);

/** A spill or spoonful with a rounded, glossy edge. */
export const puddle = (colour: string, radius = 90) =>
  blob(radius, radial(lighter(colour, 0.12), colour), 0.12, 12)
    .puff(radius / 12, darker(colour), 0.4)
    .gloss(radius / 14)
    .shadow(2.5, darker(colour, 0.6));

/** Thick and lumpy, such as tomato or curry. */
export const sauce = (colour: string, radius = 220) =>
  blob(radius, radial(lighter(colour, 0.05), [colour, 0.75], darker(colour, 0.2)), 0.025, 30)
    .mottle(darker(colour, 0.3), 46, 0.35, 0.6)
    .mottle('#f79a2a', 30, 0.2, 0.45)
    .rough(26, 0.7)
    .wet(22, 0.45)
    .shadow(2);

/** Thick and smooth with the whisk's trail in it, such as batter, cream or mayonnaise. */
export function whipped(colour: string, radius = 190) {
  const trail = (reach: number, from: number) =>
    arc(radius * reach, from, from + 250, colour, radius / 8);
  return group(
    blob(radius, colour, 0.03, 16).puff(8, darker(colour), 0.3).shadow(3),
    group(trail(0.76, 20), trail(0.52, 150), trail(0.28, 280), disc(radius / 10, colour))
      .puff(radius / 35, darker(colour), 0.25)
      .gloss(radius / 45, 0.6)
      .shadow(radius / 40, darker(colour, 0.4), 0.3)
      .blur(1.2),
  );
}

/** A see-through film of oil. */
export const oil = (radius = 165) =>
  group(
    blob(radius, radial('#ffb52e38', '#ffb52e70'), 0.13, 14).gloss(4, 0.9).wet(60, 0.7),
    ring(5, radius * 1.1, scatter(2, 18, blob(6, '#f5a52470'))),
  );

export const foamingButter = (radius = 170) =>
  group(
    blob(radius, radial('#f9dc72', ['#eebb3fe0', 0.8], '#d89a28c0'), 0.12, 13)
      .mottle('#fff4cf', 34, 0.4)
      .gloss(4),
    bubbles(Math.round(radius * 0.8), radius * 0.9, 8),
  );

const cube = group(box(62, 56, 13, '#eaf7fbb8'), box(40, 34, 9, '#ffffff60').at(-3, -3));

export const ice = (count = 12, area: Area = 180) =>
  scatter(count, area, cube).puff(4, '#4f93ad', 0.6).gloss(3, 1).shadow(4, '#1f5a72', 0.25);
