import {
  cookedSeconds,
  endsAtIn,
  freshRun,
  isRinging,
  remainingMs,
  shownSeconds,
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

/** Less time means that Start came late, so the food has cooked for longer. More time adds to the run. */
export function setTimeLeft(timer: Timer, seconds: number, now: number): Timer {
  const endsAt = endsAtIn(seconds, now);
  if (isRinging(timer)) {
    const earlierSec = cookedSeconds(timer, now);
    return { ...timer, state: 'running', endsAt, runSec: seconds, earlierSec };
  }
  const runSec = timer.runSec + Math.max(0, seconds - shownSeconds(timer, now));
  return timer.endsAt ? { ...timer, runSec, endsAt } : { ...timer, runSec, remainingSec: seconds };
}

function extend(timer: Timer, now: number): Timer {
  if (timer.state === 'running') {
    return { ...shiftEnd(timer, EXTRA_SEC * 1000), runSec: timer.runSec + EXTRA_SEC };
  }
  return setTimeLeft(timer, (isRinging(timer) ? 0 : timer.remainingSec) + EXTRA_SEC, now);
}

/** A move that does not fit the timer's state leaves it as it is. */
const MOVES = {
  pause: (timer, now) =>
    timer.state === 'running'
      ? { ...timer, state: 'paused', endsAt: null, remainingSec: shownSeconds(timer, now) }
      : timer,
  resume: (timer, now) =>
    timer.state === 'paused'
      ? { ...timer, state: 'running', endsAt: endsAtIn(timer.remainingSec, now) }
      : timer,
  restart: (timer, now) => ({ ...timer, ...freshRun(timer.durationSec, now) }),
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
