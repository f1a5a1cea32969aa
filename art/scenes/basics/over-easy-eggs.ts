import * as k from '../../kit';

const veiledYolk = k.group(
  k.disc(51, '#fffaf0').blur(3).shadow(5, '#a8763a', 0.35),
  k
    .disc(45, k.domed('#ffd98c', ['#fbbb4e', 0.6], '#f3ab4c'))
    .upright()
    .mottle('#fff3de', 26, 0.4, 0.6)
    .blur(2.4),
  k.glint(46, 0.6),
);

const overEasy = k.group(
  k
    .setWhite(104)
    .coat(k.disc(116, k.radial(['#edc06a00', 0.75], '#e6ae50c0')))
    .mottle('#e8b45a', 20, 0.16, 0.65)
    .shadow(4),
  veiledYolk,
);

const underside = k
  .setWhite(104)
  .mottle('#e2a544', 18, 0.38, 0.8)
  .coat(k.disc(34, '#f9c65a90').blur(12))
  .shadow(4);

const frying = k.group(k.setWhite().shadow(3), k.rawWhite(56), k.yolk());

export const dish = k.group(
  k.table('butter'),
  k.cloth('blue').at(290, 130, 14),
  k.plate(
    'blue',
    overEasy.at(68, -72, 100, 1.25),
    overEasy.at(-66, 50, 0, 1.25),
    k.runningYolk().stretch(1.2, 0.95).at(-52, 74, -48, 1.15),
    k.pepper(80, 175),
    k.salt(16, 150),
  ),
  k.fork().at(-345, -120, 86),
  k.tableKnife().at(345, -130, 94),
);

export const steps = [
  k.group(
    k.planks('pale'),
    k.mug('teal', k.rawEgg().size(2)).at(-135, -55, 150, 1.5),
    k.mug('clay', k.rawEgg().size(2)).at(140, 30, -25, 1.5),
    k.shells().at(-130, 175, 10),
    k.shells().at(150, -190, 170, 0.9),
  ),
  k.group(
    k.hob('low', 'sage'),
    k.pan(k.foamingButter(190), k.butter().at(15, 10, 20)),
    k.arrow(215, 130, 250),
  ),
  k.group(
    k.hob('low', 'rose'),
    k.pan(k.foamingButter(205), frying.at(-92, -52), frying.at(92, 56, 140), k.salt(30, 160)),
    k.pinchBowl('blue').at(-375, -170, 0, 0.85),
  ),
  k.group(
    k.hob('low', 'sky'),
    k.pan(k.foamingButter(150).at(-40, -10), underside.at(-100, -30)),
    k.turner(frying.at(-30, -10)).at(130, 75, 28),
    k.arrow(150, 235, 335).at(0, -20),
  ),
  k.group(
    k.planks('oak'),
    k.plate('blue', overEasy.at(-85, 40, 0, 1.1), k.pepper(50, 95).at(-85, 40)),
    k.turner(overEasy.at(-45, 0)).at(150, -65, -22, 1.1),
    k.smallBowl('white', k.chunks('#4a382c', 70, 120, 15)).at(-365, -160, 0, 0.85),
  ),
];
