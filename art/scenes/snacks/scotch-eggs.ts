import { iceBath, loweringEggs } from '../../dishes/eggsInShell';
import { MUSTARD } from '../../dishes/poursAndSpoonfuls';
import * as k from '../../kit';

const GOLDEN = '#d08428';
const PANKO = '#f3dca4';
const FLOUR = '#fffcf4';

const thyme = (count: number, area: k.Area) => k.specks('#55722e', count, area, 3.2);

const crumbed = (colour: string) =>
  k
    .group(k.blob(92, colour, 0.02), k.blob(96, colour, 0.03, 130))
    .mottle(k.darker(colour, 0.3), 12, 0.4, 0.7)
    .coat(k.specks(k.lighter(colour, 0.4), 150, 92, 2.6))
    .rough(8, 0.7)
    .coat(k.disc(100, k.domed('#ffe9a070', ['#ffe9a000', 0.45], '#4a1c0090')).upright())
    .stretch(0.94, 1.06)
    .shadow(9);

const fried = crumbed(GOLDEN);

const half = k.group(
  fried,
  k
    .oval(75, 87, '#b07c54')
    .mottle('#84502e', 10, 0.45)
    .mottle('#dab48a', 7, 0.25)
    .coat(thyme(46, 90))
    .rough(8, 0.3),
  k.halvedEgg(3).stretch(1.06, 1).at(0, -1, 0, 0.86),
);

export const dish = k.group(
  k.table('olive'),
  k.board('walnut').at(0, 0, -6, 1.16),
  k.paper(520, 420).turn(4),
  fried.at(-115, -105, -50, 1.1),
  fried.at(90, -120, 60, 1.05),
  half.at(-115, 85, -18, 1.3),
  half.at(125, 80, 16, 1.3),
  k.woodySprig().at(-305, 10, -80),
  k.smallBowl('white', k.whipped(MUSTARD, 205)).at(305, -150, 0, 0.85),
  k.specks(GOLDEN, 30, [240, 30], 3).at(0, 205),
);

const rawMeat = (radius: number) =>
  k
    .blob(radius, '#e39a8c', 0.05, 16)
    .mottle('#f9dcd0', 9, 0.35)
    .mottle('#c4685e', 14, 0.25)
    .coat(thyme(Math.round(radius / 3), radius))
    .rough(12, 0.4);

const meatRound = rawMeat(125).puff(5).shadow(3);
const meatBall = rawMeat(78).puff(22, '#7a2a20', 0.65).shadow(9);
const clingFilm = k.box(310, 310, 4, '#ffffff48').wet(50, 0.8);
const flouredEgg = k.eggBody(FLOUR).rough(7, 0.2).shadow(8);

export const steps = [
  k.group(k.hob('medium'), loweringEggs(3, 'brown'), k.steam(2).at(-40, -120)),
  k.group(
    k.table('butter'),
    k.paper(260, 340).at(250, 70, 10),
    iceBath('clay', k.cluster(2, 72, k.egg())).at(-105, -15, 0, 0.95),
    k.peeledEgg().at(240, -10, 55),
    k.peeledEgg().at(245, 140, 110),
  ),
  k.group(
    k.table('sky'),
    k.board('walnut').size(1.1),
    k.group(clingFilm, meatRound, clingFilm.turn(8).fade(0.5)).at(-105, -10, -5, 1.2),
    meatBall.at(195, -110),
    meatBall.at(200, 75),
    k.woodySprig().at(170, 195, -6),
    k.smallBowl('white', k.whipped(MUSTARD, 205)).at(-385, -255, 0, 0.8),
  ),
  k.group(
    k.planks('oak'),
    k.bowl('blue', k.heap(FLOUR, 190), flouredEgg.at(0, 0, 30, 1.6)).at(-235, -110, 0, 0.55),
    k.group(clingFilm, meatRound, flouredEgg.size(0.9)).at(85, 25, 6, 1.3),
    k.arrow(195, -70, -10).at(85, 25),
    meatBall.at(-225, 150),
  ),
  k.group(
    k.tiles('sage'),
    k
      .bowl('blue', k.heap(FLOUR, 190), meatBall.mottle(FLOUR, 30, 0.55, 0.65).size(1.5))
      .at(-160, -125, 0, 0.56),
    k
      .bowl(
        'white',
        k.beatenEgg(205),
        meatBall.mottle(k.LIQUIDS.egg, 40, 0.6, 0.55).wet().size(1.5),
      )
      .at(160, -125, 0, 0.56),
    k
      .bowl('clay', k.heap(PANKO, 205).rough(11, 0.6), crumbed('#efcb80').size(1.35))
      .at(0, 125, 0, 0.62),
  ),
  k.group(
    k.hob('medium', 'rose'),
    k.saucepan(
      k.liquid(k.LIQUIDS.oil, 'boiling', 220),
      k.group(k.ring(16, 96, k.bubbles(6, 14, 10)), fried.size(0.88)).at(-95, -50),
    ),
    k.slottedSpoon(fried.size(0.8)).at(85, 70, 30, 1.05),
    k.thermometer().at(50, -100, -140, 0.95),
  ),
  k.group(
    k.table('cream'),
    k.wireRack().size(1.08),
    k.row(3, 195, fried.size(0.9)).at(0, -115),
    half.at(-125, 105, -15, 1.1),
    half.at(95, 105, 15, 1.1),
    k.knife().at(375, -60, 95),
  ),
];
