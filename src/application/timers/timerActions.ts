import type { Move } from '@/domain/timers/moves';
import { startTimer, type Timer, type TimerPlan } from '@/domain/timers/timer';
import type { Context } from '../context';
import type { Rewards } from '../rewards';
import type { Change, SavedState } from '../saved/state';
import { addTimers, applyMove, type Outcome } from './changes';
import { createLimit } from './limit';
import type { Ticker } from './ticker';
import { createUndo } from './undo';

export type TimerActions = ReturnType<typeof createTimerActions>;

/**
 * The steps that timer and cooking actions share. They only change state; alertSync updates the
 * system's alerts.
 */
export function createTimerActions(
  context: Context,
  ticker: Ticker,
  rewards: Rewards,
  afterStart: () => void,
) {
  const { services, saved, session } = context;
  const { clock, device } = services;
  const checkRoom = createLimit(context);

  /** The clock may have been set, or a timer have reached zero, since the last tick. */
  function current() {
    ticker.tick();
    return saved.store.getState();
  }

  /** All of them start, from one instant, or none does. Returns the first. */
  function start(plans: TimerPlan[], alongside: Change = (state) => state): Timer | undefined {
    const { timers } = current();
    if (!checkRoom(plans.length)) return undefined;
    const now = clock.now();
    // Starts from the current time, to sort after ended timers, which are still shown but no longer
    // stored.
    const first = Math.max(now, ...timers.map(({ listOrder }) => listOrder + 1));
    const started = plans.map((plan, index) => startTimer(plan, device.uuid(), first + index, now));
    saved.update((state) => alongside(addTimers(started, now)(state)));
    session.setState({ newestTimerId: started[0]?.id });
    afterStart();
    return started[0];
  }

  function perform(action: (state: SavedState, now: number) => Outcome) {
    const before = current();
    const now = clock.now();
    saved.update((state) => action(state, now).state);
    rewards.announce(action(before, now).activities, before.progress);
  }

  const moveAll = (matches: (timer: Timer) => boolean, move: Move) =>
    perform((state, now) => applyMove(state, matches, move, now));

  return { current, start, perform, moveAll, undo: createUndo(context, ticker, checkRoom) };
}
