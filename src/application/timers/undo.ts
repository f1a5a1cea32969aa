import { createStore } from 'zustand/vanilla';
import type { Dish } from '@/domain/dish';
import { restored, shiftEnd } from '@/domain/timers/moves';
import { inListOrder, type Timer } from '@/domain/timers/timer';
import type { Context } from '../context';
import type { SavedState } from '../saved/state';
import type { CheckRoom } from './limit';
import type { Ticker } from './ticker';

export interface Undoable {
  action: 'restart' | 'close' | 'stopCooking';
  /** What it brings back. */
  timers: Timer[];
  dishes?: Record<string, Dish>;
  /** The part of the state that it would write over. Any change to that withdraws it. */
  watches: (state: SavedState) => { timers: Timer[]; rest: unknown };
}

export interface UndoOffer extends Undoable {
  watched: string;
  clockShift: number;
  undo: () => void;
}

/** The timers that an Undo would add to those that are active. */
export const closedBy = ({ timers }: UndoOffer, active: Timer[]) =>
  timers.filter(({ id }) => !active.some((timer) => timer.id === id));

/** An offer stands while it is in view, as the message or on a card, and nothing has overtaken it. */
export function createUndo(
  { services: { clock }, saved, toasts }: Context,
  ticker: Ticker,
  checkRoom: CheckRoom,
) {
  const store = createStore<UndoOffer[]>(() => []);
  let areCardsInView = false;

  /** Leaves out what changes without the cook: the alerts' ids, and a setting of the clock. */
  function watched({ watches }: Undoable) {
    const { timers, rest } = watches(saved.store.getState());
    const runs = timers
      .map((timer) => shiftEnd(timer, -ticker.totalShift()))
      .map(({ id, label, state, endsAt, remainingSec }) => [
        id,
        label,
        state,
        endsAt ?? remainingSec,
      ]);
    return JSON.stringify([runs, rest]);
  }

  const isMessage = ({ undo }: UndoOffer) => toasts.store.getState()?.undo === undo;

  function withdrawSpent() {
    const offers = store.getState();
    const spent = offers.filter(
      (offer) => offer.watched !== watched(offer) || !(areCardsInView || isMessage(offer)),
    );
    if (spent.length === 0) return;
    store.setState(
      offers.filter((offer) => !spent.includes(offer)),
      true,
    );
    if (spent.some(isMessage)) toasts.dismiss();
  }
  saved.store.subscribe(withdrawSpent);
  toasts.store.subscribe(withdrawSpent);

  function undo(offer: UndoOffer) {
    ticker.tick();
    if (!store.getState().includes(offer)) return;
    const active = saved.store.getState().timers;
    if (!checkRoom(closedBy(offer, active).length)) return;
    const shift = ticker.totalShift() - offer.clockShift;
    const timers = offer.timers.map((timer) => {
      // The alerts that stand now are the ones that must be replaced.
      const { notificationId = null, liveActivityId = null } =
        active.find(({ id }) => id === timer.id) ?? {};
      return restored({ ...shiftEnd(timer, shift), notificationId, liveActivityId }, clock.now());
    });
    store.setState((offers) => offers.filter((each) => each !== offer), true);
    if (isMessage(offer)) toasts.dismiss();
    saved.update((state) => ({
      ...state,
      timers: inListOrder([...state.timers, ...timers]),
      dishes: { ...state.dishes, ...offer.dishes },
    }));
  }

  return {
    store,

    /** Does `act`, and offers to take it back. */
    offer(message: string, undoable: Undoable, act: () => void) {
      // Several Restarts go back to the time from before the first.
      const firstRestart = store
        .getState()
        .find(
          ({ action, timers }) =>
            action === 'restart' &&
            undoable.action === action &&
            timers[0]?.id === undoable.timers[0]?.id,
        );
      act();
      const offer: UndoOffer = {
        ...(firstRestart ?? { ...undoable, clockShift: ticker.totalShift() }),
        watched: watched(undoable),
        undo: () => undo(offer),
      };
      if (!areCardsInView) toasts.show(message, 'info', offer.undo);
      store.setState((offers) => [...offers.filter((each) => each !== firstRestart), offer], true);
    },

    /** Keeps every offer until the returned function is called, for a screen that shows them all. */
    showOnCards() {
      areCardsInView = true;
      toasts.dismiss();
      return () => {
        areCardsInView = false;
        withdrawSpent();
      };
    },
  };
}
