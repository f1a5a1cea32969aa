import {
  CAYENNE,
  HOLLANDAISE,
  hollandaiseCoat,
  meltingButter,
  yolksOverSteam,
} from '../../dishes/hollandaiseSauce';
import { lemonSegment } from '../../dishes/lemonSegment';
import { eggInWater, vinegarSpoon } from '../../dishes/poachingPan';
import { pouringJug, spoonful } from '../../dishes/poursAndSpoonfuls';
import * as k from '../../kit';

const muffin = k.group(
  k.disc(108, '#ecd09a').rough(8, 0.4).puff(8).shadow(8).at(0, 18),
  k
    .blob(108, k.radial('#f3d592', ['#e2a650', 0.8], '#b4661e'), 0.02, 16)
    .mottle('#a85a1a', 20, 0.35, 0.7)
    .coat(k.scatter(36, 95, k.blob(5, '#8a521858', 0.4)))
    .rough(10, 0.45),
);

const ham = k
  .blob(96, k.radial('#efa99c', ['#e2827a', 0.85], '#c9605a'), 0.16, 18)
  .mottle('#f9d5c8', 22, 0.2)
  .rough(40, 0.4)
  .puff(3, '#8a2a20')
  .shadow(3);

const hamMuffin = k.group(muffin, ham.at(0, -10));
const unsauced = k.group(hamMuffin, k.poachedEgg().at(0, -22, 0, 1.05));

const benedict = k.group(
  unsauced,
  hollandaiseCoat(
    'M-62-50C-46-96 40-100 68-58C84-34 80-14 96 8C112 32 100 56 80 54C66 54 60 60 58 76C56 104 22 108 14 82C10 68-2 62-14 66C-34 76-50 66-52 46C-54 30-82 26-78 0C-76-18-68-34-62-50Z',
    k.oval(70, 62, '#fee48a').puff(15, '#dc9410', 0.55).blur(3).at(2, -26),
    k.glint(62, 0.7).at(4, -26),
  ),
  k.specks(CAYENNE, 46, 42, 1.7).at(6, -28),
);

export const dish = k.group(
  k.table('cream'),
  k.cloth('teal', 'checks').at(-290, 120, -12),
  k.plate(
    'teal',
    k.puddle(HOLLANDAISE, 62).stretch(1.3, 0.9).at(20, 70),
    benedict.at(100, -62, 22, 1.08),
    benedict.at(-100, 28, -8, 1.12),
    lemonSegment.at(105, 170, -30),
  ),
  k.jug('white', k.liquid(HOLLANDAISE)).at(370, -205, -30, 0.62),
  k.fork().at(345, 10, 98),
  k.tableKnife().at(-345, -110, 82),
);

export const steps = [
  k.group(k.hob('low', 'sage'), k.saucepan(meltingButter), k.jug('white').at(345, 185, 25, 0.75)),
  k.group(k.hob('low', 'sky'), yolksOverSteam, k.whisk().at(20, 30, 30), k.steam(2).at(-230, -90)),
  k.group(
    k.table('teal'),
    k.glassBowl(k.whipped(HOLLANDAISE, 205)).at(-30, 10),
    k.whisk().at(-70, 50, 145),
    pouringJug('white', '#f5b92a', 9).at(30, -50, -25),
    k.lemonHalf().at(310, 150),
    k.pinchBowl('clay').at(-370, -170, 0, 0.8),
  ),
  k.group(
    k.oven(),
    k.bakingTray(
      k.row(2, 250, muffin).at(0, -115, 0, 0.9),
      k.row(2, 250, hamMuffin).at(0, 100, 0, 0.9),
    ),
  ),
  k.group(k.hob('medium', 'rose'), k.saucepan(k.water('simmering')), vinegarSpoon.at(-20, 0, 35)),
  k.group(
    k.hob('low', 'butter'),
    k.saucepan(
      k.water('simmering'),
      eggInWater.at(-110, 50),
      eggInWater.at(-50, -115, 70),
      eggInWater.at(110, -75, 150),
    ),
    k.slottedSpoon(k.poachedEgg().size(0.9)).at(80, 100, 25, 1.1),
  ),
  k.group(
    k.planks('walnut'),
    k.plate('white', unsauced.at(104, 30), benedict.at(-108, -30, 8)),
    spoonful(HOLLANDAISE).at(195, -95, -40, 1.15),
    k.pour(HOLLANDAISE, [170, -72], [108, 0], 24),
    k.pinchBowl('white', CAYENNE).at(-365, 160, 0, 0.8),
  ),
];
