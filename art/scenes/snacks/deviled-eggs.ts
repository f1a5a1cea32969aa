import * as k from '../../kit';

const FILLING = '#fbd45c';

const piped = (radius: number) =>
  k
    .group(
      k.disc(radius * 0.7, FILLING),
      k.ring(8, radius * 0.55, k.oval(radius * 0.5, radius * 0.2, FILLING).turn(38)),
    )
    .puff(3, '#cf8a10', 0.6)
    .shadow(2.5, '#9a5a00');

const deviled = k.group(
  k.cutWhite().shadow(7),
  k
    .group(
      piped(46),
      piped(32).turn(20),
      piped(17),
      k.specks('#c4381a', 44, 36, 1.5),
      k.chives(3, 18),
    )
    .at(0, 12),
);

export const dish = k.group(
  k.table('sand'),
  k.cloth('olive', 'checks').at(270, 150, 16),
  k.plate(
    'olive',
    k.ring(7, 162, deviled.turn(-90).size(0.98)),
    k.herbLeaves(9, 42),
    k.specks('#c4381a', 50, 230),
  ),
  k.pinchBowl('white', '#c4381a').at(-365, -190),
  k.parsleySprig().at(-360, 190, -55),
);

export const steps = [];
