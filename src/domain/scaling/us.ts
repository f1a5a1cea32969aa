import { countOf, formatFraction, isPlural } from './fractions';
import { atSteps, isWhole, nearest, roundest, roundToStep, TOLERANCE } from './quantity';
import { formatSpoons, TSP_PER_CUP, TSP_PER_TBSP } from './spoons';

export const GRAMS_PER_OUNCE = 28.35;
const OUNCES_PER_POUND = 16;
const OUNCES_PER_CAN = 14;
const TSP_PER_STICK = 24;
const QUARTER_CUP = TSP_PER_CUP / 4;
const HALF_CUP = TSP_PER_CUP / 2;
const TSP_PER_QUART = 4 * TSP_PER_CUP;
/** In teaspoons: a cup's marks at 0, ¼, ⅓, ½, ⅔, ¾ and 1. */
const CUP_MARKS = [0, 12, 16, 24, 32, 36, 48];

/** In teaspoons, from round to fussy. Half a tablespoon is a measure only beside a whole one. */
function spoonChoices(teaspoons: number): number[] {
  if (teaspoons < 1) return [nearest([1 / 8, 1 / 4, 1 / 3, 1 / 2, 2 / 3, 3 / 4, 1], teaspoons)];
  const tablespoons = atSteps(teaspoons, [TSP_PER_TBSP, TSP_PER_TBSP / 2]);
  const small = atSteps(teaspoons, teaspoons < 2 * TSP_PER_TBSP ? [1, 1 / 2, 1 / 4] : [1]);
  return [...tablespoons, ...small];
}

const cups = (teaspoons: number) => countOf(teaspoons / TSP_PER_CUP, 'cup', 'cups');

export function formatUsVolume(teaspoons: number, tolerance = TOLERANCE): string {
  // Half a cup is near enough from one quart on, and a whole cup from two.
  if (teaspoons >= TSP_PER_QUART) {
    return cups(roundToStep(teaspoons, teaspoons < 2 * TSP_PER_QUART ? HALF_CUP : TSP_PER_CUP));
  }
  const marks = CUP_MARKS.map((mark) => mark + TSP_PER_CUP * Math.floor(teaspoons / TSP_PER_CUP));
  const mark = nearest(marks.filter(Boolean), teaspoons);
  const quarter = QUARTER_CUP * Math.floor(teaspoons / QUARTER_CUP);
  const others =
    teaspoons < HALF_CUP
      ? spoonChoices(teaspoons)
      : [nearest([quarter + TSP_PER_TBSP, quarter + 2 * TSP_PER_TBSP], teaspoons)];
  const chosen = roundest([mark, ...others], teaspoons, tolerance);
  if (chosen === mark) return cups(mark);
  if (teaspoons < HALF_CUP) return formatSpoons(chosen);
  return `${cups(quarter)} + ${formatSpoons(chosen - quarter)}`;
}

export function formatButter(teaspoons: number): string {
  const sticks = atSteps(teaspoons, [TSP_PER_STICK / 2, TSP_PER_STICK / 4]).filter(
    (choice) => choice >= TSP_PER_STICK,
  );
  const chosen = roundest([...sticks, ...spoonChoices(teaspoons)], teaspoons);
  if (!sticks.includes(chosen)) return formatSpoons(chosen);
  return `${countOf(chosen / TSP_PER_STICK, 'stick', 'sticks')} (${formatSpoons(chosen)})`;
}

export function formatOunces(ounces: number): string {
  const pounds = atSteps(ounces, [OUNCES_PER_POUND / 4]).filter((near) => near >= OUNCES_PER_POUND);
  const steps = ounces < 1.75 ? [1, 1 / 2, 1 / 4, 1 / 3, 1 / 8] : [1, 1 / 2, 1 / 4];
  const chosen = roundest([...pounds, ...atSteps(ounces, steps)], ounces);
  if (chosen < OUNCES_PER_POUND) return `${formatFraction(chosen)} oz`;
  return isWhole(chosen / 4)
    ? `${formatFraction(chosen / OUNCES_PER_POUND)} lb`
    : `${Math.floor(chosen / OUNCES_PER_POUND)} lb ${chosen % OUNCES_PER_POUND} oz`;
}

export function formatCans(ounces: number): string {
  const exact = ounces / OUNCES_PER_CAN;
  const cans = roundest([...atSteps(exact, [1, 1 / 2, 1 / 4]), exact], exact);
  const size = `${OUNCES_PER_CAN} oz`;
  if (!isWhole(cans * 4)) {
    return `${formatOunces(ounces)} (from ${isPlural(cans) ? `${size} cans` : `a ${size} can`}) of`;
  }
  // "½ can (14 oz)" could be read as 14 oz.
  if (cans < 1) {
    return `${formatFraction(cans * OUNCES_PER_CAN)} oz (${formatFraction(cans)} of a ${size} can) of`;
  }
  return `${countOf(cans, `can (${size})`, `cans (${size} each)`)} of`;
}
