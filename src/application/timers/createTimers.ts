import { scaleRecipe } from '@/content/scaleRecipe';
import type { Recipe, Step } from '@/domain/recipe';
import { advanceTimer, type Move } from '@/domain/timers/moves';
import {
  isForStep,
  MAX_ACTIVE_TIMERS,
  startTimer,
  type Timer,
  type TimerPlan,
} from '@/domain/timers/timer';
import { t } from '@/i18n';
import type { Context } from '../context';
import { servingsOf } from '../dishes';
import type { Rewards } from '../rewards';
import type { Pot, SavedState } from '../saved/state';
import { applyMove, finishDish, type Outcome } from './changes';
import { customPlan, potPlans, stepPlan } from './plans';
import { createUndoOffers } from './undoOffers';

export type Timers = ReturnType<typeof createTimers>;

/** What a cook does to timers. These only change state; the system's alerts follow from it. */
export function createTimers(context: Context, rewards: Rewards, afterStart: () => void) {
  const { services, saved, toasts } = context;
  const { clock, device } = services;
  const undoOffers = createUndoOffers(context);

  /** All of them start, from one instant, or none does. Returns the first. */
  function start(plans: TimerPlan[]): Timer | undefined {
    const fits = ({ timers }: SavedState) => timers.length + plans.length <= MAX_ACTIVE_TIMERS;
    if (!fits(saved.store.getState())) {
      toasts.show(t('timers.limit'), 'error');
      return undefined;
    }
    const now = clock.now();
    const started = plans.map((plan) => startTimer(plan, device.uuid(), now));
    saved.update((state) =>
      fits(state) ? { ...state, timers: [...state.timers, ...started] } : state,
    );
    afterStart();
    return started[0];
  }

  function perform(action: (state: SavedState, now: number) => Outcome) {
    const before = saved.store.getState();
    const now = clock.now();
    saved.update((state) => action(state, now).state);
    rewards.announce(action(before, now).activities, before);
  }

  const withdrawUndoFor = (recipeId: string) =>
    undoOffers.withdraw((former) => former.recipeId === recipeId);

  return {
    withdrawUndoFor,

    startCustom: (label: string, durationSec: number) => start([customPlan(label, durationSec)]),

    startPot(pot: Pot) {
      const first = start(potPlans(pot));
      if (first) saved.update((state) => ({ ...state, lastBoil: pot }));
      return first;
    },

    /** A step that is being timed gets a second timer only as another batch. */
    startStep(recipe: Recipe, step: Pick<Step, 'order'>, anotherBatch = false) {
      const state = saved.store.getState();
      const isSibling = (timer: Timer) => isForStep(timer, recipe.id, step.order);
      const siblings = state.timers.filter(isSibling);
      const servings = servingsOf(state, recipe);
      const choice = { servings, measures: state.settings.measures, boil: state.boil };
      const timer = scaleRecipe(recipe, choice).steps[step.order - 1]?.timer;
      if (!timer || (siblings.length > 0 && !anotherBatch)) return undefined;

      const plan = stepPlan(
        recipe,
        { order: step.order, timerLabel: timer.label },
        timer.seconds,
        servings,
      );
      let label = plan.label;
      for (let batch = 2; siblings.some((sibling) => sibling.label === label); batch++) {
        label = t('timers.batchLabel', { batch, label: plan.label });
      }
      const started = start([{ ...plan, label }]);
      if (started) undoOffers.withdraw(isSibling);
      return started;
    },

    move(id: string, move: Move) {
      const { timers } = saved.store.getState();
      const position = timers.findIndex((timer) => timer.id === id);
      const former = timers[position] && advanceTimer(timers[position], clock.now());
      perform((state, now) => applyMove(state, (timer) => timer.id === id, move, now));
      if (former && (move === 'restart' || move === 'close')) {
        undoOffers.offer(move, former, position);
      }
    },

    stopCooking(recipeId: string) {
      withdrawUndoFor(recipeId);
      perform((state, now) => finishDish(state, recipeId, now));
    },
  };
}
