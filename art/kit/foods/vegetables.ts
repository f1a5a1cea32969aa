import {
  blob,
  darker,
  disc,
  domed,
  group,
  hoop,
  lighter,
  line,
  linear,
  oval,
  radial,
  ring,
  scatter,
  shape,
  times,
  type Area,
} from '../core';
import { dice, specks, strips } from './pieces';
import { glint } from './rawEggs';

const STALK = '#4f8a30';

export const tomato = () =>
  group(
    blob(62, domed('#f7663c', '#dd321a', '#a81c10'), 0.03)
      .upright()
      .shadow(10),
    glint(62, 0.6),
    group(ring(5, 0, shape('M0-5Q16-8 30 3Q14 6 0 5Z', STALK)), disc(6, '#7aa848')).shadow(2),
  );

export const tomatoSlice = () =>
  group(
    disc(58, radial('#f58060', ['#ee5a38', 0.88], '#c9240f')),
    ring(5, 31, group(oval(16, 15, '#c9300f'), specks('#f7cf6a', 6, 10, 2.8))),
  )
    .wet(20, 0.5)
    .shadow(4);

/** A cut half. */
export const onion = (skin = '#c98a3e') =>
  group(
    shape('M0-84C14-62 68-56 68 4C68 46 34 68 0 68C-34 68-68 46-68 4C-68-56-14-62 0-84Z', skin),
    disc(62, '#faf3dc').at(0, 2),
    ...times(5, (index) => hoop(9 + index * 11, lighter(skin, 0.5), 2).at(0, 2)),
  )
    .puff(3)
    .shadow(8);

export const dicedOnion = (count = 50, area: Area = 150) => dice('#f5e3b4', count, area, 17);

export const garlicClove = () =>
  shape('M-30 6C-22-24 16-24 36-14C26-6 26 20-4 21C-18 21-26 14-30 6Z', '#f8eed6')
    .puff(6, '#a8824a')
    .shadow(4);

export const garlicBulb = () =>
  group(
    ring(8, 24, oval(31, 21, radial('#fdf8ec', ['#f3e7d2', 0.7], '#cdb29c'))),
    blob(10, '#cdb184'),
  )
    .puff(9)
    .shadow(8);

export const bellPepper = (colour = '#d9301a') =>
  group(
    ring(4, 30, disc(48, domed(lighter(colour, 0.12), colour, darker(colour))).upright())
      .gloss(10, 0.7)
      .shadow(10),
    group(blob(18, STALK), line('M0 0Q10-8 22-4', '#6fa040', 11)).shadow(3),
  );

export const pepperStrips = (count = 14, area: Area = 150, colour = '#e0381c') =>
  strips(colour, count, area).gloss(3, 0.6);

export const chilli = () =>
  group(
    line('M-66 0Q-90-2-98-20', STALK, 7),
    shape('M-62-15C0-24 50 6 104-18C70 30-10 22-62 15Z', linear('#ee4424', '#b3170c')).gloss(4),
    oval(9, 16, STALK).at(-63, 0),
  ).shadow(5);

export const chilliFlakes = (count = 40, area: Area = 120) => specks('#b8280f', count, area, 2.8);

const ZEST = '#f8d22c';

export const lemon = () =>
  shape('M-84 0C-70-12-58-54 0-54C58-54 70-12 84 0C70 12 58 54 0 54C-58 54-70 12-84 0Z', ZEST)
    .rough(6, 0.15)
    .puff(15, '#b97a00', 0.55)
    .gloss(14, 0.4)
    .shadow(9);

export const lemonHalf = () =>
  group(disc(58, ZEST), disc(53, '#fdf6d2'), ring(9, 0, shape('M6 0L44-14Q51 0 44 14Z', '#f8de62')))
    .wet(14, 0.5)
    .shadow(7);

const ball = (radius: number, colour: string) =>
  disc(radius, domed(lighter(colour, 0.4), colour, darker(colour, 0.35))).upright();

export const peas = (count = 24, area: Area = 150) =>
  scatter(count, area, ball(10, '#6cb236')).shadow(2.5);

export const blueberries = (count = 7, area: Area = 60) =>
  scatter(
    count,
    area,
    group(ball(16, '#44528c'), ring(5, 3.5, disc(2.4, '#1f2446')).at(3, 2)),
  ).shadow(4);

export const raspberry = () =>
  group(
    disc(21, '#8f1428'),
    ring(10, 18, ball(7, '#d52a48')),
    ring(6, 9, ball(6.5, '#e23c58')),
    ball(6, '#e8506a'),
  ).shadow(4);

/** A cut half. */
export const strawberry = () =>
  group(
    shape(
      'M0 42C-22 34-40-6-32-24C-24-40 24-40 32-24C40-6 22 34 0 42Z',
      radial('#fde3d4', ['#f4705a', 0.6], '#d21f20'),
    ),
    ring(12, 19, line('M-5 0H6', '#fde3d4a0', 1.5)),
  )
    .gloss(3, 0.6)
    .shadow(4);
