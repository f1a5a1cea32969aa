import { findRecipeEntry } from '@/content/recipeIndex';
import { afterIdling, NOT_COOKING, type Dish, type StepLink } from '@/domain/dish';
import { MAX_SERVINGS, MIN_SERVINGS, type RecipeEntry } from '@/domain/recipe';
import type { Timer } from '@/domain/timers/timer';
import { t } from '@/i18n';
import { isoTime, type Context } from './context';
import type { Change, SavedState } from './saved/state';

export const servingsOf = (
  { dishes }: SavedState,
  { id, baseServings }: Pick<RecipeEntry, 'id' | 'baseServings'>,
) => dishes[id]?.servings ?? baseServings;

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
    const dish = state.dishes[recipeId] ?? { ...NOT_COOKING, servings, ticked: {}, touchedAt };
    const changed = { ...dish, ...change(dish), touchedAt };
    return { ...state, dishes: { ...state.dishes, [recipeId]: changed } };
  };

export const touchDish = (state: SavedState, recipeId: string | null, now: number) =>
  recipeId && state.dishes[recipeId] ? changeDish(recipeId, now, () => ({}))(state) : state;

/** An alarm must not send the cook back to a step that is already behind. */
function noteCookAt(timer: Timer, link: StepLink, round: number): Timer {
  const { step } = timer;
  if (!step?.next) return timer;
  const isBeyond = step.next.round ? round >= step.next.round : link.order > step.next.order;
  const cookAt = isBeyond ? { ...link, round: null } : null;
  return cookAt?.order === step.cookAt?.order ? timer : { ...timer, step: { ...step, cookAt } };
}

export const moveToStep =
  (recipeId: string, link: StepLink, now: number): Change =>
  (state) => {
    const round = Math.max(state.dishes[recipeId]?.round ?? 1, link.round ?? 1);
    const timers = state.timers.map((timer) =>
      timer.recipeId === recipeId ? noteCookAt(timer, link, round) : timer,
    );
    const moved = changeDish(recipeId, now, () => ({ step: link.order, round, upNext: null }))(
      state,
    );
    return timers.every((timer) => state.timers.includes(timer)) ? moved : { ...moved, timers };
  };

export function createDishes({ services: { clock }, saved, toasts }: Context) {
  const change = (recipeId: string, changes: (dish: Dish) => Partial<Dish>) =>
    saved.update(changeDish(recipeId, clock.now(), changes));

  /** A dish with an active timer is never idle, however long it marinates. */
  function forgetIdle() {
    const now = clock.now();
    saved.update((state) => {
      const before = Object.entries(state.dishes);
      const after = before.flatMap(([id, dish]) => {
        const isTimed = state.timers.some(({ recipeId }) => recipeId === id);
        const left = isTimed ? dish : afterIdling(dish, now);
        return left ? [[id, left] as const] : [];
      });
      const isSame = before.every(([, dish], index) => dish === after[index]?.[1]);
      return isSame ? state : { ...state, dishes: Object.fromEntries(after) };
    });
  }

  return {
    forgetIdle,

    revisit(recipeId: string) {
      forgetIdle();
      const now = clock.now();
      saved.update((state) => touchDish(state, recipeId, now));
    },

    /** Says so if this changes the amounts that the cook saw last. */
    returnTo(recipeId: string, servings: number) {
      const recipe = findRecipeEntry(recipeId);
      if (!recipe || servingsOf(saved.store.getState(), recipe) === servings) return;
      change(recipeId, () => ({ servings }));
      toasts.show(t('recipe.backAtServings', { title: recipe.title, count: servings }));
    },

    setServings: (recipeId: string, servings: number) =>
      change(recipeId, () => ({
        servings: Math.min(MAX_SERVINGS, Math.max(MIN_SERVINGS, servings)),
      })),

    setTicked: (recipeId: string, key: string, isTicked: boolean) =>
      change(recipeId, ({ ticked: { [key]: _, ...others }, servings }) => ({
        ticked: isTicked ? { ...others, [key]: servings } : others,
      })),

    goToStep: (recipeId: string, link: StepLink) =>
      saved.update(moveToStep(recipeId, link, clock.now())),

    dismissUpNext: (recipeId: string) => change(recipeId, () => ({ upNext: null })),
  };
}
