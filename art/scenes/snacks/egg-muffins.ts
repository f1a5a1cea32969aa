import { pouringJug } from '../../dishes/poursAndSpoonfuls';
import * as k from '../../kit';

const RED_PEPPER = '#e0381c';
const SPINACH = '#3c7a2c';
const CHEDDAR = '#f9b93c';

const vegetables = (count: number, area: k.Area, size: number) =>
  k.group(
    k.strips(SPINACH, count, area, size * 1.5, size * 0.6),
    k.dice(RED_PEPPER, count, area, size),
  );

const top = k.group(
  k
    .blob(92, k.radial('#fee27a', ['#fbd052', 0.7], '#dc942a'), 0.06, 16)
    .mottle('#d07e1c', 22, 0.3, 0.7)
    .rough(22, 0.45)
    .puff(13, '#a85a10', 0.5)
    .shadow(4),
  vegetables(8, 68, 16),
  k.gratedCheese(9, 62, CHEDDAR).blur(0.8).fade(0.85),
  k.pepper(16, 70),
);

/** Seen a little from the front, so that its tapered side shows. */
const muffin = k.group(
  k
    .shape('M-86 0L-68 94C-50 130 50 130 68 94L86 0Z', '#eab04a')
    .mottle('#b86a1c', 20, 0.45, 0.7)
    .coat(vegetables(4, [66, 16], 13).fade(0.7).at(0, 94))
    .rough(11, 0.35)
    .puff(12)
    .shadow(10),
  top.stretch(1.02, 0.8),
);

const spinachLeaves = k.cluster(3, 16, k.leaf(SPINACH).stretch(1.1, 1.5)).shadow(4);

export const dish = k.group(
  k.table('sage'),
  k.cloth('red').at(270, 140, 14),
  k.plate(
    'white',
    muffin.at(-88, -140, -6),
    muffin.at(105, -125, 7),
    muffin.at(-140, 25, -8),
    muffin.at(145, 40, 8),
    muffin.at(0, 90, 0, 1.1),
  ),
  k.bellPepper().at(-370, -190),
  spinachLeaves.at(-360, 190),
);

const greased = k.group(
  k.swirl(190, '#fbe590').size(1.05),
  k.hoop(214, '#fbe590c0', 34).blur(5),
  k.whipped('#fbe590', 170).fade(0.6),
);
const filling = k.group(vegetables(20, 165, 58), k.gratedCheese(18, 62, '#fbd060').size(2.4));

const cups = (...contents: k.Part[]) =>
  k.group(
    k.muffinTin(),
    ...contents.map((content, index) =>
      content.at(((index % 3) - 1) * 205, index < 3 ? -105 : 105),
    ),
  );

const bare = filling.size(0.36);
const poured = k.group(k.disc(74, k.LIQUIDS.egg).hollow(4), vegetables(6, 54, 16));

export const steps = [
  k.group(
    k.table('sky'),
    k.muffinTin(greased).size(0.95),
    k.pastryBrush().at(10, 95, 28, 1.25),
    k.smallBowl('white', k.butter().size(3.6)).at(-385, -245, 0, 0.85),
  ),
  k.group(
    k.hob('medium'),
    k.pan(
      k.oil(190),
      k.dice(RED_PEPPER, 50, 170),
      vegetables(26, 160, 24),
      spinachLeaves.at(-70, -60),
    ),
    k.woodenSpoon().at(110, 85, 30),
  ),
  k.group(
    k.planks('oak'),
    k.muffinTin(filling).size(0.95),
    k.spoon(k.gratedCheese(26, 28, CHEDDAR)).at(105, 10, 30, 1.2),
    k.smallBowl('white', k.gratedCheese(60, 62, CHEDDAR).size(2.4)).at(390, -245, 0, 0.9),
  ),
  k.group(
    k.table('rose'),
    cups(poured, poured, bare, poured, poured, bare).at(-20, 20, 0, 0.95),
    pouringJug('teal', k.LIQUIDS.egg).at(-15, -80, -22),
    k.whisk().at(-40, 305, -3, 0.8),
  ),
  k.group(k.oven(), cups(...k.times(6, () => top)).size(0.95)),
  k.group(
    k.table('butter'),
    k.wireRack().at(235, 10, 90, 0.85),
    cups(...k.times(4, () => top.size(0.84))).at(-195, 0, -90, 0.78),
    muffin.at(165, -135, -4, 0.95),
    muffin.at(205, 75, 5, 0.95),
    k.tableKnife().at(-62, 175, 40),
  ),
];
