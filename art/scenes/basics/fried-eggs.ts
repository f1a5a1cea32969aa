import * as k from '../../kit';

export const dish = k.group(
  k.table('sky'),
  k.cloth('butter', 'checks').at(-240, 130, 16),
  k.skillet(
    k.oil(200).fade(0.6),
    k.friedEgg().at(-78, -58, 0, 1.15),
    k.friedEgg().at(76, 62, 140, 1.15),
    k.pepper(80, 180),
    k.chives(22, 170),
  ),
  k.toast().at(420, 220, -30, 0.9),
  k.shells().at(-360, -220, -15, 0.85),
);

const pair = (egg: k.Part) => k.group(egg.at(-84, -50), egg.at(84, 52, 140));

export const steps = [
  k.group(
    k.table('sage'),
    k.row(2, 290, k.eggInCup().size(1.45)).at(0, -55),
    k.shells().at(-110, 180),
    k.egg().at(170, 180, 70, 0.9),
  ),
  k.group(
    k.hob('medium', 'rose'),
    k.pan(k.oil(180), k.swirl(130, '#ffe6a0')),
    k.pour(k.LIQUIDS.oil, [-190, -110], [-50, -30], 13),
    k.jug('white', k.liquid(k.LIQUIDS.oil)).at(-295, -168, 209, 0.75),
  ),
  k.group(
    k.hob('medium'),
    k.pan(
      k.oil(195),
      k.bubbles(70, 190, 6),
      pair(k.group(k.setWhite().fade(0.85), k.rawWhite(66), k.yolk())),
    ),
  ),
  k.group(
    k.hob('low', 'sky'),
    k.pan(k.oil(195), pair(k.friedEgg())),
    k.lid().at(14, -8),
    k.steam(2).at(-200, -130),
  ),
  k.group(
    k.table('butter'),
    k.plate(
      'teal',
      k.friedEgg().at(-85, 45, 0, 1.1),
      k.pepper(40, 90).at(-85, 45),
      k.salt(24, 110).at(-85, 45),
    ),
    k.turner(k.friedEgg().at(-40, 0)).at(135, -60, -20, 1.1),
    k.pinchBowl('blue').at(-365, -150),
  ),
];
