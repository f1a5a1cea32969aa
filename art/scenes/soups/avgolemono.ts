import { CHICKEN, chickenThigh } from '../../dishes/chickenThigh';
import * as k from '../../kit';

const CREAMY = '#f9e28c';

const thighs = (colour: string) => k.cluster(4, 108, chickenThigh(colour).size(0.78));

const grains = (count: number, area: number) =>
  k.scatter(count, area, k.oval(9, 4, '#fffbea')).shadow(1.5, '#a8801c');

const shreds = (count: number, area: k.Area) =>
  k.pieces('#ecd2ac', count, area, (shade) =>
    k.group(
      k.shape('M-42 2L-26-9Q4-16 40-8L28-2L44 3L24 6L32 12Q-4 14-34 10L-26 5Z', shade),
      k.line('M-26-3Q0-8 26-3M-22 5Q0 3 20 6', '#b98e5a90', 1.5),
    ),
  );

const dillFrond = k.line(
  `M-30 0H30${k.times(5, (index) => `M${index * 10 - 22} 0q8-4 ${17 - index} ${index * 2 - 18}M${index * 10 - 18} 0q8 4 ${17 - index} ${18 - index * 2}`).join('')}`,
  '#3f8232',
  2,
);

const soup = k.group(
  k.liquid(CREAMY, 'still', 202),
  grains(110, 180).fade(0.55),
  shreds(9, 150).fade(0.5),
  grains(60, 140),
  shreds(11, 115),
  k.ring(18, 188, k.bubbles(5, 12, 5)),
);

const served = k.group(
  soup,
  k.scatter(7, 135, dillFrond).shadow(1.5),
  k.strips('#4c9132', 34, 165, 12, 2.4),
  k.pepper(50, 150),
);

const dillSprig = k
  .group(
    k.line('M-110 0H30', '#6fa040', 4),
    ...[-45, 0, 45].map((turn) => dillFrond.at(48, 0, 0, 1.6).turn(turn)),
  )
  .shadow(3);

const foam = (radius: number) =>
  k.group(k.blob(radius, '#e6dcc8', 0.3, 12).blur(3), k.bubbles(12, radius, 6));

export const dish = k.group(
  k.table('blue'),
  k.cloth('sky').at(-270, 130, -12),
  k.soupBowl('sky', served, k.lemonHalf().at(105, -95, 0, 0.85)).size(1.08),
  k.spoon().at(360, -60, 98, 1.15),
  k.lemon().at(-370, -220, -25),
  k.lemonHalf().at(365, -235),
  dillSprig.at(-365, 190, -65),
);

export const steps = [
  k.group(
    k.hob('high', 'sky'),
    k.pot(
      'blue',
      k.liquid(k.LIQUIDS.broth, 'simmering'),
      thighs('#edbfa8'),
      k.ring(7, 182, foam(26)),
    ),
    k.spoon(foam(26)).at(135, 115, 32, 1.25),
  ),
  k.group(
    k.hob('low'),
    k.pot(
      'blue',
      k.liquid(k.LIQUIDS.broth, 'simmering'),
      grains(230, 195),
      thighs(CHICKEN.poached),
    ),
    k.lid().at(45, -20),
    k.smallBowl('clay', k.rice(110).size(1.6)).at(-385, -185),
  ),
  k.group(
    k.planks(),
    k.plate(
      'blue',
      chickenThigh(CHICKEN.poached).at(-10, -85, -8),
      shreds(24, [140, 65]).at(0, 70),
      shreds(14, [100, 50]).at(0, 60),
    ),
    k.fork().at(-80, -35, 152),
    k.fork().at(70, -40, 24),
  ),
  k.group(
    k.table('sage'),
    k.bowl('white', k.beatenEgg(195, '#fbdc70'), k.bubbles(110, 175, 8), k.swirl()),
    k.whisk().at(45, 50, 30),
    k.pour(k.LIQUIDS.broth, [-140, -110], [-55, -40], 12),
    k.ladle(k.liquid(k.LIQUIDS.broth, 'still', 72)).at(-185, -150, 200, 0.9),
    k.lemonHalf().at(-360, 160),
    k.shells().at(365, -165, -20, 0.8),
  ),
  k.group(
    k.hob('low', 'rose'),
    k.pot('blue', soup.size(1.06), k.swirl(165)),
    k.woodenSpoon(k.puddle(CREAMY, 34).stretch(1.4, 1)).at(95, 85, 34),
    k.steam(2).at(-70, -70),
  ),
  k.group(
    k.planks('walnut'),
    k.soupBowl('sky', served).at(-25, 20, 0, 0.95),
    k.ladle(k.liquid(CREAMY, 'still', 74), grains(26, 56), shreds(2, 30)).at(135, -105, -25),
    dillSprig.at(350, 170, -60),
    k.steam(2).at(-80, -90),
  ),
];
