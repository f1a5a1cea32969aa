import {
  cookedSeconds,
  endsAtIn,
  freshRun,
  isRinging,
  remainingMs,
  shownSeconds,
  type Egg,
  type Timer,
} from './timer';

const EXTRA_SEC = 60;

/** Brings a timer up to date. It returns the same object where nothing has changed. */
export function advanceTimer(timer: Timer, now: number): Timer {
  const left = remainingMs(timer, now);
  if (timer.state === 'running' && left <= 0) {
    return { ...timer, state: 'ringing', remainingSec: 0, rang: true };
  }
  // More time than there can be means that the clock was set back.
  const mostSec = isRinging(timer) ? 0 : timer.runSec;
  return timer.endsAt && left > mostSec * 1000
    ? { ...timer, endsAt: endsAtIn(mostSec, now) }
    : timer;
}

export const shiftEnd = (timer: Timer, milliseconds: number): Timer =>
  timer.endsAt
    ? { ...timer, endsAt: new Date(Date.parse(timer.endsAt) + milliseconds).toISOString() }
    : timer;

/** A ringing timer is given more time, on top of what it has cooked. */
function runAgain(timer: Timer, seconds: number, now: number): Timer {
  const earlierSec = cookedSeconds(timer, now);
  return offSchedule({ ...timer, ...freshRun(seconds, now), earlierSec, rang: true });
}

/**
 * An edit corrects when the food went in, so `runSec` stays unless more than that is now left. A
 * timer that the edit takes past zero rings.
 */
export function addTime(timer: Timer, seconds: number, now: number): Timer {
  if (isRinging(timer)) return runAgain(timer, seconds, now);
  const left = shownSeconds(timer, now) + seconds;
  // Starting from the egg's own time lets a mistyped 70:00 be put right.
  const runSec = Math.max(left, timer.egg?.onSchedule ? timer.durationSec : timer.runSec);
  if (!timer.endsAt) return { ...timer, runSec, remainingSec: left };
  return advanceTimer({ ...shiftEnd(timer, seconds * 1000), runSec }, now);
}

function extend(timer: Timer, now: number): Timer {
  if (isRinging(timer)) return runAgain(timer, EXTRA_SEC, now);
  const longer = offSchedule({
    ...shiftEnd(timer, EXTRA_SEC * 1000),
    runSec: timer.runSec + EXTRA_SEC,
  });
  return timer.endsAt ? longer : { ...longer, remainingSec: timer.remainingSec + EXTRA_SEC };
}

const withEgg = (timer: Timer, change: Partial<Egg>): Timer => ({
  ...timer,
  egg: timer.egg && { ...timer.egg, ...change },
});

const offSchedule = (timer: Timer) => withEgg(timer, { onSchedule: false });

/** A timer as Undo brings it back. If it had rung, the undone move has given its reward already. */
export const restored = (timer: Timer, now: number) =>
  advanceTimer(withEgg(timer, { isRewarded: timer.rang }), now);

/** A move that does not fit the timer's state leaves it as it is. */
const MOVES = {
  pause: (timer, now) =>
    timer.state === 'running'
      ? offSchedule({
          ...timer,
          state: 'paused',
          endsAt: null,
          remainingSec: shownSeconds(timer, now),
        })
      : timer,
  resume: (timer, now) =>
    timer.state === 'paused'
      ? { ...timer, state: 'running', endsAt: endsAtIn(timer.remainingSec, now) }
      : timer,
  restart: (timer, now) =>
    withEgg(
      { ...timer, ...freshRun(timer.durationSec, now) },
      { onSchedule: false, isRewarded: false },
    ),
  extend,
  stop: (timer) => (isRinging(timer) ? { ...timer, state: 'done', endsAt: null } : timer),
  close: (timer) => ({ ...timer, state: 'closed', endsAt: null }),
} satisfies Record<string, (timer: Timer, now: number) => Timer>;

export type Move = keyof typeof MOVES;

export interface Moved {
  timer: Timer;
  /** The move ended a run that had rung. */
  isCompleted: boolean;
}

export function moveTimer(before: Timer, move: Move, now: number): Moved {
  const current = advanceTimer(before, now);
  const timer: Timer = MOVES[move](current, now);
  const endsRun = move === 'restart' || timer.state === 'done' || timer.state === 'closed';
  return { timer, isCompleted: endsRun && current.rang };
}
