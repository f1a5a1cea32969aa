import type { Dish } from '@/domain/dish';
import { potOf } from '@/domain/timers/follow';
import { advanceTimer, shiftEnd } from '@/domain/timers/moves';
import type { Timer } from '@/domain/timers/timer';
import type { Context } from '../context';
import type { SavedState } from '../saved/state';
import type { UpdateWithinLimit } from './limit';
import type { Ticker } from './ticker';

/** What an Undo brings back. */
export interface Former {
  timers: Timer[];
  dishes?: Record<string, Dish>;
}

interface Offer extends Former {
  toastId: number;
  isRestart: boolean;
  /** The ids of all the timers at the time, in order. */
  order: string[];
  clockShift: number;
}

function restore(state: SavedState, offer: Offer, shift: number, now: number): SavedState {
  const timers = [...state.timers];
  for (const former of offer.timers) {
    const index = timers.findIndex(({ id }) => id === former.id);
    // What the timer or its pot has gained since, a new label for one, is not part of the move.
    const { label, step, notificationId, liveActivityId } = timers[index] ?? former;
    // A pot that was over meanwhile has had its eggs announced.
    const boiledAt = potOf(state.timers, former)[0]?.egg?.boiledAt ?? [];
    const egg = former.egg && { ...former.egg, boiledAt };
    const kept = { label, step, egg, notificationId, liveActivityId };
    const timer = advanceTimer({ ...shiftEnd(former, shift), ...kept }, now);
    if (index >= 0) timers[index] = timer;
    else timers.splice(offer.order.indexOf(former.id), 0, timer);
  }
  return { ...state, timers, dishes: { ...state.dishes, ...offer.dishes } };
}

export function createUndoOffers(
  { services: { clock }, saved, toasts }: Context,
  ticker: Ticker,
  updateWithinLimit: UpdateWithinLimit,
) {
  let offers: Offer[] = [];

  function withdraw(matches: (former: Former) => boolean) {
    for (const offer of offers) if (matches(offer)) toasts.dismiss(offer.toastId);
    offers = offers.filter(({ toastId }) => toasts.isShown(toastId));
  }

  function undo(offer: Offer) {
    ticker.tick();
    if (!toasts.isShown(offer.toastId)) return;
    const shift = ticker.totalShift() - offer.clockShift;
    const now = clock.now();
    if (updateWithinLimit((state) => restore(state, offer, shift, now))) {
      toasts.dismiss(offer.toastId);
    }
  }

  /** Call before the move is made. */
  function offer(message: string, former: Former, isRestart = false) {
    const overlaps = ({ timers }: Former) =>
      timers.some(({ id }) => former.timers.some((timer) => timer.id === id));
    // Several Restarts go back to the time from before the first.
    const firstRestart = offers.find(
      (each) => isRestart && each.isRestart && overlaps(each) && toasts.isShown(each.toastId),
    );
    withdraw(overlaps);
    const timers = former.timers.filter(({ rang }) => !rang);
    if (timers.length === 0 && !former.dishes) return;

    const order = saved.store.getState().timers.map(({ id }) => id);
    const made: Offer = {
      ...(firstRestart ?? { ...former, timers, isRestart, order, clockShift: ticker.totalShift() }),
      toastId: toasts.show(message, 'info', () => undo(made)),
    };
    offers.push(made);
  }

  // A restarted timer that has rung, or that another tab has closed, has nothing to go back to.
  saved.store.subscribe(({ timers }) => {
    const spent = offers.filter(
      ({ isRestart, timers: [former] }) =>
        isRestart && !timers.some(({ id, rang }) => id === former?.id && !rang),
    );
    withdraw((offer) => spent.some((each) => each === offer));
  });

  return { offer, withdraw };
}
