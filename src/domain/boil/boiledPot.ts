import { endsAtIn, shownSeconds, type Egg, type Timer } from '../timers/timer';

const ICE_BATH_OFFER_SEC = 600;
const MOST_LATE_SEC = 60;

/** A pot in which at least one egg's timer has rung and been ended. */
export interface BoiledPot {
  id: string;
  eggCount: number;
  /** The egg that the cook is asked about, until the answer or the next pot. */
  toRate: Pick<Egg, 'size' | 'start' | 'level'> | null;
  /** Null once the ice bath has been started. */
  iceBathUntil: string | null;
}

/** True if the egg came out on time. Rating any other egg would say nothing about the boiling times. */
const cameOutOnTime = (timer: Timer, egg: Egg, now: number) =>
  egg.onSchedule &&
  timer.runSec === timer.durationSec &&
  timer.state === 'ringing' &&
  shownSeconds(timer, now) >= -MOST_LATE_SEC;

/** Notes the egg of a run that rang and is now ended. Its pot becomes the last in the list. */
export function withBoiledEgg(pots: BoiledPot[], timer: Timer, egg: Egg, now: number): BoiledPot[] {
  const { potId: id, size, start, level } = egg;
  const before = pots.find((pot) => pot.id === id);
  return [
    ...pots.filter((pot) => pot !== before),
    {
      id,
      eggCount: (before?.eggCount ?? 0) + 1,
      toRate: before?.toRate ?? (cameOutOnTime(timer, egg, now) ? { size, start, level } : null),
      iceBathUntil: endsAtIn(ICE_BATH_OFFER_SEC, now),
    },
  ];
}

export const isOver = ({ id }: BoiledPot, timers: Timer[]) =>
  !timers.some(({ egg }) => egg?.potId === id);

export const offersIceBath = ({ iceBathUntil }: BoiledPot, now: number) =>
  iceBathUntil !== null && now < Date.parse(iceBathUntil);

/** When the next pot starts, those that are over keep only their offer of an ice bath. */
export const beforeNextPot = (pots: BoiledPot[], timers: Timer[], now: number) =>
  pots.flatMap((pot) => {
    if (!isOver(pot, timers)) return pot;
    return offersIceBath(pot, now) ? { ...pot, toRate: null } : [];
  });
