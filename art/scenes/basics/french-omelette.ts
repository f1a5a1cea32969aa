import * as k from '../../kit';

const rolled = k
  .shape(
    'M-205 8C-190-50-110-76 0-76C110-76 190-50 205 8C180 56 100 76 0 76C-100 76-180 56-205 8Z',
    '#fcd558',
  )
  .mottle('#fde88f', 50, 0.45)
  .coat(k.line('M-195 20Q-90 58 10 44T196 16', '#dfa022', 4).blur(1.6))
  .rough(40, 0.16)
  .puff(20, '#d4850c', 0.6)
  .gloss(16, 0.45)
  .shadow(9);

export const dish = k.group(
  k.table('slate'),
  k.cloth('blue').at(290, 150, 18),
  k.rimmedPlate(
    'blue',
    k
      .scatter(12, [70, 34], k.leaf().size(0.8).shadow(3), k.leaf('#7dbb45').size(0.7).shadow(3))
      .at(50, 125, -20),
    k.group(rolled, k.chives(36, [130, 36]), k.pepper(24, [140, 45])).at(-12, -30, -20, 1.05),
  ),
  k.fork().at(345, -100, 100),
  k.smallBowl('white', k.chives(50, 70).size(2.2)).at(-365, -180),
);

const spread = k
  .blob(190, k.radial('#fcd24c', '#fde07c'), 0.02, 20)
  .rough(20, 0.3)
  .wet(24)
  .puff(5, '#d4850c')
  .shadow(3);

export const steps = [
  k.group(
    k.table('sage'),
    k.bowl('blue', k.beatenEgg(), k.swirl()),
    k.fork().at(30, 20, -30, 1.25),
    k.shells().at(-355, -140, 70, 0.85),
    k.egg().at(-360, 140, -20, 0.9),
  ),
  k.group(
    k.hob('medium', 'sky'),
    k.pan(k.foamingButter(185), k.butter().at(-30, 20, -15, 0.8)),
    k.arrow(205, 150, 260),
  ),
  k.group(
    k.hob('medium'),
    k.pan(k.beatenEgg(195), k.curds(160, '#fdd85e', 13), k.swirl(120)),
    k.spatula('red').at(70, 50, 28),
  ),
  k.group(k.planks('pale'), k.cloth('blue').at(-150, 60, 14), k.pan(spread)),
  k.group(
    k.table('rose'),
    k.pan(
      k.oil(170),
      spread.within(k.box(220, 420, 0, '#000000').at(-110, 0)),
      rolled.at(-10, 0, 90, 0.92),
    ),
    k.spatula('red').at(125, 60, 24),
    k.arrow(150, 235, 305).stretch(-1, 1).at(0, 20),
  ),
  k.group(
    k.table('sky'),
    k.rimmedPlate('blue', rolled.turn(-62), k.chives(26, [120, 32]).turn(-62)).at(-70, 0),
    k.pan(k.oil(150)).at(345, 90, 50, 0.85),
    k.chives(14, 50).at(-390, -170),
  ),
];
