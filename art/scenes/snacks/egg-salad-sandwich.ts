import { iceBath, loweringEggs, shellFlakes } from '../../dishes/eggsInShell';
import { dollop, MAYONNAISE, MUSTARD } from '../../dishes/poursAndSpoonfuls';
import * as k from '../../kit';

const DRESSING = '#fad45e';
const CRUMB = '#fcf1d6';
const CRUST = '#c88a42';
const CELERY = '#a5cc62';

const seedling = k.group(
  k.line('M0 0Q10 8 24 5', '#dcebb8', 2.5),
  k.oval(8, 5.5, '#4c9132').at(-3, -6, 50),
  k.oval(8, 5.5, '#6cb23e').at(-6, 4, -30),
);

const cress = (count: number, area: k.Area) => k.scatter(count, area, seedling).shadow(2);

const saladPieces = (count: number, area: k.Area) =>
  k.group(
    k.chunks('#fbc638', count, area, 14),
    k.chunks('#fffbea', count, area, 13),
    k.dice(CELERY, Math.round(count / 2), area, 13),
    k.pepper(count, area),
  );

const salad = (radius: number) =>
  k.group(
    k.blob(radius, DRESSING, 0.07, 18).rough(24, 0.5).puff(8, '#c98a14').shadow(4),
    saladPieces(Math.round(radius ** 2 / 620), radius * 0.86),
  );

const cutEdge = k
  .box(380, 30, 9, CRUST)
  .coat(k.box(364, 30, 4, '#f3e0b4'))
  .rough(7, 0.35);

/** Seen a little from the front, so that the filling shows along the cut. */
const half = k
  .group(
    cutEdge.at(0, 102),
    k.box(368, 74, 26, DRESSING).rough(20, 0.5).shadow(3).at(0, 58),
    k.row(4, 88, saladPieces(5, [46, 22])).at(0, 62),
    k.row(4, 92, cress(8, [48, 6])).at(0, 38),
    cutEdge.shadow(3).at(0, 13),
    k.shape('M-192 3L-18-142Q0-154 18-142L192 3Z', CRUST).rough(14, 0.4),
    k
      .shape('M-174 3L-12-131Q0-139 12-131L174 3Z', CRUMB)
      .coat(k.scatter(40, [160, 120], k.blob(3, '#8a521826', 0.4).stretch(1.6, 1)))
      .rough(9, 0.2),
  )
  .shadow(11);

export const dish = k.group(
  k.table('sky'),
  k.cloth('red', 'checks').at(-270, 130, -15),
  k.plate(
    'blue',
    half.at(-35, -92, -13, 0.98),
    half.at(30, 88, 9, 1.02),
    cress(12, 32).at(175, -95),
  ),
  k.smallBowl('white', cress(34, 66).size(2.4)).at(370, -190),
  k.halvedEgg(6).at(370, 200, 25, 0.9),
);

const celeryStick = k
  .box(300, 50, 10, CELERY)
  .coat(k.grid(1, 4, 0, 11, k.box(300, 2.5, 0, '#7aa848')))
  .puff(6, '#3f6a20')
  .shadow(6);

const buttered = k.group(
  k.bread(),
  k.sliceShape('tin', '#fbe590').size(0.8).rough(50, 0.3).blur(1.5),
);

const breadKnife = k
  .group(
    k.shape(`M-150-22H130V22${'l-6 7l-6-7'.repeat(21)}Q-150 14-150-22Z`, k.STEEL),
    k.box(150, 34, 13, '#4a2e1e').puff(4).at(200, -5),
  )
  .shadow(6);

const closed = k.group(
  k.bread().at(4, 20),
  salad(112).at(2, 16),
  cress(40, 122).at(2, 14),
  k.bread(),
);

const upperLeft = k.shape('M-170 170L170-170H-170Z', '#000000');

export const steps = [
  k.group(k.hob('high', 'sage'), loweringEggs(4, 'white').turn(10)),
  k.group(
    k.table('clay'),
    k.cloth('blue', 'plain').at(-290, 60, 10),
    iceBath('teal', k.cluster(2, 72, k.egg('white'))).at(85, -10),
    k.peeledEgg().at(-250, -70, -20, 1.05),
    k.halfPeeledEgg('white').at(-245, 110, 15, 1.05),
    shellFlakes('#f7efe2').at(-90, 285),
  ),
  k.group(
    k.tiles('sky'),
    k.bowl(
      'red',
      k.blob(165, DRESSING, 0.08, 14).rough(26, 0.6).puff(8, '#c98a14').shadow(3),
      k.chunks('#f8c838', 12, 120, 27).rough(6, 0.25),
      dollop(MAYONNAISE, 60).at(-70, -60),
      k.puddle(MUSTARD, 28).at(-65, 75),
    ),
    k.fork().at(60, 30, 24, 1.35),
    k.halvedEgg(6).at(-355, -130, -20),
    k.halvedEgg(6).at(-365, 110, 14),
  ),
  k.group(
    k.planks('oak'),
    k.bowl('red', salad(190)),
    k.spatula().at(115, 70, 32),
    celeryStick.at(-365, -50, 100),
    k.dice(CELERY, 14, 50, 18).at(-350, 180),
    k.dice('#fffbea', 12, 60, 28).at(360, -170),
  ),
  k.group(
    k.table('sage'),
    k.board('walnut').size(1.08),
    buttered.at(-145, -30, -5, 1.12),
    k.group(k.bread(), salad(92), cress(30, 78)).at(140, -30, 5, 1.12),
    k.group(k.tableKnife(), k.butter().size(0.6)).at(-130, 170, -2, 1.1),
  ),
  k.group(
    k.table('rose'),
    k.board().size(1.08),
    k
      .group(
        k.line('M-88 88L84-84', DRESSING, 34).shadow(4),
        k.row(4, 58, saladPieces(3, [28, 9])).turn(-45),
        closed.seed('sandwich').within(upperLeft).shadow(3).at(-14, -14),
        closed.seed('sandwich').within(upperLeft.turn(180)).shadow(3).at(14, 14),
      )
      .at(-70, -10, 0, 1.35),
    breadKnife.at(215, -60, 100, 1.15),
  ),
];
