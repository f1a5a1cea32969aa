import { findRecipeEntry } from '@/content/recipeIndex';
import { isFields, type Fields } from './json';
import { add, drop, edit, fieldsIn, type Migration } from './migrate';
import { toRoutes } from './routeMigration';

const toFormat2: Migration = [
  add('trash', () => []),
  add('resetTo', () => null),
  add('losses', () => []),
  add('recovered', () => []),
  add('drafts', () => ({})),
  add('boil.tasteSec', () => 0),
  add('timers.*.earlierSec', () => 0),
  add('timers.*.egg.tasteSec', () => 0),
  add('timers.*.egg.pot', () => 1),
  add('timers.*.egg.boiledAt', () => []),
  drop('lastBoil.altitudeMetres'),
  add('recentPots', ({ lastBoil }) => (lastBoil ? [lastBoil] : [])),
  drop('lastBoil'),
  add('recentTimers', () => []),
  add('eggToRate', () => null),
  add('timers.*.step.next', () => null),
  add('timers.*.step.cookAt', () => null),
  edit('dishes.*.ticked', (keys, { servings }) =>
    Array.isArray(keys) ? Object.fromEntries(keys.map((key) => [key, servings])) : keys,
  ),
  add('dishes.*.step', () => null),
  add('dishes.*.round', () => 1),
  add('dishes.*.timed', () => []),
  add('dishes.*.upNext', () => null),
];

/** Format 2 noted a pot's finished eggs on its other timers, and the egg to rate apart from them. */
function boiledPots({ timers, eggToRate: toRate }: Fields) {
  const counts = fieldsIn(fieldsIn(timers).map(({ egg }) => egg)).flatMap(({ potId, boiledAt }) =>
    Array.isArray(boiledAt) && boiledAt.length > 0 ? [[potId, boiledAt.length] as const] : [],
  );
  const pots = counts.length === 0 && toRate ? [['earlier', 1]] : [...new Map(counts)];
  return pots.map(([id, eggCount]) => ({ id, eggCount, toRate, iceBathUntil: null }));
}

/** Format 2 kept no servings with a draft, and showed those of its dish. */
function draftsWithServings(drafts: unknown, { dishes }: Fields) {
  if (!isFields(drafts)) return drafts;
  const completed = Object.entries(drafts).map(([id, draft]) => {
    const dish = isFields(dishes) && dishes[id];
    const servings = isFields(dish) ? dish.servings : findRecipeEntry(id)?.baseServings;
    return [id, isFields(draft) ? { servings, ...draft } : draft];
  });
  return Object.fromEntries(completed);
}

const toFormat3: Migration = [
  add('timers.*.egg.potId', ({ pot }) => `pot-${pot}`),
  // Whether it was paused or restarted is not known.
  add('timers.*.egg.onSchedule', () => false),
  add('timers.*.egg.isRewarded', () => false),
  edit('timers', (timers) =>
    Array.isArray(timers)
      ? timers.map((timer, listOrder) => (isFields(timer) ? { listOrder, ...timer } : timer))
      : timers,
  ),
  add('boiledPots', boiledPots),
  ...toRoutes,
  add('dishes.*.bought', () => ({})),
  add('dishes.*.onShoppingList', () => false),
  edit('drafts', draftsWithServings),
  edit('trash', (trash) =>
    fieldsIn(trash).flatMap(({ id, photoPath }) => (photoPath ? [id, photoPath] : [id])),
  ),
  ...['logLength', 'eggToRate', 'timers.*.egg.boiledAt', 'boil.size', 'boil.start'].map(drop),
];

export const KITCHEN_MIGRATIONS: Migration[] = [toFormat2, toFormat3];
