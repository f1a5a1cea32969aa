import { CHICKEN, chickenPieces, chickenThigh } from '../../dishes/chickenThigh';
import { tippedBowl } from '../../dishes/tippedBowl';
import * as k from '../../kit';

const BROTH = '#a8682a';

const onions = (count: number, area: number) => k.strips('#ecd09a', count, area, 84, 10);

const simmering = k.group(k.liquid(BROTH, 'simmering', 220), onions(30, 170));

const withChicken = k.group(simmering, chickenPieces(CHICKEN.poached, 15, 165));

const marbled = (egg: k.Part) =>
  egg.mottle('#fffaea', 44, 0.42, 0.95).mottle('#f9a812', 52, 0.3, 0.85);

const softEgg = (count: number, area: number) =>
  marbled(k.scatter(count, area, k.blob(26, '#fcd04a', 0.35, 12).stretch(1.5, 0.85)))
    .mottle('#d9963a', 30, 0.2, 0.6)
    .rough(24, 0.35)
    .puff(4, '#c9781a')
    .wet(22, 0.6)
    .shadow(2.5, '#8a4a00');

const topping = k.group(
  k.blob(165, '#c4802c', 0.08, 18).blur(8),
  softEgg(52, 150),
  onions(12, 130).fade(0.8),
  k.group(
    k.cluster(7, 112, chickenPieces(CHICKEN.glazed, 1, 8)),
    chickenPieces(CHICKEN.glazed, 3, 52),
  ),
  softEgg(12, 215).size(0.65),
);

const greens = k.springOnionRings(14, 70);

const spiral = k.line(
  `M${k.times(64, (index) => k.polar(12 + index * 2.5 + Math.sin(index) * 4, index * 14)).join('L')}`,
  '#fbcd44',
  30,
);

export const dish = k.group(
  k.planks('pale'),
  k.cloth('blue', 'checks').at(-200, 40, 84, 1.05),
  k.bowl('red', k.rice(215), topping, greens).size(1.08),
  k.chopsticks().at(345, -200, 90),
  k.smallBowl('slate', k.springOnionRings(26, 60).size(2.4)).at(-385, -235, 0, 0.85),
);

export const steps = [
  k.group(
    k.table('sage'),
    k.board('pale').turn(3),
    chickenThigh(CHICKEN.raw).at(-150, -20, -65, 1.3),
    chickenPieces(CHICKEN.raw, 9, [85, 105]).at(150, -30, 0, 1.15),
    k.knife().at(-25, 20, 72),
  ),
  k.group(
    k.hob('medium'),
    k.pan(simmering),
    k.pour('#8f521c', [-150, -105], [-55, -35], 17),
    k.jug('teal', k.liquid('#8f521c')).at(-268, -185, 214, 0.88),
    k.onion().at(380, 175, 15),
  ),
  k.group(k.hob('low', 'sky'), k.pan(withChicken), k.lid().at(30, 16), k.steam(2).at(-200, -70)),
  k.group(
    k.hob('medium', 'rose'),
    k.pan(withChicken, marbled(spiral).rough(22, 0.3).puff(4, '#d98a0a').gloss(4).shadow(3)),
    tippedBowl('white', k.LIQUIDS.egg, marbled(k.disc(135, k.LIQUIDS.egg)).blur(4)).at(-100, -70),
    k.chopsticks().at(310, 30, 65, 0.8),
  ),
  k.group(
    k.hob('low', 'sage'),
    k.pan(simmering, topping.size(1.15), k.springOnionRings(26, 150)),
    k.lid().at(-385, -215, 0, 0.8),
    k.springOnion().at(385, 140, -70, 0.8),
  ),
  k.group(
    k.table('teal'),
    k.bowl('red', k.rice(210)).at(-85, 55, 0, 0.9),
    k.pan(k.puddle(BROTH, 170).at(-40, 30)).at(215, -115, 0, 0.8),
    k.group(topping, greens).shadow(8).at(15, 0, 0, 0.85),
    k.arrow(250, 215, 265).stretch(-1, 1).at(-10, 40, -75),
  ),
];
