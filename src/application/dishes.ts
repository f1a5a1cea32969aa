import { findRecipeEntry } from '@/content/recipeIndex';
import { afterIdling, lapsesAt, type Dish } from '@/domain/dish';
import { MAX_SERVINGS, MIN_SERVINGS } from '@/domain/recipe';
import { isSameStop, type Stop } from '@/domain/route';
import { isoTime, type Context } from './context';
import { dishRoute } from './dishRoute';
import type { Change, SavedState } from './saved/state';

/** A timeout stands still while the device sleeps, so a long one would be late by as much. */
const LONGEST_WAIT_MS = 60 * 60 * 1000;

export const withoutDish = (state: SavedState, recipeId: string): SavedState => ({
  ...state,
  dishes: Object.fromEntries(Object.entries(state.dishes).filter(([id]) => id !== recipeId)),
});

/** Starts the dish if it is not under way. Any change shows that it is not idle. */
export const changeDish =
  (recipeId: string, now: number, change: (dish: Dish) => Partial<Dish>): Change =>
  (state) => {
    const servings = findRecipeEntry(recipeId)?.baseServings;
    if (!servings) return state;
    const touchedAt = isoTime(now);
    const dish = state.dishes[recipeId] ?? { servings, ticked: {}, place: null, touchedAt };
    const changed = { ...dish, ...change(dish), touchedAt };
    return { ...state, dishes: { ...state.dishes, [recipeId]: changed } };
  };

export const touchDish = (state: SavedState, recipeId: string | null, now: number) =>
  recipeId && state.dishes[recipeId] ? changeDish(recipeId, now, () => ({}))(state) : state;

export const moveTo =
  (recipeId: string, { step, round }: Stop, now: number): Change =>
  (state) =>
    isSameStop(dishRoute(state, recipeId).place, { step, round })
      ? touchDish(state, recipeId, now)
      : changeDish(recipeId, now, () => ({ place: { step, round, rang: false } }))(state);

/** A dish with an active timer is never idle, however long it marinates. */
const isTimed = ({ timers }: SavedState, id: string) =>
  timers.some(({ recipeId }) => recipeId === id);

export function createDishes({ services: { clock }, saved }: Context) {
  const change = (recipeId: string, changes: (dish: Dish) => Partial<Dish>) =>
    saved.update(changeDish(recipeId, clock.now(), changes));
  let cancelWake = () => {};

  function wakeAtNextLapse(state: SavedState) {
    const times = Object.entries(state.dishes).flatMap(([id, dish]) =>
      isTimed(state, id) ? [] : lapsesAt(dish),
    );
    cancelWake();
    if (times.length === 0) return;
    cancelWake = clock.after(
      Math.min(Math.min(...times) - clock.now(), LONGEST_WAIT_MS),
      forgetIdle,
    );
  }
  saved.store.subscribe(wakeAtNextLapse);

  function forgetIdle() {
    const now = clock.now();
    saved.update((state) => {
      const before = Object.entries(state.dishes);
      const after = before.flatMap(([id, dish]) => {
        const left = isTimed(state, id) ? dish : afterIdling(dish, now);
        return left ? [[id, left] as const] : [];
      });
      const isSame = before.every(([, dish], index) => dish === after[index]?.[1]);
      return isSame ? state : { ...state, dishes: Object.fromEntries(after) };
    });
    wakeAtNextLapse(saved.store.getState());
  }

  return {
    forgetIdle,

    revisit(recipeId: string) {
      forgetIdle();
      const now = clock.now();
      saved.update((state) => touchDish(state, recipeId, now));
    },

    setServings: (recipeId: string, servings: number) =>
      change(recipeId, () => ({
        servings: Math.min(MAX_SERVINGS, Math.max(MIN_SERVINGS, servings)),
      })),

    setTicked: (recipeId: string, key: string, isTicked: boolean) =>
      change(recipeId, ({ ticked: { [key]: _, ...others }, servings }) => ({
        ticked: isTicked ? { ...others, [key]: servings } : others,
      })),
  };
}
