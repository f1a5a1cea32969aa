import {
  blob,
  box,
  diagonal,
  group,
  line,
  mix,
  oval,
  radial,
  scatter,
  shape,
  type Area,
  type Paint,
} from '../core';
import { chunks, specks, strips } from './pieces';

export const salt = (count = 30, area: Area = 100) =>
  scatter(count, area, box(4.5, 4, 0.5, '#ffffff'), box(3, 2.5, 0.5, '#ffffff')).shadow(1);

export const pepper = (count = 40, area: Area = 100) => specks('#33231a', count, area);

export const sesame = (count = 40, area: Area = 120) =>
  scatter(count, area, oval(4.5, 2.4, '#f6e6bd')).shadow(1);

export const butter = () =>
  box(66, 54, 9, diagonal('#fef0b0', '#f9dc78'))
    .puff(5, '#d19a20', 0.6)
    .gloss(3, 0.6)
    .shadow(4, '#7a4a00');

export const gratedCheese = (count = 70, area: Area = 100, colour = '#f9da7c') =>
  strips(colour, count, area, 30, 5);

export const crumbledCheese = (count = 18, area: Area = 150) => chunks('#fffaec', count, area, 9);

const RASHER = 'M-140 0Q-105-16-70 0T0 0T70 0T140 0';

export const bacon = () =>
  shape('M-140-26Q-105-42-70-26T0-26T70-26T140-26V26Q105 42 70 26T0 26T-70 26T-140 26Z', '#ad3d22')
    .coat(line(RASHER, '#f0bf8c', 10).at(0, -11), line(RASHER, '#e39c68', 6).at(5, 13))
    .mottle('#6e2010', 24, 0.3, 0.7)
    .rough(20, 0.45)
    .wet(16, 0.5)
    .shadow(4);

const LOAVES = {
  tin: 'M-96 104Q-108 104-108 90L-104-34C-134-60-116-112-56-116Q0-124 56-116C116-112 134-60 104-34L108 90Q108 104 96 104Q0 110-96 104Z',
  country:
    'M-168 40C-176-50-90-106 0-106C96-106 178-48 168 40C162 92 90 98 0 98C-90 98-162 92-168 40Z',
};

export type Loaf = keyof typeof LOAVES;

export const sliceShape = (loaf: Loaf, paint: Paint) => shape(LOAVES[loaf], paint);

/** `toasted` runs from 0 (fresh) to 1 (deep brown). */
export function bread(toasted = 0, loaf: Loaf = 'tin') {
  const crumb = mix('#f9ebc8', '#e6b05c', toasted);
  const face = sliceShape(
    loaf,
    radial(mix(crumb, '#c47a2a', toasted * 0.6), [crumb, 0.8], mix(crumb, '#f9ebc8', 0.4)),
  )
    .mottle('#a85a1a', 44, 0.35, toasted * 0.6)
    .coat(scatter(46, [150, 100], blob(3.5, '#8a52183a', 0.4).stretch(1.6, 1)))
    .rough(9, 0.3);
  return group(
    sliceShape(loaf, mix('#c88a42', '#94501c', toasted))
      .rough(16, 0.4)
      .puff(4)
      .shadow(9),
    face.size(0.91).blur(0.4).at(-1, -2),
  );
}

export const toast = (loaf: Loaf = 'country') => bread(0.8, loaf);

/** A finger of toast for dipping. */
export const soldier = () =>
  group(box(190, 48, 8, '#a05c22'), box(176, 43, 6, '#e9b865').mottle('#b4661e', 34, 0.5))
    .rough(9, 0.3)
    .puff(3)
    .shadow(6);
