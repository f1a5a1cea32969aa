import {
  CAYENNE,
  HOLLANDAISE,
  hollandaiseCoat,
  meltingButter,
  yolksOverSteam,
} from '../../dishes/hollandaiseSauce';
import { lemonSegment } from '../../dishes/lemonSegment';
import { pouringJug, spoonful } from '../../dishes/poursAndSpoonfuls';
import * as k from '../../kit';

const bract = k.shape('M8-6L-12 0L8 6Z', '#4a6e2a');

const spear = k.varied((random) =>
  k
    .group(
      k.shape('M-150-11L195-15Q202 0 195 15L-150 11Z', k.linear('#a2cc58', '#6aa636', '#4a852a')),
      k.shape('M-140-11C-165-22-195-10-212 0C-195 10-165 22-140 11Z', '#5c8f34'),
      k.row(3, 19, k.group(bract.at(0, -7, -12), bract.at(-8, 0), bract.at(0, 7, 12))).at(-170, 0),
      k.row(4, 84, k.group(bract.at(0, -6), bract.at(40, 6))).at(10, 0),
    )
    .gloss(4, 0.4)
    .shadow(4)
    .at(random.around(12), 0, random.around(2)),
);

const sauceRibbon = hollandaiseCoat(
  'M-44-112C-20-146 50-140 62-104C70-80 50-66 62-44C76-20 58-4 68 20C78 44 58 58 70 84C84 112 116 124 98 156C76 192-50 192-70 154C-84 126-48 112-54 84C-60 60-74 50-62 24C-50 0-70-16-58-42C-46-66-60-88-44-112Z',
  k.line('M4-100C-20-40 34 10 6 80Q-6 130 34 146', '#feea9a', 22).shadow(5, '#d08a0a').blur(4),
);

export const dish = k.group(
  k.table('rose'),
  k.cloth('sage', 'checks').at(-280, 130, -14),
  k
    .plate(
      'white',
      k
        .group(
          k.grid(1, 7, 0, 31, spear),
          sauceRibbon.at(25, 0),
          k.specks(CAYENNE, 60, [42, 110]).at(28, 0),
        )
        .turn(28),
      lemonSegment.at(75, -165, 200),
    )
    .at(-20, 10),
  k.jug('teal', k.whipped(HOLLANDAISE, 215)).at(335, -185, -32, 0.8),
  k.lemonHalf().at(350, 180),
);

export const steps = [
  k.group(
    k.hob('low', 'sky'),
    k.saucepan(meltingButter),
    k.woodenSpoon().at(125, 110, 35),
    k.jug('teal').at(-360, -175, 205, 0.7),
  ),
  k.group(
    k.table('sage'),
    k.saucepan(k.water('simmering')).at(265, -150, 0, 0.62),
    k
      .glassBowl(k.beatenEgg(160), k.yolk(44).at(-70, -50), k.yolk(44).at(20, -80))
      .at(-75, 35, 0, 0.9),
    k.whisk().at(-40, 75, 22),
    k.shells().at(-380, -170, 60, 0.75),
  ),
  k.group(
    k.hob('low', 'clay'),
    yolksOverSteam,
    k.whisk().at(30, 30, 35),
    k.thermometer().at(-70, -40, 205),
  ),
  k.group(
    k.planks('pale'),
    k.cloth('blue', 'checks').at(-20, 0, 80, 1.15),
    k.glassBowl(k.whipped(HOLLANDAISE, 205)).size(0.92),
    k.whisk().at(40, 40, 30),
    pouringJug('teal', '#f5b92a', 9).at(-45, -40, 205),
  ),
  k.group(
    k.table('blue'),
    k.glassBowl(k.whipped(HOLLANDAISE, 215), k.specks(CAYENNE, 70, 70).at(-60, 30)),
    spoonful(HOLLANDAISE).at(130, -80, -30, 1.3),
    k.pour(HOLLANDAISE, [100, -62], [10, 0], 26),
    k.lemonHalf().at(310, 150, 0, 1.15),
    k.pinchBowl('white', CAYENNE).at(-360, -150, 0, 0.85),
    k.pinchBowl('clay').at(-360, 130, 0, 0.85),
  ),
];
