import { recipeTitle } from '@/content/recipeIndex';
import { BOILED_EGGS_ID } from '@/domain/boil/boilTime';
import {
  isSameStop,
  nearestStop,
  onRoute,
  stopsBetween,
  type RouteStop,
  type Stop,
} from '@/domain/route';
import type { StepTimer } from '@/domain/scaling/scaleRecipe';
import { isRinging } from '@/domain/timers/timer';
import { t } from '@/i18n';
import type { Context } from './context';
import { changeDish, dishRoute, moveTo } from './dishes';
import type { SavedState } from './saved/state';
import { finishDish, withoutIceBath } from './timers/changes';
import type { NextStep } from './timers/followUp';
import { ICE_BATH_STOP, stepPlan } from './timers/plans';
import type { TimerActions } from './timers/timerActions';
import { stopText } from './timers/wording';

const watchDish =
  (recipeId: string) =>
  ({ dishes }: SavedState) => ({ ...dishes[recipeId], touchedAt: null });

/** What moves a cook along a dish's route. */
export function createCooking(
  { services: { clock }, saved }: Context,
  { current, start, perform, moveAll, undo }: TimerActions,
) {
  const goTo = (recipeId: string, stop: Stop) => saved.update(moveTo(recipeId, stop, clock.now()));

  /** Goes to `stop`. If a stop is `skipped` on the way, a toast names it and offers Undo. */
  function jumpTo(recipeId: string, stop: Stop, skipped?: RouteStop) {
    const dish = current().dishes[recipeId];
    if (!dish || !skipped) return goTo(recipeId, stop);
    undo.offer(() => goTo(recipeId, stop), {
      action: 'jump',
      timers: [],
      dishes: { [recipeId]: dish },
      watches: watchDish(recipeId),
      message: () => t('recipe.skipped', { stop: stopText(skipped), action: skipped.action }),
    });
  }

  return {
    goTo,

    /** Sets the servings to use up another dish's spare whites or yolks, unless cooking has begun. */
    scaleToSpare(recipeId: string, servings: number) {
      const dish = current().dishes[recipeId];
      if (dish?.place || dish?.servings === servings) return;
      const scale = () => saved.update(changeDish(recipeId, clock.now(), () => ({ servings })));
      if (!dish?.onShoppingList) return scale();
      undo.offer(scale, {
        action: 'scale',
        timers: [],
        dishes: { [recipeId]: dish },
        watches: watchDish(recipeId),
        message: () =>
          t('shopping.recounted', {
            title: recipeTitle(recipeId),
            now: servings,
            was: dish.servings,
          }),
      });
    },

    /** Goes to the following stop, and stops the alarm of the one that is left. */
    nextStep(recipeId: string) {
      const { route, place, isAt } = dishRoute(current(), recipeId);
      const next = onRoute(route, place, 1);
      if (!next) return;
      moveAll(isAt(place), 'stop');
      goTo(recipeId, next);
    },

    /** Offers Undo only if the tap skips later rounds. Otherwise the Previous step button is enough. */
    followHeading(recipeId: string, step: number) {
      const { route, place } = dishRoute(current(), recipeId);
      const stop = nearestStop(route, place, step);
      const isLaterRound = ({ round }: Stop) => round > (place?.round ?? 1);
      if (stop) jumpTo(recipeId, stop, stopsBetween(route, place, stop).find(isLaterRound));
    },

    followAlarm({ recipeId, alarmId, ...next }: NextStep) {
      moveAll(({ id, egg }) => alarmId === (egg?.potId ?? id), 'stop');
      const { route, place } = dishRoute(current(), recipeId);
      // The last stop in between is the alarm's own, so it does not count as skipped.
      jumpTo(recipeId, next, stopsBetween(route, place, next).slice(0, -1)[0]);
    },

    /** A stop has one timer at a time. */
    startStep(recipeId: string, stop: Stop, timer: StepTimer) {
      const state = current();
      if (state.timers.some(dishRoute(state, recipeId).isAt(stop))) return undefined;
      const isIceBath = recipeId === BOILED_EGGS_ID && isSameStop(stop, ICE_BATH_STOP);
      return start(
        [stepPlan(state.timers, recipeId, stop, timer)],
        isIceBath ? withoutIceBath() : undefined,
      );
    },

    stopCooking(recipeId: string) {
      const timersOf = ({ timers }: SavedState) =>
        timers.filter((timer) => timer.recipeId === recipeId);
      const before = current();
      const dish = before.dishes[recipeId];
      undo.offer(() => perform((state, now) => finishDish(state, recipeId, now)), {
        action: 'stopCooking',
        timers: timersOf(before).filter((timer) => !isRinging(timer)),
        dishes: dish && { [recipeId]: dish },
        watches: (state) => [
          timersOf(state).length,
          state.dishes[recipeId],
          state.progress.cookCount,
        ],
        message: () => t('recipe.stopped', { title: recipeTitle(recipeId) }),
      });
    },
  };
}
