import * as k from '../kit';

export const HOLLANDAISE = '#fbd653';
export const CAYENNE = '#cf3f14';

/** A thick coat of sauce with the outline of the given path data. */
export const hollandaiseCoat = (outline: string, ...shading: k.Part[]) =>
  k
    .shape(outline, k.radial('#fee27c', HOLLANDAISE, '#f8c93c'))
    .coat(...shading)
    .puff(6, '#d08a0a', 0.55)
    .gloss(6, 0.8)
    .shadow(3.5, '#7a4400');

export const meltingButter = k.group(
  k.liquid('#f7cb48', 'still', 200).mottle('#fff3c8', 50, 0.2, 0.6),
  k.cluster(3, 74, k.group(k.blob(60, '#fdeeb4').blur(6), k.butter().size(1.15))),
);

/** Yolks whisked until thick, in a bowl that sits on a pan of water. */
export const yolksOverSteam = k.group(
  k.saucepan(k.water('simmering')),
  k.glassBowl(k.whipped('#fce391', 195), k.bubbles(46, 180, 5)).size(0.88),
);
