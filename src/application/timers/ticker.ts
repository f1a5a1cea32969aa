import { createStore } from 'zustand/vanilla';
import { advanceTimer, shiftEnd } from '@/domain/timers/moves';
import { remainingMs, type Timer } from '@/domain/timers/timer';
import type { Context } from '../context';
import { mapTimers } from './changes';

/** A smaller step back is a routine correction of the clock. */
const CLOCK_JUMP_MS = 5000;

/** Wakes just when some countdown's second changes, and sleeps while none is moving. */
export function createTicker({ services: { clock }, saved }: Context) {
  const store = createStore(() => ({ now: clock.now() }));
  const clockOffset = () => clock.now() - clock.steady();
  let knownOffset = clockOffset();
  let cancelTick = () => {};
  let cancelAlarm = () => {};

  function wakeAfterSoonest(waits: (timer: Timer) => number[]) {
    const soonest = Math.min(...saved.store.getState().timers.flatMap(waits));
    return soonest === Infinity ? () => {} : clock.after(Math.max(0, soonest), tick);
  }

  function publish() {
    const now = clock.now();
    knownOffset = clockOffset();
    store.setState({ now });
    cancelTick();
    cancelTick = wakeAfterSoonest((timer) =>
      timer.endsAt ? [((remainingMs(timer, now) % 1000) + 1000) % 1000 || 1000] : [],
    );
  }

  function tick() {
    const jump = Math.round(clockOffset() - knownOffset);
    if (jump < -CLOCK_JUMP_MS) {
      // Matching on the end keeps a timer that another tab has moved from moving twice.
      const ends = saved.store.getState().timers.map(({ endsAt }) => endsAt);
      saved.update(
        mapTimers((timer) => (ends.includes(timer.endsAt) ? shiftEnd(timer, jump) : timer)),
      );
    }
    const now = clock.now();
    saved.update(mapTimers((timer) => advanceTimer(timer, now)));
    publish();
  }

  function followTimers() {
    publish();
    // Browsers slow a hidden tab's chain of timeouts to one a minute, but not a lone timeout.
    cancelAlarm();
    cancelAlarm = wakeAfterSoonest((timer) =>
      timer.state === 'running' ? [remainingMs(timer, clock.now())] : [],
    );
  }

  return { store, tick, followTimers };
}
