import * as k from '../../kit';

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

export const dish = k.group(
  k.table('teal'),
  k.cloth('red').at(-280, 140, 14),
  k.soupBowl(
    'red',
    k.liquid('#e9ac38', 'still', 200),
    ribbons,
    k.drops('#c9781a90', 12, 160),
    k.springOnionRings(20, 120),
    k.pepper(24, 130),
  ),
  k.spoon().at(345, -90, 98, 1.15),
  k.smallBowl('white', k.springOnionRings(26, 60).size(2.4)).at(-365, -190),
);

export const steps = [];
