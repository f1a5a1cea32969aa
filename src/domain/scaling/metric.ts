import type { Food } from '../food';
import { atSteps, isWhole, roundest, roundToStep } from './quantity';
import {
  formatSpoons,
  formatTrace,
  isOneMeasure,
  measurable,
  ML_PER_TSP,
  TSP_PER_CUP,
  TSP_PER_TBSP,
} from './spoons';
import type { Measure } from './us';

/** Up to here a spoon is quicker than a jug. */
const FEW_TEASPOONS = 3 * TSP_PER_TBSP;
/** From here on a jug or the scales are quicker than a spoon. */
const MANY_TEASPOONS = 6 * TSP_PER_TBSP;

const decimal = (value: number) => String(Number(value.toFixed(2)));

const fitsLargerUnit = (value: number) => value >= 1000 && isWhole(value / 50);

/** For grams and millilitres that have no `roundTo` of their own. No jug has a mark at 105. */
export function roundFigure(exact: number, tolerance?: number): number {
  if (!isWhole(exact / 5)) return roundest(atSteps(exact, [10, 5, 1, 0.5]), exact, tolerance);
  const figure = roundToStep(exact, 5);
  return figure > 100 && figure % 25 > 0 ? figure - (figure % 10) : figure;
}

/** For a figure that follows "about". */
export const roughFigure = (exact: number) => roundest(atSteps(exact, [50, 25, 10, 5]), exact);

export const formatGrams = (grams: number) =>
  fitsLargerUnit(grams) ? `${decimal(grams / 1000)} kg` : `${decimal(grams)} g`;

export function formatMillilitres(millilitres: number): string {
  if (!fitsLargerUnit(millilitres)) return `${decimal(millilitres)} ml`;
  return millilitres === 1000 ? '1 litre' : `${decimal(millilitres / 1000)} litres`;
}

export function formatMetricVolume(millilitres: number): string {
  const teaspoons = millilitres / ML_PER_TSP;
  if (teaspoons > FEW_TEASPOONS || !isOneMeasure(teaspoons)) return formatMillilitres(millilitres);
  return formatTrace(teaspoons, true) ?? formatSpoons(teaspoons);
}

export function inMetricSpoons(
  teaspoons: number,
  { liquid, gramsPerCup }: Food,
  keepsSpoons = false,
): Measure {
  const isMuch =
    !keepsSpoons &&
    (teaspoons >= MANY_TEASPOONS || (teaspoons > FEW_TEASPOONS && !isOneMeasure(teaspoons)));
  if (isMuch && liquid) {
    const millilitres = roundFigure(roundToStep(teaspoons * ML_PER_TSP, 5));
    return { text: formatMillilitres(millilitres), value: millilitres / ML_PER_TSP };
  }
  if (isMuch && gramsPerCup) {
    const grams = roundFigure((teaspoons / TSP_PER_CUP) * gramsPerCup);
    return { text: formatGrams(grams), value: (grams / gramsPerCup) * TSP_PER_CUP };
  }
  const trace = formatTrace(teaspoons, liquid);
  if (trace) return { text: trace, value: teaspoons };
  return { text: formatSpoons(teaspoons), value: measurable(teaspoons) };
}
