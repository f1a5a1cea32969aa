import { dollop, jarLid, spoonful } from '../../dishes/poursAndSpoonfuls';
import * as k from '../../kit';

const CURD = '#fbd530';
const THIN = '#fbd858';

const zest = (count: number, area: number) => k.strips('#f3c414', count, area, 14, 3.5);
const setCurd = k.whipped(CURD, 225);

export const dish = k.group(
  k.table('sky'),
  k.cloth('blue', 'checks').at(-260, 130, -15),
  k.group(k.toast('tin'), k.puddle(CURD, 86).rough(44, 0.25).wet(40, 0.5)).at(215, 150, 16, 0.95),
  k.jar(setCurd, dollop(CURD, 125)).at(-55, -30, -140, 1.65),
  spoonful(CURD).at(-75, 232, 172, 1.15),
  k.group(k.leaf().at(50, -30, -50, 1.2).shadow(4), k.lemon()).at(255, -185, 25, 1.15),
  k.lemonHalf().at(235, -40, 0, 1.05),
  k.lemonHalf().at(-365, -205, 0, 1.1),
);

const coatedSpatula = k.group(
  k.spatula(),
  k.box(104, 74, 18, CURD).gloss(4).at(-10, -2),
  k.line('M-14-36L-6 32', k.TONES.teal, 17),
);

export const steps = [
  k.group(
    k.planks('oak'),
    k.saucepan(k.heap('#fffdf4', 175).mottle('#f9e270', 50, 0.5), zest(90, 130)),
    k.lemon().at(-355, -170, -30),
    k.lemon().at(350, 190, 20),
    zest(20, 45).at(-345, 170),
  ),
  k.group(
    k.tiles('sage'),
    k.saucepan(k.beatenEgg(205, THIN), zest(40, 170), k.swirl(), k.yolk(42).at(-85, -65)),
    k.whisk().at(50, 55, 30),
    k.lemonHalf().at(-345, -175),
    k.lemonHalf().at(-385, -50),
    k.shells().at(-350, 200, 20, 0.85),
  ),
  k.group(
    k.hob('low', 'sky'),
    k.saucepan(k.whipped(THIN, 218), zest(24, 180)),
    coatedSpatula.at(50, 55, 30, 1.35),
  ),
  k.group(
    k.table('clay'),
    k.cloth('butter').at(-200, 110, -14),
    k.saucepan(
      k.liquid(CURD, 'still', 220),
      k.swirl(175),
      k.cluster(4, 92, k.group(k.blob(48, '#fdea98').blur(6), k.butter().size(0.85))).at(-25, -20),
    ),
    k.spatula().at(120, 110, 32),
    k.smallBowl('white', k.cluster(3, 85, k.butter().size(2))).at(-360, -195),
  ),
  k.group(
    k.table('rose'),
    k.jug('blue', k.liquid(CURD)).at(-70, -10, 125, 1.75),
    k.sieve(k.puddle(CURD, 160), zest(40, 70).size(1.6)).at(-70, -10, -130, 0.76),
    k.spatula().at(-20, 30, 55),
    k.jar().at(265, -85, 0, 1),
  ),
  k.group(
    k.fridge(),
    jarLid('red').at(165, -90, -15, 1.4),
    k.jar(setCurd).at(-85, 35, 170, 1.5),
    spoonful(CURD).at(-55, 55, 20, 1.3),
  ),
];
