import * as k from '../../kit';

export const dish = k.group(
  k.table('rose'),
  k.cloth('teal').at(-290, 120, -12),
  k.plate(
    'teal',
    k
      .group(k.toast().size(1.3), k.ring(9, 50, k.leaf().turn(20)).stretch(1.45, 0.95).shadow(3))
      .turn(-12),
    k.poachedEgg().at(-82, -4, 10, 1.08),
    k.poachedEgg().at(84, -30, 120, 1.08),
    k.runningYolk().at(84, -12, -8, 1.2),
    k.pepper(60, [160, 90]),
    k.chilliFlakes(16, [150, 80]),
  ),
  k.tableKnife().at(345, -120, 84),
  k.fork().at(-345, -110, 82),
);

const poaching = k
  .group(k.blob(98, '#ffffff90', 0.25, 14).blur(9), k.ripples(92), k.poachedEgg())
  .size(0.85);

export const steps = [
  k.group(
    k.hob('low'),
    k.saucepan(k.water('simmering'), k.ripples(46).at(-10, 10)),
    k.pour('#f7f0cf', [90, 70], [-10, 10], 11),
    k.spoon(k.oval(44, 29, '#f7f0cf').gloss(4)).at(135, 98, 30, 1.15),
  ),
  k.group(
    k.tiles('sky'),
    k.bowl('teal', k.rawWhite(170)).at(-70, 0, 0, 0.92),
    k.sieve(k.rawEgg().size(1.7)).at(-60, -10, 0, 0.7),
    k.eggInCup().at(285, 120),
    k.shells().at(-375, -150, 70, 0.8),
  ),
  k.group(
    k.hob('low', 'butter'),
    k.saucepan(k.water('simmering'), poaching.at(-95, -55), poaching.at(-10, 110, 80)),
    k.group(k.rawWhite(62), k.yolk(30)).at(85, -70),
    k.mug('white', k.rawWhite(150).at(-60, 0)).at(205, -130, -30),
  ),
  k.group(
    k.hob('off', 'sage'),
    k.saucepan(k.water(), poaching.at(-100, -70)),
    k.slottedSpoon(k.poachedEgg()).at(60, 45, 22, 1.25),
    k.steam(2).at(-40, -110),
  ),
  k.group(
    k.table('butter'),
    k.plate(
      'white',
      k.toast().size(1.25),
      k.row(2, 165, k.poachedEgg()),
      k.pepper(50, [150, 70]),
      k.salt(26, [160, 80]),
    ),
    k.spoon().at(215, 115, 35),
    k.pinchBowl('teal').at(-365, -150),
  ),
];
