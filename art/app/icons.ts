import * as k from '../kit';

const mark = k.halvedEgg(3);
const ground = k.radial('#87522c', '#6b3f22', '#522d17');

const silhouette = k.shape(
  `${k.EGG_OUTLINE} M-34 14a34 34 0 1 0 68 0a34 34 0 1 0-68 0Z`,
  '#ffffff',
);

/** `view` is how many units the square shows; the egg is 156 high. */
export const ICONS = [
  {
    name: 'icon',
    part: k.group(k.box(230, 230, 0, ground), mark),
    size: 1024,
    view: 220,
    opaque: true,
  },
  { name: 'adaptive-icon', part: mark, size: 1024, view: 310 },
  { name: 'splash', part: mark, size: 512, view: 250 },
  { name: 'favicon', part: k.group(k.box(192, 192, 42, ground), mark), size: 48, view: 192 },
  {
    name: 'notification-icon',
    part: k.group(silhouette, k.disc(24, '#ffffff').at(0, 14)),
    size: 96,
    view: 176,
  },
];
