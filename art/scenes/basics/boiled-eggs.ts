import * as k from '../../kit';

export const dish = k.group(
  k.table('butter'),
  k.cloth('white', 'plain').at(-250, 150, -18),
  k.plate(
    'blue',
    k.halvedEgg(3).at(-98, -78, -28, 1.08),
    k.halvedEgg(3).at(42, -112, 12, 1.08),
    k.halvedEgg(2).at(-92, 92, -14, 1.08),
    k.halvedEgg(4).at(140, 22, 40, 1.08),
    k.halvedEgg(6).at(42, 122, 8, 1.02),
    k.pepper(70, 170),
    k.salt(40, 200),
    k.chives(20, 190),
  ),
  k.egg().at(-365, -190, -30),
  k.shells().at(365, 235, 20, 0.85),
  k.pinchBowl('clay').at(370, -190),
);

export const steps = [
  k.group(k.hob('high'), k.saucepan(k.water('boiling')), k.steam()),
  k.group(
    k.tiles('sage'),
    k.bowl('blue', k.water(), k.ice(20)).at(-50, 0),
    k.pour(k.LIQUIDS.water, [185, -105], [70, -40]),
    k.jug('white', k.water()).at(305, -165, -27, 0.85),
  ),
  k.group(
    k.hob('medium', 'butter'),
    k.saucepan(
      k.water('simmering'),
      k.group(k.ripples(82), k.egg().size(0.85)).at(-110, -35, -20),
      k.egg().at(15, -120, 70, 0.85),
      k.egg().at(-70, 110, 130, 0.85),
    ),
    k.slottedSpoon(k.egg().at(0, 0, 20, 0.88)).at(85, 55, 24),
  ),
  k.group(
    k.table('rose'),
    k.cloth('blue').at(-230, 110, -14),
    k.bowl(
      'blue',
      k.water(),
      k.ice(14, 190),
      k.cluster(4, 100, k.egg().size(0.88)),
      k.ring(4, 175, k.ice(1, 5)),
    ),
  ),
  k.group(
    k.table('sage'),
    k.board().size(1.08),
    k.crackedEgg().at(-195, -20, -14, 1.35),
    k.halfPeeledEgg().at(0, -25, 6, 1.45),
    k.peeledEgg().at(195, -20, 16, 1.35),
    k.chunks('#dfa470', 14, [200, 34], 11).at(20, 150),
  ),
  k.group(
    k.table('sky'),
    k.board('walnut').size(1.08),
    k.halvedEgg(3).at(-165, -50, -16, 1.45),
    k.halvedEgg(3).at(25, -55, 12, 1.45),
    k.peeledEgg().at(215, -60, 30, 1.2),
    k.salt(40, [190, 100]).at(-70, -45),
    k.pepper(50, [160, 80]).at(-70, -45),
    k.knife().at(-30, 145, -4),
  ),
];
