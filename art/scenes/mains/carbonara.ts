import { lardons } from '../../dishes/lardons';
import { tippedBowl } from '../../dishes/tippedBowl';
import * as k from '../../kit';

const PLAIN = '#f2dc9c';
const SAUCED = '#f9d25c';
const PECORINO = '#fffaea';
const PASTA_WATER = '#dfe2d2';

const strand = (radius: number, from: number, to: number, colour: string) =>
  k.group(
    k.arc(radius, from, to, k.mix(colour, '#a8600a', 0.55), 10.5),
    k.arc(radius, from, to, colour, 8),
    k.arc(radius - 1, from + 6, to - 6, k.lighter(colour, 0.55), 2.2),
  );

/** Strands that bend together. */
const skein = (colour: string) =>
  k.varied((random) => {
    const bend = random.between(45, 95);
    return k
      .group(
        ...k.times(3, (index) =>
          strand(bend + index * 10, -75 + random.around(20), 75 + random.around(20), colour),
        ),
      )
      .at(-bend * 0.75, 0);
  });

const tangle = (colour: string, radius = 150) =>
  k.pile(radius, (reach) =>
    k.scatter(Math.round(reach ** 2 / 900), reach, skein(colour)).shadow(3, '#6b3a00'),
  );

const twist = (radius: number) =>
  k
    .ring(
      7,
      radius * 0.16,
      k.varied((random) =>
        k.group(
          ...k.times(4, (index) =>
            strand(radius - index * 9.5, -90 + random.around(15), 70 + random.around(15), SAUCED),
          ),
        ),
      ),
    )
    .shadow(4, '#7a4400');

const nest = k
  .group(
    k.puddle('#f9d868', 180),
    tangle(SAUCED, 118),
    twist(138),
    twist(104),
    twist(70),
    twist(40),
  )
  .puff(20, '#a8600a', 0.3);

const served = k.group(
  nest,
  lardons(18, 140),
  k.specks(PECORINO, 240, 58, 3.2).shadow(1.2, '#7a4400'),
  k.specks(PECORINO, 130, 170, 2.4),
  k.specks('#33231a', 90, 160, 2.2),
);

const cheeseBowl = k.smallBowl('blue', k.heap('#fdf2cf', 165).rough(14, 0.5));

const drySpaghetti = k
  .group(
    ...k.times(19, (index) =>
      k
        .line(`M${-170 + ((index * 17) % 40)} 0h420`, index % 2 ? '#e2b650' : '#f3d88a', 6)
        .at(0, index * 6 - 54, ((index * 7) % 19) - 9),
    ),
  )
  .shadow(3);

export const dish = k.group(
  k.table('olive'),
  k.cloth('red', 'checks').at(-260, 130, 14),
  k.rimmedPlate('blue', served.size(1.08)).size(1.06),
  k.fork().at(360, -110, 96, 1.1),
  cheeseBowl.at(-375, -215),
);

export const steps = [
  k.group(
    k.hob('medium', 'sky'),
    k.pan(k.oil(190), k.bubbles(46, 175, 6), lardons(20, 120).size(1.3)),
    k.slottedSpoon(lardons(4, 36).size(1.3)).at(115, 105, 32, 0.85),
  ),
  k.group(
    k.planks('pale'),
    k.bowl(
      'teal',
      k.whipped('#f7bf34', 145).rough(9, 0.35),
      k.pepper(90, 135),
      k.heap(PECORINO, 52).at(-70, -55),
      k.yolk().at(45, -70),
    ),
    k.fork().at(45, 50, 32, 1.15),
    cheeseBowl.at(-370, -160),
    k.shells().at(-365, 160, 30, 0.8),
  ),
  k.group(
    k.hob('high'),
    k.pot('red', k.water('boiling'), k.scatter(6, 110, skein(PLAIN)).fade(0.7)),
    drySpaghetti.at(20, -15, -38),
    k.steam().at(-60, -60),
    k.pinchBowl('blue').at(385, 190, 0, 0.8),
  ),
  k.group(
    k.hob('medium', 'sage'),
    k.pan(k.oil(205), k.bubbles(40, 205), tangle(PLAIN)),
    k.pour(PASTA_WATER, [-150, -115], [-70, -50], 15),
    k.ladle(k.liquid(PASTA_WATER, 'still', 70)).at(-195, -150, 200, 0.85),
    k.woodenSpoon().at(125, 105, 34),
  ),
  k.group(
    k.table('rose'),
    k.pan(k.puddle('#f9d868', 205), tangle(SAUCED), k.pepper(70, 170)),
    tippedBowl('teal', '#f9c83c', k.pepper(40, 80).size(1.7)).at(-70, -45),
    k.arrow(175, 55, 140),
    k.woodenSpoon().at(130, 80, 30),
  ),
  k.group(
    k.planks('walnut'),
    k.bowl('white', served),
    k.fork().at(35, -20, -35, 1.15),
    cheeseBowl.at(365, 170),
    k.smallBowl('clay', lardons(7, 50).size(2.4)).at(-365, -150),
  ),
];
