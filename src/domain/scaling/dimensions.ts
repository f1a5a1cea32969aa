import { countOf, formatFraction } from './fractions';
import { formatMillilitres } from './metric';
import { roundToStep, type Measures } from './quantity';

const CM_PER_INCH = 2.54;
const ML_PER_FLUID_OUNCE = 29.57;
const FLUID_OUNCES_PER_QUART = 32;

const fahrenheit = (celsius: number) => celsius * 1.8 + 32;

function inches(cm: number): number {
  const exact = cm / CM_PER_INCH;
  if (exact < 3 / 16) return 1 / 8;
  return roundToStep(exact, exact < 1.5 ? 1 / 4 : 1);
}

function usCapacity(millilitres: number): string {
  const ounces = millilitres / ML_PER_FLUID_OUNCE;
  return ounces < FLUID_OUNCES_PER_QUART
    ? `${Math.round(ounces)}-ounce`
    : `${formatFraction(roundToStep(ounces / FLUID_OUNCES_PER_QUART, 1 / 2))}-quart`;
}

type Format = Record<Measures, (...values: [number, ...number[]]) => string>;

/** Figures that never scale but follow the system of measure: `{oven:190}`, `{size:20x30}`. */
export const DIMENSIONS: Record<string, Format> = {
  oven: {
    metric: (celsius) => `${celsius} °C`,
    us: (celsius) => `${roundToStep(fahrenheit(celsius), 25)} °F`,
  },
  temp: {
    metric: (celsius) => `${celsius} °C`,
    us: (celsius) => `${Math.round(fahrenheit(celsius))} °F`,
  },
  size: {
    metric: (...sides) => `${sides.join(' × ')} cm`,
    us: (...sides) => `${sides.map((side) => formatFraction(inches(side))).join(' × ')}-inch`,
  },
  length: {
    metric: (cm) => (cm < 1 ? `${Math.round(cm * 10)} mm` : `${cm} cm`),
    us: (cm) => countOf(inches(cm), 'inch', 'inches'),
  },
  capacity: {
    metric: (millilitres) => formatMillilitres(millilitres).replace('litres', 'litre'),
    us: usCapacity,
  },
};
