import { box, disc, grid, group, linear, radial, ring, row, scatter, shape } from '../core';
import { backdrop, table } from './surfaces';
import type { Tone } from './tones';

export type Heat = 'off' | 'low' | 'medium' | 'high';

const IRON = '#37302d';
const FLAMES = {
  low: { count: 26, length: 0.5, tip: '#3f8cf0' },
  medium: { count: 34, length: 0.95, tip: '#ffb347' },
  high: { count: 40, length: 1.55, tip: '#ff6a1f' },
};

function flames(heat: keyof typeof FLAMES) {
  const { count, length, tip } = FLAMES[heat];
  const flame = shape(
    'M-13 20C-20-14-6-32 0-52C6-32 20-14 13 20Z',
    linear(tip, ['#2f7ff0', 0.55], '#b5e6ff'),
  );
  return group(
    disc(260 + 60 * length, radial([`${tip}c0`, 0.72], `${tip}00`)),
    ring(count, 250, flame.stretch(0.85, length).turn(90)).blur(0.9),
  );
}

/** A gas ring. Its flames show round a pan of the usual size at the origin. */
export const hob = (heat: Heat, tone: Tone = 'cream') =>
  group(
    table(tone),
    disc(318, radial(['#2e160810', 0.94], '#2e160830')),
    group(ring(4, 250, box(230, 26, 10, IRON)).turn(45), disc(90, IRON)).shadow(7),
    group(disc(36, '#d8d4cc').puff(5), box(12, 62, 6, IRON))
      .shadow(6)
      .at(-405, 205, { off: 0, low: 45, medium: 90, high: 135 }[heat]),
    ...(heat === 'off' ? [] : [flames(heat)]),
  );

const rack = (colour: string) =>
  group(row(19, 54, box(8, 1100, 0, colour)), grid(1, 2, 0, 590, box(1100, 13, 0, colour)))
    .gloss(2)
    .shadow(9);

/** A wire shelf over a glowing element. */
export const oven = () =>
  group(
    box(1100, 1100, 0, radial('#c85a1c', '#6b2a12', '#24130d')),
    grid(1, 4, 0, 160, box(860, 16, 8, '#ff9a3c')).blur(7),
    rack('#a08e80'),
  );

const frost = ring(3, 0, box(30, 3, 2, '#ffffff'));

export const fridge = () =>
  group(backdrop('#bfdce8'), rack('#f6fbfd'), scatter(34, [520, 380], frost).fade(0.9));

/** A cooling rack, 620 by 440. */
export const wireRack = () =>
  group(row(17, 38, box(5, 440, 2, '#77726c')), grid(1, 3, 0, 216, box(620, 8, 4, '#77726c')))
    .gloss(2)
    .shadow(8);
