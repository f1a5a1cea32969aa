import * as k from '../../kit';

const fried = k
  .bread(1)
  .coat(k.box(196, 206, 50, '#fbc85ae8').mottle('#c26a1c', 26, 0.55, 0.9).rough(14, 0.3).blur(1));

const soaked = k.bread().coat(k.box(300, 300, 0, '#f9cf5a80'), k.specks('#8a4a1c', 50, 100));

const custard = k.oblong(600, 420, k.TONES.white, [
  k.box(540, 360, 40, k.LIQUIDS.custard).mottle('#fbc84a', 70).gloss(5),
  k.specks('#8a4a1c', 150, [250, 160]),
  k.bubbles(24, [250, 160], 6),
]);

const pair = (slice: k.Part) => k.group(slice.at(-100, -10, -6, 0.84), slice.at(100, 14, 5, 0.84));

const served = k.plate(
  'white',
  k.puddle('#d98a22', 140).at(25, 45),
  fried.at(-68, -42, -22, 1.05),
  fried.at(58, 26, 14, 1.05),
  k.drizzle('#b45a12d0', 200, 130, 10).at(40, 10, 20),
  k.butter().at(52, 14, 30, 0.85),
  k.blueberries(6, 48).at(-120, 135),
  k.strawberry().at(-42, 172, 30),
  k.strawberry().at(140, -135, -140),
  k.raspberry().at(78, -170),
  k.raspberry().at(-172, 78),
  k.blueberries(3, 30).at(185, -70),
);

export const dish = k.group(
  k.table('sky'),
  k.cloth('red', 'checks').at(-280, 140, -14),
  served,
  k.jug('white', k.liquid(k.LIQUIDS.caramel)).at(375, -200, -30, 0.62),
  k.fork().at(340, 10, 100),
);

export const steps = [
  k.group(
    k.table('sage'),
    custard.size(0.92),
    k.swirl(130).at(-40, 0),
    k.whisk().at(40, 20, -25),
    k.shells().at(-370, 150, 70, 0.8),
    k.pinchBowl('clay', '#a05a26').at(-375, -150, 0, 0.85),
  ),
  k.group(k.planks('oak'), custard, k.row(2, 255, soaked.size(0.98)), k.bread().at(450, 130, 18)),
  k.group(k.hob('medium', 'sky'), k.pan(k.foamingButter(200), pair(soaked))),
  k.group(
    k.hob('low'),
    k.pan(k.foamingButter(190), pair(fried)),
    k.turner().at(190, 130, 25),
    k.arrow(190, 215, 300),
  ),
  k.group(
    k.table('rose'),
    served.at(-40, 0, -50),
    k.pour(k.LIQUIDS.caramel, [180, -110], [50, -40], 14),
    k.jug('white', k.liquid(k.LIQUIDS.caramel)).at(285, -165, -28, 0.75),
  ),
];
