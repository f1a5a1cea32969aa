import { ovenGlove } from '../../dishes/gloves';
import { lemonSegment } from '../../dishes/lemonSegment';
import { pouringJug } from '../../dishes/poursAndSpoonfuls';
import * as k from '../../kit';

const BATTER = '#f9e2a0';

const billow = k.varied((random) =>
  k
    .blob(random.between(36, 48), k.radial('#99490f', ['#c47a26', 0.6], '#e2a848'), 0.2)
    .stretch(1, 1.6)
    .at(random.around(10), 0, random.around(14)),
);

const puffed = k.group(
  k
    .disc(218, k.radial('#fbdf84', ['#f7cf66', 0.55], ['#dc9a3a', 0.8], '#a85a1a'))
    .mottle('#d08a2c', 46, 0.28, 0.7)
    .rough(70, 0.5)
    .wet(50, 0.4),
  k
    .group(k.hoop(198, '#e2a848', 36), k.ring(10, 196, billow).blur(1))
    .mottle('#7a340c', 38, 0.3, 0.65)
    .rough(42, 0.55)
    .puff(11, '#5a2406', 0.6)
    .shadow(13, '#5a2406', 0.6),
);

const berries = k.group(
  k.cluster(4, 66, k.strawberry()),
  k.blueberries(15, 100),
  k.cluster(4, 84, k.raspberry()).turn(45),
  k.raspberry(),
);

const served = k.group(
  k.skillet(),
  puffed,
  k.dusting('#ffffff', 225),
  berries.size(1.12),
  k.specks('#ffffff', 110, 120, 1.3),
);

export const dish = k.group(
  k.table('sky'),
  k.cloth('blue', 'checks').at(-240, 120, -14),
  served,
  lemonSegment.at(300, 190, -40),
  lemonSegment.at(380, 95, -80),
  k.smallBowl('white', k.blueberries(26, 72).size(2.3)).at(-365, -205),
);

export const steps = [
  k.group(k.oven(), k.skillet(k.disc(230, k.radial('#ff8a3c00', '#ff8a3c40')))),
  k.group(
    k.tiles('sage'),
    k.bowl('clay', k.liquid(BATTER), k.bubbles(30, 190, 6), k.swirl(160)).at(-30, 0),
    k.whisk().at(-70, 40, 148),
    pouringJug('white', k.LIQUIDS.milk).at(30, -50, -24),
    k.shells().at(320, 170, -20, 0.85),
  ),
  k.group(
    k.planks('pale'),
    k.skillet(k.foamingButter(215), k.puddle(BATTER, 125)),
    ovenGlove('red').at(370, -150, -22),
    pouringJug('teal', BATTER, 22).at(-20, -10, 205),
  ),
  k.group(k.oven(), k.group(k.skillet(), puffed.size(1.04)).turn(45)),
  k.group(
    k.table('rose'),
    served.turn(175),
    k.sieve(k.heap('#ffffff', 160)).at(170, -130, 5, 0.42),
    lemonSegment.at(295, 160, -40),
  ),
];
