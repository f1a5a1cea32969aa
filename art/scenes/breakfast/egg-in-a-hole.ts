import * as k from '../../kit';

const HOLE = 'M-58 0a58 58 0 1 0 116 0a58 58 0 1 0-116 0Z';

const face = (toasted: number) => k.bread(toasted).coat(k.box(186, 196, 40, '#f9d25a50').blur(5));

const holed = (toasted: number) =>
  k.group(
    k.hoop(55, k.mix('#e2c58c', '#b4702a', toasted), 9),
    face(toasted).within(k.shape(`M-170-170H170V170H-170Z${HOLE}`, '#000000')),
  );

const round = (toasted: number) =>
  k
    .disc(56, k.radial(k.mix('#fae6a8', '#cf8832', toasted), k.mix('#f9ebc8', '#efc070', toasted)))
    .mottle('#a85a1a', 26, 0.35, toasted * 0.6)
    .rough(9, 0.35)
    .puff(4)
    .shadow(7);

const cooked = k.group(
  face(1),
  k.blob(69, '#b46a20', 0.05, 22).blur(2),
  k.blob(64, '#fffdf7', 0.03, 18).rough(34, 0.13).hollow(3, '#a8763a').wet(40, 0.5),
  k.yolk(33).at(3, 2),
);

const justCracked = k.group(k.disc(60, '#f8f0dae0'), k.rawWhite(56), holed(1), k.yolk(32));

const seasoned = k.group(cooked, k.pepper(44, 80).size(0.9), k.salt(12, 90));

export const dish = k.group(
  k.table('rose'),
  k.cloth('teal', 'checks').at(-270, 130, -14),
  k.plate('teal', seasoned.at(-25, -15, -10, 1.55), round(1).at(155, 135, 0, 1.4)),
  k.fork().at(350, -130, 92),
  k.coffee().at(-365, -215, 200),
);

const cutter = k.group(k.hoop(60, k.STEEL, 9), k.hoop(60, '#ffffff90', 2)).shadow(10);

export const steps = [
  k.group(
    k.table('sky'),
    k.board(),
    holed(0).at(-140, -35, -6, 1.1),
    k.group(face(0), cutter).at(140, -35, 7, 1.1),
    round(0).at(-180, 150),
    k.tableKnife().at(20, 165, -3),
    k.butter().at(10, 165, 10, 0.7),
  ),
  k.group(
    k.hob('medium', 'sage'),
    k.pan(holed(0.2).at(-40, -30, -12, 1.2), round(0.2).at(148, -50)),
    k.turner().at(95, 125, 35),
  ),
  k.group(
    k.hob('low', 'butter'),
    k.pan(justCracked.at(-35, -5, 10, 1.3), round(1).at(162, 55)),
    k.shells().at(-375, -160, 60, 0.85),
  ),
  k.group(
    k.hob('low', 'sky'),
    k.pan(cooked.at(-62, 20, -8, 1.15), round(1).at(135, 85)),
    k.lid().at(40, -25),
    k.steam(2).at(-210, -110),
  ),
  k.group(
    k.planks('oak'),
    k.rimmedPlate('red', round(1).at(-150, 85, 0, 1.15)),
    k.turner().at(125, 35, 20, 1.15),
    seasoned.at(20, -20, 18, 1.3),
    k.pinchBowl('blue').at(-365, -160, 0, 0.85),
  ),
];
