import { soonestFirst, type Timer } from '../timers/timer';
import type { EggChoice } from './boilTime';

/** What goes into one pan of water. Altitude and taste apply to all pots: see `BoilAdjustments`. */
export interface Pot extends EggChoice {
  /** Softest first. */
  levels: number[];
}

export const potKey = ({ size, start, levels }: Pot) => [size, start, ...levels].join();

/** The active eggs of this timer's pot, soonest first. */
export const potOf = (timers: Timer[], { egg }: Timer) =>
  soonestFirst(timers.filter((timer) => egg && timer.egg?.potId === egg.potId));

export const isLastEgg = (timers: Timer[], timer: Timer) =>
  potOf(timers, timer).at(-1)?.id === timer.id;

/**
 * The timer that the Timer screen shows after a change: the same one, unless it has ended or Undo
 * has added an egg to its pot. Then it is the pot's soonest egg, if any is left.
 */
export function followTimer(shown: Timer, before: Timer[], after: Timer[]) {
  const pot = potOf(after, shown);
  const hasGrown = pot.length > potOf(before, shown).length;
  const same = hasGrown ? undefined : after.find(({ id }) => id === shown.id);
  return same ?? pot[0] ?? shown;
}
