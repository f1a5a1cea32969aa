import * as k from '../../kit';

export const dish = k.group(
  k.table('sage'),
  k.cloth('clay').at(300, 130, 14),
  k.rimmedPlate(
    'olive',
    k
      .group(
        k.toast().size(1.25),
        k.row(2, 120, k.curds(98, undefined, 26)),
        k.chives(26, [150, 95]),
        k.pepper(50, [150, 100]),
      )
      .at(0, -22, -18),
    k.tomatoSlice().at(20, 168, 0, 0.72),
    k.tomatoSlice().at(98, 140, 20, 0.72),
    k.herbLeaves(3, 22).at(-62, 172),
  ),
  k.fork().at(340, -110, 96),
  k.coffee().at(-365, -190, 140),
);

export const steps = [
  k.group(
    k.table('sky'),
    k.bowl('clay', k.beatenEgg(), k.swirl()),
    k.whisk().at(40, 20, -28),
    k.shells().at(-355, 150, 60, 0.85),
    k.pinchBowl('blue').at(-365, -150, 0, 0.85),
  ),
  k.group(
    k.hob('low', 'sage'),
    k.pan(k.foamingButter(), k.butter().turn(20)),
    k.plate('white', k.dice('#fbe38e', 6, 110, 90)).at(385, 170, 0, 0.32),
  ),
  k.group(
    k.hob('low'),
    k.pan(k.beatenEgg(200), k.curds(85).stretch(0.9, 1.5).at(-45, 0, 15)),
    k.spatula().at(95, 55, 25),
    k.arrow(160, 215, 300),
  ),
  k.group(
    k.table('rose'),
    k.cloth('teal').at(-170, 70, -16),
    k.pan(k.curds(155), k.dice('#fff2bd', 6, 115, 30)),
    k.spatula().at(140, 95, 32),
  ),
  k.group(
    k.planks(),
    k.plate(
      'white',
      k.toast().size(1.25),
      k.curds(98, undefined, 26).at(-30, 0),
      k.chives(24, 100).at(-30, 0),
      k.pepper(),
    ),
    k.woodenSpoon(k.curds(40, undefined, 17)).at(135, -70, -28),
    k.smallBowl('teal', k.chives(50, 70).size(2.2)).at(-365, 140),
  ),
];
