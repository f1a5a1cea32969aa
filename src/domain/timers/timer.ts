import { addSeconds } from 'date-fns/addSeconds';
import { differenceInMilliseconds } from 'date-fns/differenceInMilliseconds';
import type { BoilConditions } from '../boil/boilTime';
import type { Stop } from '../route';

export const MAX_ACTIVE_TIMERS = 10;
export const MAX_DURATION_SEC = 24 * 60 * 60;

export type TimerState = 'running' | 'paused' | 'ringing' | 'done' | 'closed';

export interface Egg extends BoilConditions {
  level: number;
  potId: string;
  /** The number that the cook knows its pot by. */
  pot: number;
  /** The egg's time was not clamped, and its timer has not been paused, restarted or extended. */
  onSchedule: boolean;
  /** This run earned its reward before an Undo brought it back, so it earns no second one. */
  isRewarded: boolean;
}

/** What a timer is for. It stays the same through restarts. */
export interface TimerPlan {
  label: string;
  durationSec: number;
  recipeId: string | null;
  /** Where on its dish's route it belongs. */
  stop: Stop | null;
  egg: Egg | null;
}

/** A timer of the cook's own. An empty label stands for the default. */
export type CustomTimer = Pick<TimerPlan, 'label' | 'durationSec'>;

export interface Timer extends TimerPlan {
  id: string;
  /** Rises with each timer that is started, and so gives it its place in every list. */
  listOrder: number;
  state: TimerState;
  endsAt: string | null;
  /** Used only while paused. Otherwise `endsAt` gives the time left. */
  remainingSec: number;
  /** The most time that can be left: the run since its start or its last ring, with what was added. */
  runSec: number;
  /** The time cooked before `runSec` began, overtime included. */
  earlierSec: number;
  /** This run has reached zero, even if a minute was added since. */
  rang: boolean;
  notificationId: string | null;
  liveActivityId: string | null;
}

export const endsAtIn = (seconds: number, now: number) => addSeconds(now, seconds).toISOString();

export const freshRun = (durationSec: number, now: number) =>
  ({
    state: 'running',
    endsAt: endsAtIn(durationSec, now),
    remainingSec: durationSec,
    runSec: durationSec,
    earlierSec: 0,
    rang: false,
  }) as const;

export const startTimer = (plan: TimerPlan, id: string, listOrder: number, now: number): Timer => ({
  ...plan,
  ...freshRun(plan.durationSec, now),
  id,
  listOrder,
  notificationId: null,
  liveActivityId: null,
});

export const isActive = ({ state }: Timer) => state !== 'done' && state !== 'closed';
export const isRinging = ({ state }: Timer) => state === 'ringing';

/** Negative once the timer has passed zero. */
export const remainingMs = ({ endsAt, remainingSec }: Timer, now: number) =>
  endsAt === null ? remainingSec * 1000 : differenceInMilliseconds(endsAt, now);

/** A countdown rounds up, so that 0:00 shows only at zero. Overtime is negative. */
export const shownSeconds = (timer: Timer, now: number) =>
  Math.ceil(remainingMs(timer, now) / 1000) || 0;

export const cookedSeconds = (timer: Timer, now: number) =>
  timer.earlierSec + timer.runSec - shownSeconds(timer, now);

/** True if ending this run now would earn reward eggs. */
export const earnsEggs = ({ egg, rang }: Timer) => !!egg && rang && !egg.isRewarded;

/** In the order of starting. Of two with one id, the later is kept. */
export const inListOrder = (timers: Timer[]) =>
  [...new Map(timers.map((timer) => [timer.id, timer])).values()].sort(
    (a, b) => a.listOrder - b.listOrder,
  );

/** Ringing timers first, then running ones as they will end, then paused ones. */
export const soonestFirst = (timers: Timer[]) => {
  const end = ({ endsAt }: Timer) => (endsAt ? Date.parse(endsAt) : Number.MAX_SAFE_INTEGER);
  return [...timers].sort((a, b) => end(a) - end(b));
};
