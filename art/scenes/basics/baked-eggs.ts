import { pouringJug } from '../../dishes/poursAndSpoonfuls';
import * as k from '../../kit';

const CREAM = '#fdf3d8';

const yolks = k.group(k.yolk(60).at(-70, -38), k.yolk(60).at(72, 42));

const baked = k.group(
  k
    .disc(216, k.radial('#fffdf5', ['#fdf0cc', 0.6], ['#f3cb72', 0.86], '#b96a1e'))
    .mottle('#f7cf62', 50, 0.35, 0.7)
    .rough(44, 0.25)
    .wet(40, 0.5),
  k.ring(11, 168, k.scatter(3, 34, k.blob(15, '#c9781fb0', 0.4), k.blob(9, '#a85a1ab0'))).blur(3.5),
  k
    .group(k.blob(88, '#fffef9').at(-70, -38), k.blob(88, '#fffef9').at(72, 42))
    .puff(7, '#b99a68', 0.35)
    .blur(2),
  yolks,
);

const garnished = k.group(baked, k.chives(22, 115).size(1.5), k.pepper(50, 120).size(1.4));

const unbaked = k.group(k.liquid(CREAM), k.rawWhite(170), k.gratedCheese(44, 115).size(1.6), yolks);

const buttered = k.group(k.disc(216, '#f9e08a90').gloss(8), k.swirl(190, '#f0c648'));

const inTin = (contents: k.Part, ...bath: k.Part[]) =>
  k.roastingTin('white', ...bath, k.row(2, 290, k.ramekin('red', contents)));

const bath = k.group(k.box(640, 450, 0, '#a9d0d8d8'), k.row(2, 290, k.ripples(146)));

export const dish = k.group(
  k.table('sage'),
  k.cloth('red').at(-260, 130, -14),
  k.ramekin('red', garnished).at(360, -250, 70, 1.2),
  k.ramekin('red', garnished).at(-40, -20, 0, 1.7),
  k.soldier().at(230, 150, -58, 1.1),
  k.soldier().at(285, 180, -46, 1.1),
  k.soldier().at(150, 235, -20, 1.1),
  k.spoon().at(-350, -110, 88, 0.9),
);

export const steps = [
  k.group(
    k.table('butter'),
    inTin(buttered).size(0.95),
    k.butter().at(-130, 10, 20),
    k.tableKnife().at(150, 10, 35),
  ),
  k.group(
    k.tiles('sky'),
    k.ramekin('red', unbaked).at(-55, 20, 0, 1.65),
    pouringJug('white', CREAM).at(30, -65, -25),
    k.smallBowl('teal', k.gratedCheese(60, 70).size(2.3)).at(250, 165),
    k.shells().at(-365, -160, 60, 0.8),
  ),
  k.group(
    k.oven(),
    inTin(unbaked, bath).at(0, 25, 0, 0.9),
    k.ripples(36).at(0, -115),
    pouringJug('white', '#cfe8ee').at(0, -115, -22),
    k.steam(2).at(-120, -130),
  ),
  k.group(
    k.oven(),
    inTin(baked.turn(40), bath, k.bubbles(70, [310, 220], 8)).at(235, -42, -10, 1.65),
    k.steam().at(0, -130),
  ),
  k.group(
    k.table('teal'),
    k.board('pale').at(-10, 0, -5),
    k.ramekin('red', garnished).at(-100, 0, 40, 1.4),
    k.grid(1, 4, 0, 62, k.soldier().turn(-8)).at(195, -10, -5),
    k.steam(2).at(-100, -120),
  ),
];
