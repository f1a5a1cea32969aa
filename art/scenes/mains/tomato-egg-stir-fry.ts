import * as k from '../../kit';

const wedge = k.group(
  k.shape('M-52-8Q0-18 52-8C40 44-40 44-52-8Z', '#cf2610'),
  k.shape('M-47-8Q0-18 47-8C35 34-35 34-47-8Z', '#f2603a'),
  k.row(2, 32, k.group(k.oval(13, 8, '#cc3a10'), k.specks('#f9d070', 4, [9, 4], 2.4))).at(0, 2),
);

const wedges = (count: number, area: number) =>
  k.scatter(count, area, wedge).puff(3, '#8a1400').gloss(4, 0.6).shadow(4, '#5a1000');

const folds = (count: number, area: number) =>
  k
    .scatter(
      count,
      area,
      ...['#fdd044', '#fedd68'].map((shade) =>
        k.group(
          k.blob(29, shade, 0.2, 12).stretch(1.3, 0.9),
          k.line('M-26 4Q-10-12 4-2T26-6', '#e89c1460', 4),
        ),
      ),
    )
    .mottle('#fff3c0', 24, 0.3, 0.7)
    .rough(22, 0.35)
    .puff(6, '#e07408', 0.6)
    .wet(24, 0.5)
    .shadow(4, '#7a2400');

const juices = (radius: number) => k.sauce('#e4501c', radius);

const stirFry = k.group(
  juices(150),
  wedges(12, 135),
  folds(15, 140),
  k.cluster(5, 100, wedges(1, 1).size(0.9)),
  folds(4, 60),
);

const served = k.group(
  k.rice(205),
  stirFry.at(10, 8),
  k.springOnionRings(20, 160).at(10, 8, 0, 0.8),
);

const onionWhites = k.scatter(20, 165, k.hoop(8, '#f0f2d0', 5)).shadow(2);

export const dish = k.group(
  k.table('sky'),
  k.cloth('blue').at(-270, 130, 12),
  k.bowl('blue', served).size(1.08),
  k.chopsticks('red').at(340, -190, 92),
  k.tomato().at(-375, -215),
  k.tomato().at(-400, -85, 40, 0.75),
);

export const steps = [
  k.group(
    k.planks('pale'),
    k.bowl('teal', k.beatenEgg(), k.swirl()),
    k.chopsticks().at(10, 10, 28),
    k.smallBowl('white', wedges(6, 70).size(2)).at(-365, -160),
    k.shells().at(-370, 150, 40, 0.8),
    k.springOnion().at(380, -110, -70, 0.8),
  ),
  k.group(
    k.hob('high', 'sage'),
    k.pan(k.puddle(k.LIQUIDS.egg, 190), folds(12, 105).at(-18, -8, 0, 1.3)),
    k.spatula().at(125, 95, 34),
  ),
  k.group(
    k.hob('high'),
    k.pan(k.oil(195), onionWhites, wedges(9, 155), wedges(7, 130)),
    k.spatula().at(-120, 115, 148),
    k.plate('white', folds(14, 105).size(1.3)).at(385, 200, 0, 0.42),
  ),
  k.group(
    k.hob('medium', 'sky'),
    k.pan(juices(212), wedges(9, 150), k.bubbles(34, 190, 11)),
    k.pour(k.LIQUIDS.soy, [-150, -125], [-50, -45], 13),
    k.spoon(k.puddle(k.LIQUIDS.soy, 30).stretch(1.35, 1)).at(-175, -145, 205),
    k.spatula().at(115, 95, 34),
    k.pinchBowl('clay').at(385, 60, 0, 0.8),
  ),
  k.group(
    k.table('butter'),
    k.pan(stirFry.size(1.25)).at(-265, -140, 190, 0.8),
    k.bowl('blue', served).at(75, 55, 70, 0.88),
    k.spoon(folds(1, 1), wedges(1, 1).at(12, 8, 0, 0.6)).at(95, -25, -32, 1.25),
  ),
];
