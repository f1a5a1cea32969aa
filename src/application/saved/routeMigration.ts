// Format 2 counted a dish's round from its timers. Format 3 keeps one stop for the cook and for each timer.
import { findRecipeEntry } from '@/content/recipeIndex';
import { isoTime } from '@/domain/isoTime';
import { isFields, type Fields } from './json';
import { add, drop, edit, fieldsIn, type Migration } from './migrate';

const fieldsOf = (value: unknown) => (isFields(value) ? value : {});
const roundOf = (link: unknown) => Number(fieldsOf(link).round) || 0;
const orderOf = ({ step }: Fields) => fieldsOf(step).order;
const timedOf = ({ timed }: Fields): unknown[] => (Array.isArray(timed) ? timed : []);
const countOf = (orders: unknown[], order: unknown) =>
  orders.filter((each) => each === order).length;

const stepTimersOf = ({ timers }: Fields, id: unknown) =>
  fieldsIn(timers).filter((timer) => timer.recipeId === id && isFields(timer.step));

function timerStop(timer: Fields, kitchen: Fields) {
  const step = orderOf(timer);
  if (step === undefined) return null;
  const dish = fieldsOf(fieldsOf(kitchen.dishes)[String(timer.recipeId)]);
  const batches = stepTimersOf(kitchen, timer.recipeId).filter((each) => orderOf(each) === step);
  const index = batches.indexOf(timer);
  // The alarms of all batches announced the round after the last one's.
  const announced = roundOf(fieldsOf(timer.step).next);
  const round = announced
    ? announced - (batches.length - index)
    : Math.max(roundOf(dish), countOf(timedOf(dish), step) + index + 1);
  return { step, round: Math.max(1, round) };
}

function placeOf(id: string, dish: Fields, kitchen: Fields) {
  const timing = stepTimersOf(kitchen, id).map(orderOf);
  // 1.0.0 kept no step, so there the earliest that is being timed stands for it.
  const step = dish.step ?? timing.map(Number).sort((a, b) => a - b)[0];
  if (step === undefined) return null;
  const { firstStep = Infinity, lastStep = 0 } = findRecipeEntry(id)?.rounds ?? {};
  const isRepeated = Number(step) >= firstStep && Number(step) <= lastStep;
  const begun = [...timedOf(dish), ...timing].filter(
    (each) => Number(each) >= firstStep && Number(each) <= Number(step),
  );
  const counted = Math.max(1, roundOf(dish), ...begun.map((each) => countOf(begun, each)));
  const announced = step === lastStep ? roundOf(dish.upNext) - 1 : 0;
  return {
    step,
    round: !isRepeated ? 1 : announced > 0 ? announced : counted,
    rang: isFields(dish.upNext),
  };
}

/** 1.0.0 stored no dish for a recipe that was cooked at its own servings. */
const withTimedDishes = (dishes: unknown, { timers }: Fields) => {
  const timed = fieldsIn(timers).flatMap(({ recipeId, step, endsAt }) => {
    const dish = {
      servings: fieldsOf(step).servings,
      ticked: {},
      touchedAt: endsAt ?? isoTime(0),
    };
    return isFields(step) && findRecipeEntry(String(recipeId)) ? [[recipeId, dish] as const] : [];
  });
  return isFields(dishes) ? { ...Object.fromEntries(timed), ...dishes } : dishes;
};

export const toRoutes: Migration = [
  edit('dishes', withTimedDishes),
  (kitchen) => add('timers.*.stop', (timer) => timerStop(timer, kitchen))(kitchen),
  (kitchen) =>
    Object.keys(fieldsOf(kitchen.dishes)).reduce(
      (stored, id) => add(`dishes.${id}.place`, (dish) => placeOf(id, dish, kitchen))(stored),
      kitchen,
    ),
  ...['step', 'round', 'timed', 'upNext'].map((name) => drop(`dishes.*.${name}`)),
  drop('timers.*.step'),
];
