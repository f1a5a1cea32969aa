import { countOf, formatFraction } from './fractions';
import { formatMillilitres } from './metric';
import type { Measures } from './options';
import { nearest, roundToStep } from './quantity';

const CM_PER_INCH = 2.54;
const ML_PER_FLUID_OUNCE = 29.57;
const ML_PER_QUART = 946;

// What US shops sell.
const SKILLET_INCHES = [6, 8, 10, 12];
const POT_QUARTS = [1, 1.5, 2, 3, 4, 5, 6, 8];
const TIN_BY_AREA = new Map(
  (
    [
      [5, 7],
      [8, 8],
      [7, 11],
      [9, 13],
      [10, 15],
      [12, 16],
      [13, 18],
    ] as const
  ).map(([width, length]) => [width * length, `${width} × ${length}`]),
);

const fahrenheit = (celsius: number, step: number) => `${roundToStep(celsius * 1.8 + 32, step)} °F`;

const centimetres = (...sides: number[]) => `${sides.join(' × ')} cm`;

const quarts = (millilitres: number) =>
  `${formatFraction(nearest(POT_QUARTS, millilitres / ML_PER_QUART))}-quart`;

function inches(cm: number): number {
  const exact = cm / CM_PER_INCH;
  if (exact < 3 / 16) return 1 / 8;
  return roundToStep(exact, exact < 1.5 ? 1 / 4 : exact < 4 ? 1 / 2 : 1);
}

function usSize(width: number, length?: number): string {
  if (!length) return `${formatFraction(inches(width))}-inch`;
  const area = nearest([...TIN_BY_AREA.keys()], (width * length) / CM_PER_INCH ** 2);
  return `${TIN_BY_AREA.get(area)}-inch`;
}

type Format = Record<Measures, (...values: [number, ...number[]]) => string>;

/** Figures that never scale but follow the system of measure: `{oven:190}`, `{size:20x30}`. */
export const DIMENSIONS: Record<string, Format> = {
  oven: {
    metric: (celsius) => `${celsius} °C (${celsius - (celsius < 140 ? 10 : 20)} °C fan)`,
    us: (celsius) => fahrenheit(celsius, 25),
  },
  temp: { metric: (celsius) => `${celsius} °C`, us: (celsius) => fahrenheit(celsius, 5) },
  pan: { metric: centimetres, us: (cm) => `${nearest(SKILLET_INCHES, cm / CM_PER_INCH)}-inch` },
  // A saucepan is a little under half as deep as it is wide.
  pot: { metric: centimetres, us: (cm) => quarts(Math.PI * (cm / 2) ** 2 * cm * 0.45) },
  size: { metric: centimetres, us: usSize },
  length: {
    metric: (cm) => (cm < 1 ? `${Math.round(cm * 10)} mm` : `${cm} cm`),
    us: (cm) => countOf(inches(cm), 'inch', 'inches'),
  },
  capacity: {
    metric: (millilitres) => formatMillilitres(millilitres).replace('litres', 'litre'),
    us: (millilitres) =>
      millilitres < ML_PER_QUART
        ? `${roundToStep(millilitres / ML_PER_FLUID_OUNCE, 2)}-ounce`
        : quarts(millilitres),
  },
};
