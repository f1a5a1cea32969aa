import { createStore } from 'zustand/vanilla';
import { lapsesAt } from '@/domain/dish';
import { watchClockJumps } from '@/domain/timers/clockJumps';
import { advanceTimer, shiftEnd } from '@/domain/timers/moves';
import { remainingMs, type Timer } from '@/domain/timers/timer';
import type { Context } from '../context';
import { idleDishes, withoutLapsed } from '../dishes';
import { mapTimers } from './changes';

export type Ticker = ReturnType<typeof createTicker>;

/** A timeout stands still while the device sleeps, so a long one would be late by as much. */
const LONGEST_SLEEP_MS = 60 * 60 * 1000;

/** Wakes just when a countdown's second changes or something lapses, and else sleeps. */
export function createTicker({ services: { clock }, saved }: Context) {
  const store = createStore(() => ({ now: clock.now() }));
  const readJump = watchClockJumps(clock.now(), clock.steady());
  let totalShift = 0;
  let cancelTick = () => {};
  let cancelAlarm = () => {};

  function takeJump() {
    const jump = readJump(clock.now(), clock.steady());
    totalShift += jump;
    return jump;
  }

  function wakeAfterSoonest(waits: number[]) {
    if (waits.length === 0) return () => {};
    return clock.after(Math.max(0, Math.min(...waits)), tick);
  }

  function publish() {
    const now = clock.now();
    store.setState({ now });
    const state = saved.store.getState();
    cancelTick();
    cancelTick = wakeAfterSoonest([
      ...state.timers.flatMap((timer) =>
        timer.endsAt ? ((remainingMs(timer, now) % 1000) + 1000) % 1000 || 1000 : [],
      ),
      ...state.boiledPots
        .map(({ iceBathUntil }) => Date.parse(iceBathUntil ?? '') - now)
        .filter((wait) => wait > 0),
      ...idleDishes(state).map(([, dish]) => Math.min(LONGEST_SLEEP_MS, lapsesAt(dish) - now)),
    ]);
  }

  /**
   * Shifts the timers' ends if the clock was set. Only ends in `known` move, since another tab may
   * have shifted the rest.
   */
  function followClock(known: Timer[]) {
    const jump = takeJump();
    const ends = known.map(({ endsAt }) => endsAt);
    if (jump === 0) return;
    saved.update(
      mapTimers((timer) => (ends.includes(timer.endsAt) ? shiftEnd(timer, jump) : timer)),
    );
  }

  function tick() {
    followClock(saved.store.getState().timers);
    const now = clock.now();
    saved.update(mapTimers((timer) => advanceTimer(timer, now)));
    saved.update((state) => withoutLapsed(state, now));
    publish();
  }

  function followTimers(before: Timer[]) {
    followClock(before);
    publish();
    // Browsers slow a hidden tab's chain of timeouts to one a minute, but not a lone timeout.
    cancelAlarm();
    cancelAlarm = wakeAfterSoonest(
      saved.store
        .getState()
        .timers.flatMap((timer) =>
          timer.state === 'running' ? remainingMs(timer, clock.now()) : [],
        ),
    );
  }

  return {
    store,
    tick,
    followTimers,
    /** How far changes to the device's clock have moved the timers' ends since launch. */
    totalShift: () => totalShift,
  };
}
