import {
  arc,
  box,
  disc,
  domed,
  grid,
  group,
  line,
  linear,
  oval,
  ring,
  shape,
  times,
  type Part,
} from '../core';
import { STEEL } from './pans';
import { TONES, type Tone } from './tones';

// Every tool has its working end at the origin and its handle pointing right.

const WOOD = '#d09a58';
const POLISHED = linear('#fafaf7', '#c2c4c3', '#8f9292');
const SCOOP = domed('#9a9d9d', '#d5d6d3', '#f7f6f2');

const stem = (from: number, to: number, paint = POLISHED) =>
  shape(`M${from}-7L${to}-16A16 16 0 0 1 ${to} 16L${from} 7Z`, paint);

const grip = (from: number, colour: string) =>
  box(210, 36, 17, colour)
    .puff(6)
    .gloss(4, 0.35)
    .at(from + 105, 0);

export function whisk() {
  const wire = (spread: number) =>
    `M190 0C90 ${-spread * 0.3} -62 ${-spread * 1.9} -62 0C-62 ${spread * 1.9} 90 ${spread * 0.3} 190 0`;
  const wires = times(4, (index) => wire(14 + index * 21)).join('');
  return group(
    line(wires, '#85898a', 5),
    line(wires, '#f1f2ef', 2.2),
    box(50, 28, 8, POLISHED).at(190, 0),
    grip(205, '#a96a36'),
  ).shadow(9);
}

export const fork = () =>
  group(
    grid(1, 4, 0, 15, shape('M-50-1.5L30-5V5L-50 1.5Z', '#c9cbca')),
    shape('M22-27.5C60-30 66-8 100-7V7C66 8 60 30 22 27.5Z', POLISHED),
    stem(96, 300),
  )
    .puff(1.5, '#333333')
    .shadow(5);

/** Whatever it holds sits in its bowl, which is about 50 by 36 in radius. */
export const spoon = (...contents: Part[]) =>
  group(group(stem(44, 290), oval(54, 38, STEEL)).shadow(6), oval(50, 34, SCOOP), ...contents);

export const woodenSpoon = (...contents: Part[]) =>
  group(
    group(stem(50, 420, WOOD), oval(70, 50, WOOD))
      .puff(4)
      .shadow(10),
    oval(57, 39, '#d9a868').hollow(8, '#6b3a12'),
    ...contents,
  );

/** Soft-bladed, for folding and scraping. */
export const spatula = (tone: Tone = 'teal') =>
  group(
    stem(60, 400, WOOD).puff(3),
    shape('M-62-44H40Q80-40 84-13V13Q80 40 40 44H-28Q-66 40-68-10V-38Q-68-44-62-44Z', TONES[tone])
      .puff(6)
      .gloss(5, 0.35),
  ).shadow(10);

/** Flat and slotted, for lifting and flipping. */
export function turner(...contents: Part[]) {
  const slots = times(4, (index) => `M-58 ${index * 28 - 47}h100v10h-100Z`).join('');
  const blade = shape(
    `M-72-72L60-62Q96-56 110-10V10Q96 56 60 62L-72 72Q-84 72-84 60V-60Q-84-72-72-72Z${slots}`,
    STEEL,
  );
  return group(group(stem(100, 260), blade, grip(230, '#33302f')).shadow(12), ...contents);
}

export const slottedSpoon = (...contents: Part[]) =>
  group(
    group(stem(85, 470), disc(96, STEEL)).shadow(16),
    disc(90, SCOOP),
    ring(6, 30, disc(6, '#555c5e')),
    ring(12, 64, disc(6, '#555c5e')),
    ...contents,
  );

export const ladle = (...contents: Part[]) =>
  group(
    group(stem(75, 450), disc(86, STEEL)).shadow(20),
    disc(79, SCOOP)
      .coat(...contents)
      .hollow(6),
  );

export const knife = () =>
  group(
    shape('M-150-22H130V40C20 44-90 30-150-22Z', linear('#aeb1b1', ['#e4e5e2', 0.75], '#ffffff')),
    box(170, 34, 13, '#4a2e1e').puff(4).gloss(3, 0.3).at(210, -6),
    grid(3, 1, 46, 0, disc(4, '#ddd9cf')).at(210, -6),
  ).shadow(6);

export const tableKnife = () =>
  group(shape('M110-9H-30Q-58-8-54 4Q-30 28 110 18Z', POLISHED), stem(104, 300))
    .puff(1.5, '#333333')
    .shadow(5);

export function chopsticks(tone: Tone = 'cocoa') {
  const stick = shape('M0-3L440-8V8L0 3Z', TONES[tone]).coat(box(36, 20, 0, '#e8c98a').at(385, 0));
  return group(stick.at(0, -8, -2.5), stick.at(4, 10, 1.5))
    .gloss(2, 0.4)
    .shadow(7);
}

export const thermometer = () =>
  group(
    line('M0 0H230', '#c9cbca', 7),
    group(
      disc(58, STEEL),
      disc(49, '#fffdf7'),
      ring(12, 40, box(9, 2.5, 0, '#4a4440')),
      arc(30, -60, 10, '#e2492f', 7),
      line('M0 0L30-22', '#2f2b2a', 4),
      disc(6, '#2f2b2a'),
    )
      .upright()
      .at(270, 0),
  ).shadow(12);

export const pastryBrush = () =>
  group(
    grid(1, 9, 0, 6.5, box(84, 6, 3, '#ecd49a')),
    grip(60, WOOD),
    box(44, 62, 6, POLISHED).at(52, 0),
  ).shadow(8);

/** Lies across the origin. */
export const rollingPin = () =>
  group(box(640, 34, 17, '#a96a36'), box(430, 84, 14, linear('#f0cf9a', WOOD, '#a8743c'))).shadow(
    14,
  );
