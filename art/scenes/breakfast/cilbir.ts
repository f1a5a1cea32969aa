import { eggInWater, vinegarSpoon } from '../../dishes/poachingPan';
import { spoonful } from '../../dishes/poursAndSpoonfuls';
import * as k from '../../kit';

const PEPPER_BUTTER = '#dc4e12';
const DILL = '#3f8434';

const yoghurt = k.whipped('#fbf8f0', 200);

const pair = (part: k.Part) => k.group(part.at(-76, -34), part.at(78, 36, 130));

const dillFrond = k.line(
  'M-24 0H26M-14 0L2-15M-14 0L2 15M-2 0L15-13M-2 0L15 13M10 0L23-8M10 0L23 8M-6-8L-5-19M-6 8L-5 19',
  DILL,
  1.7,
);

const dill = (count: number, area: k.Area) => k.scatter(count, area, dillFrond).shadow(1.5);

const pepperButter = (spill: k.Part) =>
  spill.mottle(PEPPER_BUTTER, 40, 0.55, 0.85).blur(1).gloss(3, 0.6);

const dressed = k.group(
  yoghurt,
  pepperButter(
    k.group(
      pair(k.blob(98, '#f7a428d8', 0.2, 16)),
      k.shape('M-150 70C-120 160-20 180 40 156C-30 156-100 130-150 70Z', '#f7a428'),
      k.shape('M160-50C130-150 30-180-30-160C50-150 110-116 160-50Z', '#f7a428'),
    ),
  ),
  pair(k.poachedEgg().size(1.05)),
  pepperButter(
    pair(
      k.shape(
        'M-40-58C-6-56-10-14 14 0C40 14 62 22 52 50C30 30-2 30-16 8C-28-12-22-36-40-58Z',
        '#f7a428c0',
      ),
    ),
  ),
  k.drops('#ec741a', 14, 185),
  k.chilliFlakes(110, 165),
);

const served = (...contents: k.Part[]) =>
  k.bowl('blue', k.disc(232, '#35557a'), k.group(...contents).size(1.05)).size(1.08);

const pulBiber = k.smallBowl('white', k.heap('#8f1c0a', 150), k.chilliFlakes(260, 60).size(2.6));

export const dish = k.group(
  k.table('sand'),
  k.cloth('clay').at(-280, 120, -12),
  served(dressed, dill(12, 175), k.runningYolk().stretch(1.15, 0.9).at(76, 42, 30)),
  k.bread(0.5, 'country').at(395, 170, -55, 0.8),
  k.bread(0.5, 'country').at(330, 280, -22, 0.8),
  pulBiber.at(360, -205),
  k.spoon().at(-355, -120, 84),
);

export const steps = [
  k.group(
    k.table('rose'),
    served(yoghurt, pair(k.blob(64, '#f7f2e6', 0.05).hollow(11, '#8a6a3a').blur(2))),
    k.spoon().at(105, 55, 30, 1.15),
    k.garlicClove().at(-345, 120, -20, 1.3),
    k.pinchBowl('teal').at(-365, -150, 0, 0.85),
  ),
  k.group(
    k.hob('off', 'sage'),
    k.saucepan(
      k.liquid('#e2701c', 'simmering', 200).mottle('#c2340e', 60, 0.5),
      k.chilliFlakes(150, 175),
      k.bubbles(60, 185, 8),
    ),
    k.spoon(k.heap('#a8220c', 30).stretch(1.3, 0.95)).at(90, 75, 35, 1.2),
  ),
  k.group(
    k.hob('medium', 'butter'),
    k.saucepan(k.water('simmering')),
    vinegarSpoon.at(10, 10, 205),
  ),
  k.group(
    k.hob('low'),
    k.saucepan(
      k.water('simmering'),
      eggInWater.at(-95, -50),
      eggInWater.at(70, -95, 90),
      eggInWater.at(-45, 110, 200),
    ),
    k
      .group(k.smallBowl('teal').size(1.55), k.sieve(k.rawEgg().size(1.9)).at(0, 0, 30, 0.46))
      .at(215, 135),
    k.shells().at(-380, -165, 60, 0.75),
  ),
  k.group(
    k.planks('oak'),
    served(dressed.turn(100), dill(7, 160)),
    spoonful(PEPPER_BUTTER).at(170, -110, -32, 1.15),
    k.pour(PEPPER_BUTTER, [135, -88], [40, -50], 12),
    k.bread(0.5, 'country').at(-375, 130, 65, 0.8),
  ),
];
