import { gingerRoot } from '../../dishes/gingerRoot';
import * as k from '../../kit';

const MASALA = '#cf5a16';
const TURMERIC = '#f2b01c';
const CHILLI = '#c4301a';

const slits = (colour: string) => k.line('M-26-30Q-34 4-26 36M0-42V46M26-30Q34 4 26 36', colour, 3);

const goldenEgg = k
  .group(
    k.eggBody('#fbcb3e').mottle('#c4701a', 18, 0.3, 0.7).rough(14, 0.15),
    slits('#a8500e'),
    k.glint(52, 0.6),
  )
  .shadow(7, '#4a1400');

const cumin = (count: number) => k.scatter(count, 180, k.oval(7, 2.3, '#5a3414'));

const brownedOnion = k.group(
  k.oil(200),
  k.dice('#c4782a', 190, 175, 20),
  k.dice('#eab058', 130, 165, 18),
  cumin(60),
);

const gravy = k.group(
  k.disc(228, '#b5380c'),
  k.sauce(MASALA, 220),
  k.dice('#b04410', 40, 200, 11).fade(0.7),
  k.drops('#f29a1ac0', 26, 205),
  cumin(26),
);

const coatedEgg = k.group(
  k.oval(70, 86, '#8f2c08').blur(6).fade(0.6),
  goldenEgg.coat(k.hoop(74, MASALA, 26).blur(7).fade(0.8).at(-8, -10)),
);

const coriander = k.group(k.herbLeaves(7, 175), k.choppedHerbs(26, 185));

const cutEgg = k.halvedEgg(6, '#e89a1c');

export const dish = k.group(
  k.table('teal'),
  k.cloth('butter', 'plain').at(-270, 130, -14),
  k
    .pot(
      'clay',
      gravy,
      k.ring(3, 122, coatedEgg.at(0, 0, 60, 0.82)).turn(-80),
      k.ring(3, 118, cutEgg.at(0, 0, -70, 0.8)).turn(-20),
      k.choppedHerbs(30, 190),
      k.herbLeaves(4, 40),
      k.chilliFlakes(30, 170),
    )
    .at(0, 0, -20, 1.06),
  k.pinchBowl('white', TURMERIC).at(-385, -220, 0, 0.8),
  k.pinchBowl('white', CHILLI).at(385, 215, 0, 0.8),
  k.parsleySprig().at(-370, 210, -60),
);

export const steps = [
  k.group(
    k.hob('high', 'sky'),
    k.saucepan(k.water('boiling'), k.cluster(4, 100, k.egg())),
    k.steam().at(-20, -90),
    k.onion().at(380, 170, 20),
    k.garlicBulb().at(-385, -170),
  ),
  k.group(
    k.hob('medium'),
    k.pan(
      k.oil(200),
      k.dusting(TURMERIC, 190),
      k.bubbles(50, 190, 7),
      k.cluster(4, 108, goldenEgg.size(0.9)),
    ),
    k.pinchBowl('blue', TURMERIC).at(-385, -170, 0, 0.8),
    k.woodenSpoon().at(175, 120, 32, 0.9),
  ),
  k.group(
    k.hob('medium', 'sage'),
    k.pan(brownedOnion),
    k.woodenSpoon().at(-105, 95, 150),
    k.onion().at(380, 170, 20),
  ),
  k.group(
    k.hob('medium', 'rose'),
    k.pan(
      brownedOnion,
      k.heap('#fbf0d0', 44).at(-65, -55),
      k.heap('#f0d46c', 44).at(50, -70),
      k.heap('#7a5420', 46).at(-55, 60),
      k.heap(CHILLI, 46).at(65, 45),
    ),
    k.garlicBulb().at(-385, -170),
    gingerRoot().at(375, 175, -25),
  ),
  k.group(
    k.hob('medium', 'butter'),
    k.pan(
      k.oil(205),
      k.sauce('#b23a16', 172),
      k.chunks(k.LIQUIDS.tomato, 26, 140, 14).gloss(3, 0.5),
      k.ring(16, 184, k.drops('#f2921a', 2, 14)),
    ),
    k.woodenSpoon(k.sauce('#b23a16', 30)).at(85, 70, 32),
    k.steam(2).at(-40, -80),
  ),
  k.group(
    k.hob('low', 'sky'),
    k.pan(gravy, k.bubbles(20, 200, 10), k.cluster(4, 112, coatedEgg.size(0.86)), coriander),
    k.lid().at(-400, -220, 0, 0.75),
    k.spoon(k.sauce(MASALA, 28).stretch(1.4, 1)).at(140, 120, 30, 1.1),
  ),
];
