import { iceBath, loweringEggs, shellFlakes, steepingBag } from '../../dishes/eggsInShell';
import * as k from '../../kit';

const AMBER = '#b8722e';
const MARINADE = '#5e2c10';

const whole = k.peeledEgg(AMBER);

const half = k.group(
  k.eggShape('#96531c').shadow(6).at(2, 6, 0, 1.05),
  k.halvedEgg(3, AMBER).coat(k.line(k.EGG_OUTLINE, AMBER, 13).blur(4)),
);

const garnished = k.group(half, k.sesame(14, [42, 56]), k.springOnionRings(2, 46));

export const dish = k.group(
  k.planks('pale'),
  k.cloth('blue', 'plain').at(-280, 140, -14),
  k.plate(
    'slate',
    k.puddle(MARINADE, 175),
    whole.at(-20, -128, 70, 1.1),
    garnished.at(-135, -25, -28, 1.2),
    garnished.at(128, -42, 28, 1.2),
    garnished.at(-48, 118, -40, 1.2),
    garnished.at(98, 122, 24, 1.12),
    k.springOnionRings(12, 190),
    k.sesame(30, 200),
  ),
  k.chopsticks('red').at(320, -170, 82),
  k.smallBowl('white', k.liquid(k.LIQUIDS.soy)).at(-365, -200),
);

export const steps = [
  k.group(
    k.hob('medium', 'butter'),
    k.saucepan(k.liquid(MARINADE, 'simmering', 220), k.swirl(150, '#d9a060')),
    k.woodenSpoon().at(90, 70, 32),
    k.pinchBowl('blue').at(-385, -180, 0, 0.85),
  ),
  k.group(k.hob('medium', 'rose'), loweringEggs(4, 'brown'), k.steam(2).at(-90, -90)),
  k.group(
    k.tiles('sage'),
    iceBath(
      'slate',
      k.halfPeeledEgg().at(-75, -55, -25, 1.1),
      k.crackedEgg().at(85, -40, 30),
      k.peeledEgg().at(0, 100, 80),
    ),
    shellFlakes().at(350, 170),
  ),
  k.group(k.fridge(), steepingBag('red', MARINADE, k.peeledEgg('#dca868'))),
  k.group(
    k.table('teal'),
    k.board('pale').size(1.08),
    garnished.at(-170, -55, -14, 1.45),
    garnished.at(25, -55, 12, 1.45),
    whole.at(210, -65, 28, 1.25),
    k.drops(MARINADE, 6, 50).at(-250, 130),
    k.springOnionRings(9, [60, 24]).at(210, 70),
    k.knife().at(-10, 150, -4),
  ),
];
