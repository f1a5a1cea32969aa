import {
  dollop,
  jarLid,
  MAYONNAISE,
  MUSTARD,
  pouringJug,
  spoonful,
} from '../../dishes/poursAndSpoonfuls';
import * as k from '../../kit';

const STIFF = '#fae6a0';

const chip = k
  .box(170, 30, 7, '#f6c858')
  .mottle('#d48a24', 36, 0.35, 0.7)
  .puff(5, '#b8700a', 0.6)
  .shadow(5);

const peaked = (colour: string) => k.group(k.whipped(colour, 215), dollop(colour, 150));

export const dish = k.group(
  k.table('teal'),
  k.cloth('butter').at(-280, 130, -14),
  k.plate(
    'sky',
    ...k.times(13, (index) =>
      chip.at(
        ...k.polar(178 + (index % 2) * 14, index * 12 - 25),
        index * 9 + 30 + (index % 3) * 22,
      ),
    ),
    k.ramekin('blue', peaked(MAYONNAISE)).at(-45, -45, 0, 1.38),
    k.group(chip, k.puddle(MAYONNAISE, 24).stretch(1.3, 1).at(-68, 0)).at(-40, 190, 12),
  ),
  k.lemonHalf().at(365, -200, 0, 1.15),
  k.egg().at(375, 195, 30),
  k.shells().at(-365, -225, -15, 0.85),
);

const twist = k
  .oval(88, 36, '#f8f1e4')
  .coat(k.grid(1, 2, 0, 24, k.box(180, 8, 0, k.TONES.blue)))
  .puff(9)
  .shadow(4);

const towelRing = k.group(k.cloth('blue').at(-290, 215, 52, 0.42), k.ring(14, 264, twist.turn(78)));

const steadiedBowl = (...contents: k.Part[]) =>
  k.group(towelRing, k.bowl('clay', ...contents)).size(0.94);

export const steps = [
  k.group(
    k.table('sage'),
    steadiedBowl(
      k.puddle('#f9e9a8', 140),
      k.yolk(56).at(-60, -45),
      k.yolk(56).at(55, -65),
      k.puddle(MUSTARD, 34).at(-60, 70),
      k.salt(30, 110),
    ),
    k.whisk().at(75, 65, 28),
    k.lemonHalf().at(-375, -190),
    k.shells().at(375, -210, 20, 0.8),
  ),
  k.group(
    k.planks('pale'),
    steadiedBowl(k.whipped('#fbce4e', 140)).at(-30, 10),
    ...k.times(4, (index) => k.puddle('#d9a018', 9 + index).at(112 - index * 38, -98 + index * 22)),
    k.jug('white', k.liquid(k.LIQUIDS.oil)).at(262, -180, -30, 0.9),
    k.whisk().at(-55, 65, 145),
  ),
  k.group(
    k.table('sky'),
    steadiedBowl(k.whipped(STIFF, 200), dollop(STIFF, 95).at(-45, -35)),
    pouringJug('white', k.LIQUIDS.oil, 9).at(70, -50, -35),
    k.whisk().at(55, 90, 30),
  ),
  k.group(
    k.tiles('rose'),
    k.bowl('clay', peaked(MAYONNAISE)),
    spoonful(k.LIQUIDS.water).at(105, -85, -25, 1.25),
    k.whisk().at(-75, 105, 150),
    k.smallBowl('white', k.water()).at(360, 170),
  ),
  k.group(
    k.fridge(),
    k.jar(peaked(MAYONNAISE)).at(-80, -30, -150, 1.5),
    jarLid('blue').at(150, 85, 20, 1.4),
  ),
];
