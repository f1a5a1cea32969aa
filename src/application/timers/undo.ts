import { createStore } from 'zustand/vanilla';
import type { Dish } from '@/domain/dish';
import { restored, shiftEnd } from '@/domain/timers/moves';
import { inListOrder, type Timer } from '@/domain/timers/timer';
import type { Context } from '../context';
import type { SavedState } from '../saved/state';
import type { CheckRoom } from './limit';
import type { Ticker } from './ticker';

interface Undoable {
  action: 'restart' | 'close' | 'stopCooking' | 'jump' | 'scale';
  /** The timers that Undo restores. Any other change to them withdraws the offer. */
  timers: Timer[];
  dishes?: Record<string, Dish>;
  /** Selects other state whose change withdraws the offer. */
  watches: (state: SavedState) => unknown;
  message: (timers: Timer[]) => string;
}

export interface UndoOffer extends Undoable {
  watched: string;
  undo: () => void;
}

/** The timers that an Undo would add to those that are active. */
export const closedBy = ({ timers }: UndoOffer, active: Timer[]) =>
  timers.filter(({ id }) => !active.some((timer) => timer.id === id));

/**
 * An Undo offer lasts while it is visible, as a toast or on a timer's card, and the state that it
 * watches is unchanged.
 */
export function createUndo(
  { services: { clock }, saved, toasts }: Context,
  ticker: Ticker,
  checkRoom: CheckRoom,
) {
  const store = createStore<UndoOffer[]>(() => []);
  let areCardsInView = false;

  /**
   * Offers hold end times by the clock as it was at launch, so that setting the clock does not
   * withdraw them.
   */
  const byLaunchClock = (timer: Timer) => shiftEnd(timer, -ticker.totalShift());

  function watched({ timers, watches }: Undoable) {
    const state = saved.store.getState();
    const own = state.timers.filter(({ id }) => timers.some((timer) => timer.id === id));
    const runs = own
      .map(byLaunchClock)
      .map(({ label, state, endsAt, remainingSec }) => [label, state, endsAt ?? remainingSec]);
    return JSON.stringify([runs, watches(state)]);
  }

  const isInToast = ({ undo }: UndoOffer) => toasts.store.getState()?.undo === undo;

  function withdrawStale() {
    const offers = store.getState();
    const stale = offers.filter(
      (offer) => offer.watched !== watched(offer) || !(areCardsInView || isInToast(offer)),
    );
    if (stale.length === 0) return;
    store.setState(
      offers.filter((offer) => !stale.includes(offer)),
      true,
    );
    if (stale.some(isInToast)) toasts.dismiss();
  }
  saved.store.subscribe(withdrawStale);
  toasts.store.subscribe(withdrawStale);

  function undo(offer: UndoOffer) {
    ticker.tick();
    if (!store.getState().includes(offer)) return;
    const active = saved.store.getState().timers;
    if (!checkRoom(closedBy(offer, active).length)) return;
    const shift = ticker.totalShift();
    const timers = offer.timers.map((timer) => {
      // Keeps the id of the current lock-screen countdown, so that it is the one updated.
      const { liveActivityId = null } = active.find(({ id }) => id === timer.id) ?? {};
      return restored({ ...shiftEnd(timer, shift), liveActivityId }, clock.now());
    });
    store.setState((offers) => offers.filter((each) => each !== offer), true);
    if (isInToast(offer)) toasts.dismiss();
    saved.update((state) => ({
      ...state,
      timers: inListOrder([...state.timers, ...timers]),
      dishes: { ...state.dishes, ...offer.dishes },
    }));
  }

  /**
   * Whether a new action joins an earlier offer. Several Restarts undo to before the first. Closes
   * in one pot share a toast, since the Timer screen puts the next egg's Close on the same spot.
   */
  function isContinuedBy(earlier: UndoOffer, { action, timers: [timer] }: Undoable) {
    const [first] = earlier.timers;
    if (earlier.action !== action || !first) return false;
    if (action === 'restart') return first.id === timer?.id;
    return (
      action === 'close' &&
      isInToast(earlier) &&
      !!first.egg &&
      first.egg.potId === timer?.egg?.potId
    );
  }

  return {
    store,

    /** Does `act`, and offers to take it back. */
    offer(act: () => void, undoable: Undoable) {
      const earlier = store.getState().find((each) => isContinuedBy(each, undoable));
      const timers = inListOrder([
        ...undoable.timers.map(byLaunchClock),
        ...(earlier?.timers ?? []),
      ]);
      act();
      if (timers.length === 0 && !undoable.dishes) return;
      const offer: UndoOffer = {
        ...undoable,
        timers,
        watched: watched({ ...undoable, timers }),
        undo: () => undo(offer),
      };
      // One that has no timer has no card either.
      if (!areCardsInView || timers.length === 0)
        toasts.show(offer.message(timers), 'info', offer.undo);
      store.setState((offers) => [...offers.filter((each) => each !== earlier), offer], true);
    },

    /** Keeps every offer until the returned function is called, for a screen that shows them all. */
    showOnCards() {
      areCardsInView = true;
      toasts.dismiss();
      return () => {
        areCardsInView = false;
        withdrawStale();
      };
    },
  };
}
