// What particular dishes need in order to come out right.
import { MAX_SERVINGS, type Recipe } from '@/domain/recipe';
import { read, type Page } from './pages';

/** Dishes cooked in rounds, with the usual minutes for eight. A total may be a fifth under. */
const MINUTES_FOR_EIGHT: Record<string, number> = {
  cilbir: 40,
  crepes: 80,
  'egg-fried-rice': 45,
  'egg-in-a-hole': 25,
  'eggs-benedict': 60,
  'french-omelette': 30,
  'french-toast': 40,
  'fried-eggs': 15,
  'huevos-rancheros': 55,
  'over-easy-eggs': 20,
  pancakes: 40,
  'poached-eggs': 35,
  'scotch-eggs': 85,
  tamagoyaki: 70,
};

/** The least minutes for the step whose timer has this label, from a count upwards. */
const LEAST_MINUTES: [id: string, label: RegExp, fromServings: number, minutes: number][] = [
  ['spanish-tortilla', /first side/i, 2, 8],
  ['creme-caramel', /bake/i, 1, 55],
  ['quiche-lorraine', /bake the quiche/i, 3, 30],
  ['quiche-lorraine', /bake the quiche/i, 6, 35],
  ['poached-eggs', /poach/i, 1, 4],
];

const CUSTARDS = ['chawanmushi', 'chinese-steamed-egg', 'creme-caramel', 'quiche-lorraine'];
const RATIO_MATTERS = [
  ...CUSTARDS,
  'crepes',
  'dutch-baby',
  'french-toast',
  'lemon-curd',
  'meringues',
  'pancakes',
];
const WATER_FIRST = ['carbonara', 'cilbir', 'eggs-benedict'];
const TIME_FOLLOWS_COUNT = ['eggs-benedict', 'hollandaise', 'lemon-curd', 'quiche-lorraine'];
const SAYS_WHAT_IT_MAKES = ['hollandaise', 'lemon-curd', 'mayonnaise'];
const BOILS_IN_SHELL = [
  'deviled-eggs',
  'egg-curry',
  'egg-salad-sandwich',
  'scotch-eggs',
  'soy-marinated-eggs',
  'tea-eggs',
];

export function* dishFieldFaults({ id, ingredients, steps, rounds, makes }: Recipe) {
  if (RATIO_MATTERS.includes(id) && !ingredients.some(({ weighed }) => weighed)) {
    yield 'the ratio to the egg matters, but no egg is "weighed"';
  }
  if (id in MINUTES_FOR_EIGHT && !rounds) yield 'it is cooked in rounds, but has no "rounds"';
  if (SAYS_WHAT_IT_MAKES.includes(id) && !makes) yield 'it does not say what it "makes"';
  if (TIME_FOLLOWS_COUNT.includes(id) && !steps.some(({ timerByCount }) => timerByCount)) {
    yield 'the quantity changes a time, but no step has "timerByCount"';
  }
  if (BOILS_IN_SHELL.includes(id) && !steps.some(({ boilLevel }) => boilLevel)) {
    yield 'it boils eggs in the shell, but no step has "boilLevel"';
  }
}

export function* dishFaults({ id }: Recipe, { servings, stops, totalMinutes }: Page) {
  const texts = stops.map(({ detailed }) => read(detailed));
  const usual = MINUTES_FOR_EIGHT[id] ?? 0;
  if (servings === MAX_SERVINGS && totalMinutes < usual * 0.8) {
    yield `the total is ${totalMinutes} minutes, where about ${usual} are needed`;
  }
  for (const [dish, label, fromServings, minutes] of LEAST_MINUTES) {
    if (dish !== id || servings < fromServings) continue;
    if (
      !stops.some(({ timer }) => timer && label.test(timer.label) && timer.seconds >= minutes * 60)
    ) {
      yield `the timer labelled "${label.source}" needs at least ${minutes} minutes`;
    }
  }
  if (CUSTARDS.includes(id) && texts.some((text) => /\b7[0-6] °C/.test(text))) {
    yield 'a custard sets at about 80 °C';
  }
  if (WATER_FIRST.includes(id) && !/\bboil/.test(texts[0] ?? '')) {
    yield 'step 1 should put the water on to boil';
  }
}
