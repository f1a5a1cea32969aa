import * as k from '../kit';

export const hero = k.group(
  k.planks('oak'),
  k.cloth('red').at(-130, 90, 68),
  k
    .skillet(
      k.oil(200).fade(0.6),
      k.cluster(3, 98, k.friedEgg()).at(0, -22),
      k.tomatoSlice().at(-160, 85, 0, 0.6),
      k.tomatoSlice().at(170, -25, 0, 0.6),
      k.pepper(60, 170),
      k.chives(26, 170),
      k.herbLeaves(4, 190),
    )
    .at(0, 0, -22, 0.82),
  k
    .plate(
      'teal',
      k.halvedEgg(3).at(-20, -95, -25, 1.3),
      k.halvedEgg(3).at(115, 20, 20, 1.3),
      k.halvedEgg(2).at(-50, 95, -10, 1.3),
      k.pepper(40, 150),
    )
    .at(-362, -105, 0, 0.5),
  k
    .plate(
      'white',
      k.toast().size(1.2),
      k.row(2, 110, k.curds(92, undefined, 28)),
      k.chives(26, 110),
    )
    .at(362, 100, -20, 0.54),
  k.coffee().at(395, -150, 20, 0.8),
  k.egg().at(-400, 130, -30, 0.6),
  k.egg('white').at(-318, 165, 50, 0.6),
  k.parsleySprig().at(215, 215, 200, 0.7),
);
