import { gingerRoot } from '../../dishes/gingerRoot';
import { tippedBowl } from '../../dishes/tippedBowl';
import * as k from '../../kit';

const BROTH = '#e9ac38';
const SLURRY = '#fbf8f0';

const ribbon = (colour: string) =>
  k.varied((random) =>
    k.shape(
      `M-60 0Q-25 ${random.between(-34, -14)} 5-8T62-12Q35 ${random.between(12, 26)} 0 6T-60 0Z`,
      colour,
    ),
  );

const ribbons = k.group(
  k.scatter(26, 175, ribbon('#fbdc7a')).blur(2.5),
  k.ring(12, 150, ribbon('#fff3c4').turn(78)).shadow(2, '#a86a10'),
  k.scatter(18, 125, ribbon('#fff6d6').size(0.85), ribbon('#fde488')).shadow(2, '#a86a10'),
);

const soup = k.group(
  k.liquid(BROTH, 'still', 200),
  ribbons,
  k.drops('#c9781a90', 12, 160),
  k.springOnionRings(20, 120),
  k.specks('#8f7448', 24, 130),
);

const onionBowl = k.smallBowl('white', k.springOnionRings(26, 60).size(2.4));

export const dish = k.group(
  k.table('teal'),
  k.cloth('red').at(-280, 140, 14),
  k.soupBowl('red', soup),
  k.spoon().at(345, -90, 98, 1.15),
  onionBowl.at(-365, -190),
);

const gingerCoins = (count: number, area: number) =>
  k.slices('#f7e494', '#b98a4a', count, area, 32);

export const steps = [
  k.group(
    k.hob('low', 'sage'),
    k.saucepan(k.liquid(BROTH, 'simmering'), gingerCoins(3, 110).at(-50, -40)),
    k.slottedSpoon(gingerCoins(1, 1)).at(95, 90, 32, 0.85),
    k.lid().at(-400, -215, 0, 0.72),
    gingerRoot().at(385, 40, -35, 0.85),
  ),
  k.group(
    k.planks('pale'),
    k.jug('blue', k.beatenEgg(200), k.drops('#b4661ec0', 9, 130), k.swirl()).at(0, 0, 15, 1.65),
    k.fork().at(20, -10, -42, 1.15),
    k.shells().at(-340, 180, 15, 0.9),
  ),
  k.group(
    k.hob('medium', 'sky'),
    k.saucepan(k.liquid(BROTH, 'simmering'), k.swirl(150, SLURRY).blur(5), k.swirl(115, SLURRY)),
    tippedBowl('clay', SLURRY).at(-70, -45),
    k.woodenSpoon().at(90, 85, 34),
  ),
  k.group(
    k.hob('low'),
    k.saucepan(k.liquid(BROTH, 'simmering'), ribbons.size(0.85)),
    k.arrow(185, 15, 115),
    k.pour(k.LIQUIDS.egg, [-150, -105], [-35, -25], 11),
    k.jug('blue', k.beatenEgg(200)).at(-268, -185, 214, 0.88),
  ),
  k.group(
    k.table('rose'),
    k.saucepan(k.liquid(BROTH), ribbons).at(-285, -160, 185, 0.72),
    k.soupBowl('red', soup).at(60, 50, 0, 0.88),
    k.ladle(k.liquid(BROTH, 'still', 74), ribbons.size(0.42)).at(150, -85, -28),
    onionBowl.at(-300, 185),
  ),
];
