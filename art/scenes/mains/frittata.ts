import { withWedgeCut } from '../../dishes/cutRound';
import { ovenGlove } from '../../dishes/gloves';
import { tippedBowl } from '../../dishes/tippedBowl';
import * as k from '../../kit';

const PARMESAN = '#fdf0c4';

const halfMoon = k.group(
  k.shape('M-36 12A36 36 0 0 1 36 12Z', '#35702a'),
  k.shape('M-31 12A31 31 0 0 1 31 12Z', '#c5d876'),
  k.shape('M-24 12A24 24 0 0 1 24 12Z', '#ecebae'),
  k
    .ring(10, 14, k.oval(3.5, 1.6, '#c2c070'))
    .at(0, 13)
    .within(k.box(60, 24, 0, '#000000')),
);

const courgettes = (count: number, area: number) =>
  k.scatter(count, area, halfMoon).mottle('#c4862a', 22, 0.3, 0.7).shadow(2, '#5a4208');

const vegetables = k.group(courgettes(20, 175), k.springOnionRings(16, 180), k.peas(42, 185));

const mint = k
  .group(...[-75, 20, 150].map((turn) => k.leaf('#4fa04a').turn(turn)))
  .rough(9, 0.35)
  .shadow(4);

const baked = k
  .group(
    k
      .blob(224, k.radial('#fbdc6a', ['#f7ce58', 0.8], ['#e5a63c', 0.93], '#b96e20'), 0.015, 36)
      .mottle('#d48a28', 44, 0.4, 0.7)
      .rough(32, 0.35)
      .puff(10),
    vegetables,
    k.choppedHerbs(24, 190),
  )
  .mottle('#f7d266', 46, 0.25, 0.8)
  .mottle('#b4661e', 18, 0.18, 0.5);

const inside = k.group(
  k.box(520, 90, 0, '#fce48e').rough(9, 0.25),
  k.strips('#5c9634', 12, [230, 12], 34, 7),
  k.peas(18, [260, 14]).size(0.8),
);

const cut = withWedgeCut({ top: baked, radius: 220, depth: 38, crust: '#d4963a', inside });

export const dish = k.group(
  k.table('rose'),
  k.cloth('olive', 'checks').at(-260, 120, -14),
  k.plate('white').size(1.1),
  k.group(cut, mint.at(-50, -40, 0, 0.7), k.specks(PARMESAN, 90, 120, 2.4).at(-55, -30)).size(0.93),
  mint.at(385, -215, 30),
  k.fork().at(385, -40, 98),
  k.smallBowl('white', k.peas(34, 75).size(2.2)).at(-380, -220),
);

export const steps = [
  k.group(
    k.table('sky'),
    k.bowl(
      'white',
      k.beatenEgg(190, '#fbd25a'),
      k.choppedHerbs(34, 160),
      k.heap(PARMESAN, 48).rough(6, 0.4).at(-70, -50),
      k.swirl(),
    ),
    k.whisk().at(50, 45, 30),
    k.jug('teal', k.liquid(k.LIQUIDS.milk)).at(-365, -170, 140, 0.7),
    mint.at(-365, 160),
    k.shells().at(365, -170, -20, 0.8),
  ),
  k.group(
    k.hob('high'),
    k.skillet(k.oil(195), courgettes(20, 165), courgettes(14, 150)),
    k.turner().at(125, 105, 34, 0.85),
  ),
  k.group(
    k.hob('medium', 'butter'),
    k.skillet(k.oil(195), courgettes(14, 160), vegetables, k.peas(36, 150)),
    k.woodenSpoon(k.peas(6, 26)).at(-110, 100, 150),
    k.steam().at(10, -70),
    k.springOnion().at(385, 130, -75, 0.8),
  ),
  k.group(
    k.hob('medium', 'sage'),
    k.skillet(
      k.disc(226, '#fceab0').rough(20, 0.2),
      k.beatenEgg(206, '#fbcf4c'),
      vegetables.fade(0.8),
      k.specks(PARMESAN, 260, 170, 3),
    ),
    tippedBowl('white', '#fbcf4c', k.choppedHerbs(14, 70).size(1.8)).at(-75, -50),
  ),
  k.group(k.oven(), k.skillet(baked).turn(12)),
  k.group(
    k.table('teal'),
    k.board('pale').at(0, 0, 0, 1.15),
    cut.at(-35, 0, 0, 0.92),
    k.knife().at(270, -40, -72, 0.9),
    ovenGlove('red').at(-385, 215, 125, 0.9),
  ),
];
