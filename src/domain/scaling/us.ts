import { countOf, formatFraction, isPlural } from './fractions';
import { atSteps, isWhole, nearest, roundest } from './quantity';
import { formatSpoons, TSP_PER_CUP, TSP_PER_TBSP } from './spoons';

export const GRAMS_PER_OUNCE = 28.35;
const OUNCES_PER_POUND = 16;
export const OUNCES_PER_CAN = 14;
const TSP_PER_STICK = 24;
const QUARTER_CUP = TSP_PER_CUP / 4;
const HALF_CUP = TSP_PER_CUP / 2;
const TSP_PER_QUART = 4 * TSP_PER_CUP;
/** In teaspoons: a cup's marks at 0, ¼, ⅓, ½, ⅔, ¾ and 1. */
const CUP_MARKS = [0, 12, 16, 24, 32, 36, 48];

/** In teaspoons, from coarse to fine. Half a tablespoon is a measure only beside a whole one. */
function spoonChoices(teaspoons: number): number[] {
  if (teaspoons < 1) return [nearest([1 / 8, 1 / 4, 1 / 3, 1 / 2, 2 / 3, 3 / 4, 1], teaspoons)];
  const tablespoons = atSteps(teaspoons, [TSP_PER_TBSP, TSP_PER_TBSP / 2]);
  const small = atSteps(teaspoons, teaspoons < 2 * TSP_PER_TBSP ? [1, 1 / 2, 1 / 4] : [1]);
  return [...tablespoons, ...small];
}

const cups = (teaspoons: number) => countOf(teaspoons / TSP_PER_CUP, 'cup', 'cups');

/** An amount as it is written, and how much that is in the unit that it was given in. */
export interface Measure {
  text: string;
  value: number;
}

export function inCups(teaspoons: number, tolerance: number): Measure {
  // Half a cup is near enough from one quart on, and a whole cup from two.
  if (teaspoons >= TSP_PER_QUART) {
    const step = teaspoons < 2 * TSP_PER_QUART ? HALF_CUP : TSP_PER_CUP;
    const value = roundest(atSteps(teaspoons, [step, QUARTER_CUP]), teaspoons, tolerance);
    return { value, text: cups(value) };
  }
  const marks = CUP_MARKS.map((mark) => mark + TSP_PER_CUP * Math.floor(teaspoons / TSP_PER_CUP));
  const mark = nearest(marks.filter(Boolean), teaspoons);
  const quarter = QUARTER_CUP * Math.floor(teaspoons / QUARTER_CUP);
  // A tablespoon short of the next quarter cup. Only a tight tolerance, as for portions, picks it.
  const scant = quarter + 3 * TSP_PER_TBSP;
  const others =
    teaspoons < HALF_CUP
      ? spoonChoices(teaspoons)
      : [nearest([quarter + TSP_PER_TBSP, quarter + 2 * TSP_PER_TBSP], teaspoons), scant];
  const value = roundest([mark, ...others], teaspoons, tolerance);
  if (value === mark) return { value, text: cups(mark) };
  if (teaspoons < HALF_CUP) return { value, text: formatSpoons(value) };
  if (value === scant) return { value, text: `a scant ${cups(quarter + QUARTER_CUP)}` };
  return { value, text: `${cups(quarter)} + ${formatSpoons(value - quarter)}` };
}

export function inSticks(teaspoons: number, tolerance: number): Measure {
  const sticks = atSteps(teaspoons, [TSP_PER_STICK / 2, TSP_PER_STICK / 4]).filter(
    (choice) => choice >= TSP_PER_STICK,
  );
  const value = roundest([...sticks, ...spoonChoices(teaspoons)], teaspoons, tolerance);
  const spoons = formatSpoons(value);
  if (!sticks.includes(value)) return { value, text: spoons };
  return { value, text: `${countOf(value / TSP_PER_STICK, 'stick', 'sticks')} (${spoons})` };
}

function formatOunces(ounces: number): string {
  if (ounces < OUNCES_PER_POUND) return `${formatFraction(ounces)} oz`;
  return isWhole(ounces / 4)
    ? `${formatFraction(ounces / OUNCES_PER_POUND)} lb`
    : `${Math.floor(ounces / OUNCES_PER_POUND)} lb ${formatOunces(ounces % OUNCES_PER_POUND)}`;
}

export function inOunces(ounces: number, tolerance: number): Measure {
  const pounds = atSteps(ounces, [OUNCES_PER_POUND / 4]).filter((near) => near >= OUNCES_PER_POUND);
  const steps = ounces < 1.75 ? [1, 1 / 2, 1 / 4, 1 / 3, 1 / 8] : [1, 1 / 2, 1 / 4];
  const value = roundest([...pounds, ...atSteps(ounces, steps)], ounces, tolerance);
  return { value, text: formatOunces(value) };
}

export function inCans(ounces: number, tolerance: number): Measure {
  const exact = ounces / OUNCES_PER_CAN;
  const cans = roundest([...atSteps(exact, [1, 1 / 2, 1 / 4]), exact], exact, tolerance);
  const size = `${OUNCES_PER_CAN} oz`;
  if (!isWhole(cans * 4)) {
    const { value, text } = inOunces(ounces, tolerance);
    return {
      value,
      text: `${text} (from ${isPlural(cans) ? `${size} cans` : `a ${size} can`}) of`,
    };
  }
  const value = cans * OUNCES_PER_CAN;
  // "½ can (14 oz)" could be read as 14 oz.
  return cans < 1
    ? { value, text: `${formatOunces(value)} (${formatFraction(cans)} of a ${size} can) of` }
    : { value, text: `${countOf(cans, `can (${size})`, `cans (${size} each)`)} of` };
}
