import { createStore } from 'zustand/vanilla';
import { watchClockJumps } from '@/domain/timers/clockJumps';
import { advanceTimer, shiftEnd } from '@/domain/timers/moves';
import { remainingMs, type Timer } from '@/domain/timers/timer';
import type { Context } from '../context';
import { mapTimers } from './changes';

export type Ticker = ReturnType<typeof createTicker>;

/** Wakes just when some countdown's second changes or an ice bath's offer ends, and else sleeps. */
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

  function wakeAfterSoonest(waits: (timer: Timer) => number[], others: number[] = []) {
    const soonest = Math.min(...saved.store.getState().timers.flatMap(waits), ...others);
    return soonest === Infinity ? () => {} : clock.after(Math.max(0, soonest), tick);
  }

  function publish() {
    const now = clock.now();
    store.setState({ now });
    cancelTick();
    const offers = saved.store
      .getState()
      .boiledPots.map(({ iceBathUntil }) => Date.parse(iceBathUntil ?? '') - now);
    cancelTick = wakeAfterSoonest(
      (timer) => (timer.endsAt ? [((remainingMs(timer, now) % 1000) + 1000) % 1000 || 1000] : []),
      offers.filter((wait) => wait > 0),
    );
  }

  /** Matching on the end keeps a timer that another tab has moved from moving twice. */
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
    publish();
  }

  function followTimers(before: Timer[]) {
    followClock(before);
    publish();
    // Browsers slow a hidden tab's chain of timeouts to one a minute, but not a lone timeout.
    cancelAlarm();
    cancelAlarm = wakeAfterSoonest((timer) =>
      timer.state === 'running' ? [remainingMs(timer, clock.now())] : [],
    );
  }

  return {
    store,
    tick,
    followTimers,
    /** How far the settings of the clock have moved the timers' ends since launch. */
    totalShift: () => totalShift,
  };
}
