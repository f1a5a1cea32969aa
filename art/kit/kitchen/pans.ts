import {
  arc,
  box,
  darker,
  diagonal,
  disc,
  grid,
  group,
  hoop,
  line,
  linear,
  radial,
  ring,
  row,
  scatter,
  shape,
  type Part,
} from '../core';
import { TONES, type Tone } from './tones';

export const STEEL = diagonal('#f6f5f1', '#b4b6b6', '#eceae5', '#8f9292');

/** The inside of a round vessel: a wall, a floor, and the contents cut off at the wall. */
export const well = (radius: number, colour: string, contents: Part[], floor = 0.8) =>
  group(
    disc(radius, diagonal(darker(colour, 0.14), colour)).upright(),
    disc(radius * floor, radial([colour, 0.92], `${colour}00`)),
    group(...contents).within(disc(radius, '#000000')),
  ).hollow(11, '#2e1608', 0.3);

const rim = (colour: string) => disc(250, colour).puff(3).gloss(3, 0.6);

const longHandle = (grip: string) =>
  group(
    shape('M230-44Q270-20 320-19V19Q270 20 230 44Z', STEEL),
    shape('M305-24L590-31A31 31 0 0 1 590 31L305 24Z', grip).puff(7).gloss(5, 0.35),
  );

const loopHandle = (colour: string) =>
  line('M0-62C78-66 78 66 0 62', colour, 22).puff(4).gloss(3, 0.5);

const sheen = group(arc(214, 5, 80, '#ffffff30', 16), arc(120, 195, 260, '#ffffff12', 70))
  .blur(9)
  .upright();

function darkPan(handle: Part, edge: string, floor: string, contents: Part[]) {
  const body = group(handle, rim(edge)).shadow(16);
  return group(body, well(238, floor, [hoop(196, '#00000018', 4), sheen, ...contents]));
}

/** Non-stick, with a wooden handle. */
export const pan = (...contents: Part[]) =>
  darkPan(longHandle('#a96a36').turn(-20), '#a9a6a1', '#3e3836', contents);

const CAST_IRON = '#2f2b2a';

export const skillet = (...contents: Part[]) =>
  darkPan(
    group(
      shape(
        'M225-62Q270-24 330-24L470-34A34 34 0 0 1 470 34L330 24Q270 24 225 62Z M440 0a18 13 0 1 0 40 0a18 13 0 1 0-40 0Z',
        CAST_IRON,
      ).gloss(4, 0.35),
      loopHandle(CAST_IRON).at(-232, 0, 180, 0.85),
    ).turn(-22),
    CAST_IRON,
    '#353030',
    contents,
  );

export const wok = (...contents: Part[]) =>
  darkPan(
    group(longHandle('#d3a468'), loopHandle(CAST_IRON).at(-236, 0, 180)).turn(18),
    '#4a4440',
    '#38332f',
    [disc(238, radial('#6a5540', '#38332f', '#25262c')), ...contents],
  ).size(1.06);

export const saucepan = (...contents: Part[]) =>
  group(
    group(longHandle('#33302f').turn(-20), disc(250, STEEL).puff(2)).shadow(22),
    well(236, '#c3c7c7', [hoop(150, '#ffffff40', 3), sheen, ...contents]),
  );

/** An enamelled pot with two handles. */
export const pot = (tone: Tone, ...contents: Part[]) =>
  group(
    group(ring(2, 236, loopHandle(TONES[tone])), rim(TONES[tone])).shadow(22),
    well(230, '#efe6d4', contents),
  );

/** A misted glass lid that fits any round vessel. */
export const lid = () =>
  group(
    disc(238, radial('#ffffff18', ['#ffffff38', 0.7], '#ffffff90')),
    scatter(70, 220, disc(4.5, radial('#ffffff10', '#ffffffb0'))),
    group(arc(190, 195, 250, '#ffffff80', 20), arc(160, 205, 230, '#ffffff60', 8))
      .blur(3)
      .upright(),
    hoop(242, STEEL, 16).shadow(4),
    group(disc(40, STEEL), disc(31, '#33302f').gloss(7, 0.6)).shadow(12),
  );

export function sieve(...contents: Part[]) {
  const wires = row(40, 12, box(2, 480, 0, '#7d8080'));
  return group(
    group(hoop(240, STEEL, 20), line('M248-24L600-16V16L248 24', '#c3c5c4', 11).turn(-20)).shadow(
      20,
    ),
    disc(232, radial('#d5d7d560', '#a5a8a8d0')).coat(wires, wires.turn(90)),
    ...contents,
  );
}

/** A rectangular vessel, with the contents cut off at its walls. */
export function oblong(width: number, height: number, colour: string, contents: Part[]) {
  const floor = box(width - 36, height - 36, 22, darker(colour, 0.08));
  return group(
    box(width, height, 36, colour).puff(3).gloss(3, 0.5).shadow(12),
    floor.coat(...contents).hollow(9),
  );
}

/** 700 by 470. */
export const bakingTray = (...contents: Part[]) => oblong(700, 470, '#9b9a96', contents);

/** 660 by 470, with handles. */
export const roastingTin = (tone: Tone, ...contents: Part[]) =>
  group(ring(2, 315, loopHandle(TONES[tone])).shadow(10), oblong(660, 470, TONES[tone], contents));

/** Six cups, each holding the contents at a third of their size. */
export const muffinTin = (...contents: Part[]) =>
  group(
    box(660, 460, 36, linear('#77777a', '#5b5a5c')).puff(3).shadow(12),
    grid(3, 2, 205, 210, group(rim('#8d8d90'), well(232, '#4d4c4e', contents)).size(0.36)),
  );
