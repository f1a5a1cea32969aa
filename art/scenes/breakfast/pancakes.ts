import { pouringJug } from '../../dishes/poursAndSpoonfuls';
import * as k from '../../kit';

const SYRUP = '#b85a10';

const goldenFace = (radius: number) =>
  k
    .blob(radius, k.radial('#d4903a', ['#c67a2a', 0.62], ['#d8963c', 0.9], '#f0c878'), 0.02, 14)
    .mottle('#eab862', radius / 6, 0.3, 0.5)
    .rough(12, 0.1);

const golden = goldenFace(90).puff(5).shadow(6);

const poured = k.group(
  k
    .blob(92, k.radial('#faeac0', ['#f5e0ae', 0.85], '#e6bc68'), 0.03, 12)
    .puff(6)
    .shadow(4),
  k.scatter(24, 70, k.group(k.disc(6.5, '#fdf3d6'), k.disc(4.4, '#c29a52'))),
);

// Seen a little from the front, since from straight above a stack is one pancake.
const layer = k.group(
  k
    .blob(178, '#f8dfa0', 0.02, 14)
    .stretch(1, 0.76)
    .rough(9, 0.3)
    .puff(7, '#b4661e', 0.7)
    .shadow(7, '#5a2a08')
    .at(0, 25),
  goldenFace(176).stretch(1, 0.74).blur(0.8),
);

const syrup = k
  .shape(
    'M-104-20C-96-76 30-92 90-52C128-26 118 16 132 46C142 66 140 100 140 138C140 160 118 160 117 138C116 112 114 78 96 76C72 76 62 96 60 130C58 170 66 206 62 244C60 262 28 262 28 244C28 200 32 160 26 124C22 92-12 84-40 86C-58 88-56 130-58 168C-59 190-84 190-84 168C-84 130-78 96-88 62C-96 36-108 12-104-20Z',
    k.linear('#c8680ca8', ['#b4520ab8', 0.45], '#cf7410e0'),
  )
  .puff(4, '#6a2800', 0.5)
  .gloss(5, 1)
  .coat(k.line('M-78-18Q-66-52-16-58M42 130V215M-72 110V160M128 84V130', '#fff3dc90', 5).blur(1.5));

const stack = k.group(
  k.puddle('#d9861f', 105).stretch(1.35, 0.7).at(25, 150),
  layer.at(6, 38),
  layer.at(-9, -14),
  layer.at(3, -66),
  syrup.at(0, -66),
);

export const dish = k.group(
  k.table('teal'),
  k.cloth('butter', 'checks').at(-280, 130, -14),
  k.plate('white', stack, k.butter().at(0, -80, 20, 1.15)),
  k.jug('white', k.liquid(SYRUP)).at(370, -200, -30, 0.62),
  k.fork().at(345, 10, 100),
);

const lumpyBatter = k.group(
  k.liquid(k.LIQUIDS.batter).rough(44, 0.3),
  k
    .scatter(34, 185, k.blob(9, '#fbefce', 0.3))
    .shadow(2.5, '#a8782a')
    .blur(1),
  k.bubbles(36, 190, 8),
);

export const steps = [
  k.group(
    k.table('sky'),
    k.bowl('blue', k.heap('#fffdf7', 175)).at(-105, -10, 0, 0.82),
    k.whisk().at(-115, 0, 140, 0.9),
    k.jug('white', k.beatenEgg(215, k.LIQUIDS.custard)).at(235, 105, 40, 0.95),
    k.shells().at(220, -150, 10, 0.9),
  ),
  k.group(
    k.planks('oak'),
    k.bowl('blue', lumpyBatter),
    k.woodenSpoon(k.puddle(k.LIQUIDS.batter, 34)).at(85, 65, 30),
  ),
  k.group(
    k.hob('medium', 'sage'),
    k.pan(k.cluster(3, 116, poured).turn(50)),
    k.ladle(k.liquid(k.LIQUIDS.batter, 'still', 66)).at(255, 150, 25),
  ),
  k.group(
    k.hob('medium', 'rose'),
    k.pan(golden.at(-105, 55), golden.at(-15, -115)),
    k.turner(golden.at(-35, -12)).at(140, 80, 30),
    k.arrow(120, 285, 365).at(70, -50),
  ),
  k.group(
    k.table('butter'),
    k.plate('blue', stack).at(-35, 10),
    pouringJug('white', SYRUP, 14).at(0, -75, -22),
  ),
];
