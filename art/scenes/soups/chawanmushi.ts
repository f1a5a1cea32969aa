import { foilCover, silkenCustard, steamingRack } from '../../dishes/steaming';
import { tippedBowl } from '../../dishes/tippedBowl';
import * as k from '../../kit';

const DASHI = '#d9a850';
const MIXTURE = '#f9dd88';

const shiitakeSlice = k
  .group(
    k.shape('M-56 12C-54-38 54-38 56 12Q44 20 34 10H-34Q-44 20-56 12Z', '#5a3420'),
    k.shape('M-47 10C-40-23 40-23 47 10Q26 4 13 12L11 24H-11L-13 12Q-26 4-47 10Z', '#ecd9b4'),
    k.line('M-40 9Q-26 1-15 9M40 9Q26 1 15 9', '#b08a5a', 4),
  )
  .gloss(3, 0.4)
  .shadow(3, '#5a3400');

const shiitakeCap = k
  .group(
    k.blob(58, k.domed('#94603a', '#5a3420'), 0.05).rough(12, 0.25),
    k.ring(3, 0, k.shape('M-34 0Q0-10 34 0Q0 10-34 0Z', '#f0dfbc')),
  )
  .shadow(8);

const prawnSegment = (index: number) =>
  k
    .group(
      k.oval(25 - index * 1.8, 19 - index, k.radial('#fde6d6', ['#fab08c', 0.6], '#ee6a3c')),
      k.arc(22 - index * 2, -55, 55, '#e8582c', 5),
    )
    .at(42, 0)
    .turn(200 + index * 31);

const prawn = k
  .group(
    k.shape('M0 0L-38-20Q-46-6-34 0Q-46 10-34 20Z', '#e24a24').at(18, 38, -25),
    ...k.times(8, (index) => prawnSegment(7 - index)),
  )
  .gloss(4, 0.6)
  .shadow(3, '#7a3400');

const filling = k.group(
  shiitakeSlice.at(-80, -50, -45, 1.25),
  shiitakeSlice.at(-85, 50, -105, 1.25),
  prawn.at(60, -70, -75, 1.2),
  prawn.at(65, 80, 140, 1.15),
);

const cup = (...contents: k.Part[]) => k.bowl('slate', ...contents);

const steamed = cup(
  silkenCustard('#f9e296'),
  k.blob(160, '#e0ac4030').blur(8),
  filling,
  k.chives(12, 36).at(-15, 5, 0, 1.3),
);

export const dish = k.group(
  k.table('sage'),
  k.oblong(860, 620, '#8f2c20', []).turn(-4),
  steamed.size(1.04),
  k.woodenSpoon().at(335, -130, 90, 0.7),
  shiitakeCap.at(-335, -180),
  shiitakeCap.at(-340, 200, 30, 0.8),
);

export const steps = [
  k.group(
    k.hob('low', 'sky'),
    k.saucepan(k.liquid(DASHI, 'simmering'), k.scatter(9, 150, shiitakeSlice)),
    k.lid().at(340, 215, 0, 0.75),
    shiitakeCap.at(-385, -170),
  ),
  k.group(
    k.planks('pale'),
    k.roastingTin('white', k.disc(420, k.LIQUIDS.water), k.ripples(215)).at(170, -130, 0, 0.68),
    k.saucepan(k.liquid(DASHI)).at(170, -130, 10, 0.5),
    cup(filling.size(1.1)).at(-180, 70, 0, 0.6),
    cup(filling.size(1.1)).at(115, 175, 100, 0.52),
  ),
  k.group(
    k.table('rose'),
    foilCover().at(370, 205, 0, 0.6),
    cup(k.liquid(MIXTURE, 'still', 200), filling.fade(0.55)).at(0, 25, 0, 0.92),
    k.sieve(k.puddle(MIXTURE, 125), k.bubbles(26, 110, 14)).at(-35, -75, 0, 0.52),
    tippedBowl('white', MIXTURE).at(-55, -80),
  ),
  k.group(
    k.hob('low'),
    k.pot(
      'teal',
      steamingRack('simmering'),
      k.row(2, 205, k.group(cup(), foilCover().size(0.92)).size(0.39)).turn(-25),
    ),
    k.lid().at(48, -22),
    k.steam(2).at(-210, -50),
  ),
  k.group(
    k.planks('walnut'),
    steamed.at(-290, -165, 120, 0.55),
    steamed.at(35, 30, 0, 0.88),
    k.spoon(k.puddle('#f9e296', 28).stretch(1.4, 1)).at(165, 110, 28, 1.1),
    k.smallBowl('white', k.chives(34, 60).size(2.4)).at(-320, 175),
  ),
];
