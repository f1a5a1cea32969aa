import * as k from '../kit';

const lardon = (lean: string) =>
  k.group(
    k.box(44, 21, 5, lean),
    k.box(13, 21, 3, '#f2c884').at(-11, 0),
    k.box(5, 21, 1, '#e8ac68').at(9, 0),
  );

/** Fried batons of streaky pork. */
export const lardons = (count: number, area: k.Area) =>
  k
    .scatter(count, area, lardon('#b84a2c'), lardon('#c9603a'))
    .mottle('#7d2c10', 14, 0.35, 0.6)
    .puff(3, '#5a1c08', 0.6)
    .gloss(2.5, 0.6)
    .shadow(3);
