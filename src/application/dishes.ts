import { findRecipeEntry } from '@/content/recipeIndex';
import { afterIdling, type Dish } from '@/domain/dish';
import { isoTime } from '@/domain/isoTime';
import { MAX_SERVINGS, MIN_SERVINGS, type RecipeEntry } from '@/domain/recipe';
import { isSameStop, onRoute, routeOf, type Stop } from '@/domain/route';
import type { Timer } from '@/domain/timers/timer';
import type { Context } from './context';
import type { Change, SavedState } from './saved/state';

type DishState = Pick<SavedState, 'dishes' | 'settings'>;

export const servingsOf = (
  { dishes }: DishState,
  { id, baseServings }: Pick<RecipeEntry, 'id' | 'baseServings'>,
) => dishes[id]?.servings ?? baseServings;

/** A dish's route at its servings, and the cook's place on it. */
export function dishRoute(state: DishState, recipeId: string | null) {
  const recipe = findRecipeEntry(recipeId);
  const route = recipe ? routeOf(recipe, servingsOf(state, recipe), state.settings.measures) : [];
  const place = onRoute(route, recipe && state.dishes[recipe.id]?.place);
  const isAt = (stop?: Stop) => (timer: Timer) =>
    timer.recipeId === recipeId && isSameStop(onRoute(route, timer.stop), stop);
  return { route, place, isAt };
}

export const withoutDish = (state: SavedState, recipeId: string): SavedState => ({
  ...state,
  dishes: Object.fromEntries(Object.entries(state.dishes).filter(([id]) => id !== recipeId)),
});

const UNTOUCHED = { ticked: {}, bought: {}, onShoppingList: false, place: null };

/** Creates the dish if there is none. Every change renews `touchedAt`. */
export const changeDish =
  (recipeId: string, now: number, change: (dish: Dish) => Partial<Dish>): Change =>
  (state) => {
    const servings = findRecipeEntry(recipeId)?.baseServings;
    if (!servings) return state;
    const touchedAt = isoTime(now);
    const dish = state.dishes[recipeId] ?? { ...UNTOUCHED, servings, touchedAt };
    const changed = { ...dish, ...change(dish), touchedAt };
    return { ...state, dishes: { ...state.dishes, [recipeId]: changed } };
  };

export const touchDish = (state: SavedState, recipeId: string | null, now: number) =>
  recipeId && state.dishes[recipeId] ? changeDish(recipeId, now, () => ({}))(state) : state;

export const moveTo = (recipeId: string, { step, round }: Stop, now: number) =>
  changeDish(recipeId, now, () => ({ place: { step, round, rang: false } }));

/** A dish with an active timer is never idle, however long it marinates. */
export const idleDishes = ({ dishes, timers }: SavedState) =>
  Object.entries(dishes).filter(([id]) => !timers.some(({ recipeId }) => recipeId === id));

/** A dish whose recipe has left the book lapses at once. */
export function withoutLapsed(state: SavedState, now: number) {
  const gone = Object.keys(state.dishes).filter((id) => !findRecipeEntry(id));
  const inBook = gone.reduce(withoutDish, state);
  return idleDishes(inBook).reduce((rest, [id, dish]) => {
    const left = afterIdling(dish, now);
    if (!left) return withoutDish(rest, id);
    return left === dish ? rest : { ...rest, dishes: { ...rest.dishes, [id]: left } };
  }, inBook);
}

export const shoppingDishIds = ({ dishes }: Pick<SavedState, 'dishes'>) =>
  Object.keys(dishes).filter((id) => dishes[id]?.onShoppingList);

const withTicks = (ticks: Dish['ticked'], keys: string[], tickedFor: number | null) =>
  Object.fromEntries([
    ...Object.entries(ticks).filter(([key]) => !keys.includes(key)),
    ...(tickedFor ? keys.map((key) => [key, tickedFor] as const) : []),
  ]);

export function createDishes({ services: { clock }, saved }: Context) {
  const change = (recipeId: string, changes: (dish: Dish) => Partial<Dish>) =>
    saved.update(changeDish(recipeId, clock.now(), changes));

  return {
    revisit(recipeId: string) {
      const now = clock.now();
      saved.update((state) => touchDish(state, recipeId, now));
    },

    setServings: (recipeId: string, servings: number) =>
      change(recipeId, () => ({
        servings: Math.min(MAX_SERVINGS, Math.max(MIN_SERVINGS, servings)),
      })),

    setTicked: (recipeId: string, key: string, isTicked: boolean) =>
      change(recipeId, ({ ticked, servings }) => ({
        ticked: withTicks(ticked, [key], isTicked ? servings : null),
      })),

    setOnShoppingList: (recipeId: string, onShoppingList: boolean) =>
      change(recipeId, () => ({ onShoppingList })),

    /** Adds the dish to the list without its old ticks, as that food may have been eaten since. */
    shopAnew: (recipeId: string) => change(recipeId, () => ({ onShoppingList: true, bought: {} })),

    /**
     * Stores the tick on every listed dish, so that removing a dish removes its share of what was
     * bought. Dishes off the list lose their older tick, or Undo would bring it back.
     */
    setBought(foodIds: string[], isBought: boolean) {
      const touchedAt = isoTime(clock.now());
      const tick = (dish: Dish): Dish => {
        if (!dish.onShoppingList) return { ...dish, bought: withTicks(dish.bought, foodIds, null) };
        const bought = withTicks(dish.bought, foodIds, isBought ? dish.servings : null);
        return { ...dish, bought, touchedAt };
      };
      saved.update((state) => ({
        ...state,
        dishes: Object.fromEntries(
          Object.entries(state.dishes).map(([id, dish]) => [id, tick(dish)]),
        ),
      }));
    },
  };
}
