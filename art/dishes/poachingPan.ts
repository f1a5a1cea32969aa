import * as k from '../kit';

const VINEGAR = '#f7f0cf';

export const eggInWater = k
  .group(k.blob(98, '#ffffff90', 0.25, 14).blur(9), k.ripples(92), k.poachedEgg())
  .size(0.85);

/** The vinegar lands at the origin, and the spoon is to its right. */
export const vinegarSpoon = k.group(
  k.ripples(46),
  k.spoon(k.oval(44, 29, VINEGAR).gloss(4)).at(165, 0, 0, 1.15),
  k.pour(VINEGAR, [120, 0], [0, 0], 11),
);
