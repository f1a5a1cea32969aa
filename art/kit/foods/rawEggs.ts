import {
  arc,
  blob,
  cluster,
  darker,
  disc,
  domed,
  group,
  lighter,
  line,
  oval,
  radial,
  ring,
  shape,
  type Paint,
} from '../core';
import { bubbles, liquid, LIQUIDS } from './liquids';
import { specks } from './pieces';

const SHELLS = { brown: '#dfa470', white: '#f7efe2', blue: '#c3dcd6' };
export type Shell = keyof typeof SHELLS;

/** The outline of every whole or halved egg: 120 by 156, pointing up. */
export const EGG_OUTLINE =
  'M0-78C35-78 60-24 60 16C60 54 33 78 0 78C-33 78-60 54-60 16C-60-24-35-78 0-78Z';

export const eggShape = (paint: Paint) => shape(EGG_OUTLINE, paint);

export const glint = (size: number, opacity = 0.85) =>
  group(
    oval(size * 0.26, size * 0.13, '#fffdf2').at(-size * 0.36, -size * 0.46, -36),
    disc(size * 0.055, '#fffdf2').at(-size * 0.64, -size * 0.16),
  )
    .blur(size / 34)
    .fade(opacity)
    .upright();

/** A whole egg of any colour, with no shadow. */
export const eggBody = (colour: string) =>
  group(
    eggShape(colour).puff(19, darker(colour, 0.55), 0.55),
    oval(20, 28, lighter(colour, 0.75)).blur(11).at(-15, -17).fade(0.75).upright(),
  );

export const egg = (shell: Shell = 'brown') =>
  group(
    eggBody(SHELLS[shell]),
    specks(`${darker(SHELLS[shell], 0.5)}58`, 34, [48, 62], 1.3),
  ).shadow(10);

/** A boiled egg with its shell crazed all over. */
export const crackedEgg = (shell: Shell = 'brown') =>
  group(
    egg(shell),
    ring(
      7,
      0,
      line('M0 0L14 4L24-3L38 5L50 1M24-3L22-20M38 5L35 24', darker(SHELLS[shell], 0.55), 1.5),
    ).within(eggShape('#000000')),
  );

export const peeledEgg = (colour = '#fffdf6') => group(eggBody(colour), glint(56)).shadow(9);

const BROKEN_EDGE = 'L44-12L32 4L16-14L2 2L-14-13L-28 3L-44-12L-60 0';
const belowTheBreak = shape(`M70 90V0H60${BROKEN_EDGE}H-70V90Z`, '#000000');

export const halfPeeledEgg = (shell: Shell = 'brown') =>
  group(peeledEgg(), eggBody(SHELLS[shell]).size(1.03).within(belowTheBreak).shadow(1.5));

/** An empty half, open towards the top. */
const shellHalf = (shell: Shell = 'brown') =>
  group(
    oval(59, 40, SHELLS[shell]).at(0, -6),
    oval(56, 37, '#fdf3e2').hollow(10, '#a8763a').at(0, -6),
    eggBody(SHELLS[shell]).within(belowTheBreak),
  ).shadow(8);

export const shells = (shell: Shell = 'brown') =>
  group(shellHalf(shell).at(-52, 6, 55, 0.85), shellHalf(shell).at(56, -8, -70, 0.8));

export const yolk = (radius = 40) =>
  group(
    disc(radius, domed('#ffc62e', ['#fba30f', 0.55], '#e67803'))
      .upright()
      .shadow(radius / 9, '#a85a00', 0.5),
    arc(radius * 0.82, 15, 85, '#ffd25a', radius / 10)
      .blur(radius / 18)
      .fade(0.7)
      .upright(),
    glint(radius),
  );

export const rawWhite = (radius = 95) =>
  group(
    blob(radius, radial('#f7e9b080', '#f3df9890'), 0.15).puff(3, '#b98f30', 0.5).gloss(4, 1),
    blob(radius * 0.68, '#fbeeb868').gloss(5, 1),
    bubbles(4, radius * 0.75, 4),
  );

export const rawEgg = () => group(rawWhite(), yolk().at(4, -2));

/** Several eggs cracked into a bowl. */
export const rawEggs = (count: number) =>
  group(rawWhite(175), cluster(count, 36 + count * 11, yolk(46)));

export const beatenEgg = (radius = 185, colour: string = LIQUIDS.egg) =>
  group(
    liquid(colour, 'still', radius),
    ring(14, radius * 0.88, bubbles(5, radius / 11, 5)),
    bubbles(16, radius * 0.7, 5),
  );
