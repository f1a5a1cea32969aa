import { findRecipe } from '@/content/cookbook';
import { isAbandoned, type Dish } from '@/domain/dish';
import { MAX_SERVINGS, MIN_SERVINGS, type Recipe } from '@/domain/recipe';
import { t } from '@/i18n';
import { isoTime, type Context } from './context';
import type { SavedState } from './saved/state';

export const servingsOf = ({ dishes }: SavedState, { id, baseServings }: Recipe) =>
  dishes[id]?.servings ?? baseServings;

export const withoutDishes = (state: SavedState, recipeIds: string[]): SavedState => ({
  ...state,
  dishes: Object.fromEntries(
    Object.entries(state.dishes).filter(([id]) => !recipeIds.includes(id)),
  ),
});

/** Marks a dish that is under way as still being cooked. */
export function touchDish(state: SavedState, recipeId: string | null, now: number): SavedState {
  const dish = recipeId && state.dishes[recipeId];
  if (!dish) return state;
  return {
    ...state,
    dishes: { ...state.dishes, [recipeId]: { ...dish, touchedAt: isoTime(now) } },
  };
}

export function createDishes({ services: { clock }, saved, toasts }: Context) {
  function changeDish(recipeId: string, change: (dish: Dish) => Partial<Dish>) {
    const recipe = findRecipe(recipeId);
    if (!recipe) return;
    const touchedAt = isoTime(clock.now());
    saved.update((state) => {
      const dish = state.dishes[recipeId] ?? {
        servings: recipe.baseServings,
        ticked: [],
        touchedAt,
      };
      const changed = { ...dish, ...change(dish), touchedAt };
      return { ...state, dishes: { ...state.dishes, [recipeId]: changed } };
    });
  }

  /** A dish with an active timer is never idle, however long it marinates. */
  function forgetAbandoned() {
    const now = clock.now();
    saved.update((state) => {
      const abandoned = Object.entries(state.dishes)
        .filter(([id]) => !state.timers.some(({ recipeId }) => recipeId === id))
        .filter(([, dish]) => isAbandoned(dish, now))
        .map(([id]) => id);
      return abandoned.length ? withoutDishes(state, abandoned) : state;
    });
  }

  return {
    forgetAbandoned,

    revisit(recipeId: string) {
      forgetAbandoned();
      const now = clock.now();
      saved.update((state) => touchDish(state, recipeId, now));
    },

    /** Says so if this changes the amounts that the cook saw last. */
    returnTo(recipeId: string, servings: number) {
      const recipe = findRecipe(recipeId);
      if (!recipe || servingsOf(saved.store.getState(), recipe) === servings) return;
      changeDish(recipeId, () => ({ servings }));
      toasts.show(t('recipe.backAtServings', { count: servings }));
    },

    setServings: (recipeId: string, servings: number) =>
      changeDish(recipeId, () => ({
        servings: Math.min(MAX_SERVINGS, Math.max(MIN_SERVINGS, servings)),
      })),

    setTicked: (recipeId: string, key: string, isTicked: boolean) =>
      changeDish(recipeId, ({ ticked }) => ({
        ticked: [...ticked.filter((other) => other !== key), ...(isTicked ? [key] : [])],
      })),
  };
}
