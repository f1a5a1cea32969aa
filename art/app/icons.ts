import * as k from '../kit';

const mark = k.halvedEgg(3);
const ground = k.radial('#87522c', '#6b3f22', '#522d17');

const silhouette = k.shape(
  `${k.EGG_OUTLINE} M-34 14a34 34 0 1 0 68 0a34 34 0 1 0-68 0Z`,
  '#ffffff',
);

const square = k.group(k.box(260, 260, 0, ground), mark);
const rounded = k.group(k.box(192, 192, 42, ground), mark);

/** `view` is how many units the square shows; the egg is 156 high. */
export const ICONS = [
  {
    file: 'assets/app/icon.png',
    part: k.group(k.box(230, 230, 0, ground), mark),
    size: 1024,
    view: 220,
    opaque: true,
  },
  { file: 'assets/app/adaptive-icon.png', part: mark, size: 1024, view: 310 },
  { file: 'assets/app/splash.png', part: mark, size: 512, view: 250 },
  { file: 'assets/app/favicon.png', part: rounded, size: 48, view: 192 },
  {
    file: 'assets/app/notification-icon.png',
    part: k.group(silhouette, k.disc(24, '#ffffff').at(0, 14)),
    size: 96,
    view: 176,
  },
  { file: 'public/icons/icon-192.png', part: rounded, size: 192, view: 192 },
  { file: 'public/icons/icon-512.png', part: rounded, size: 512, view: 192 },
  // A launcher may cut away all but a circle of 80% of the width.
  { file: 'public/icons/maskable-512.png', part: square, size: 512, view: 250, opaque: true },
  { file: 'public/icons/apple-touch-icon.png', part: square, size: 180, view: 220, opaque: true },
];
