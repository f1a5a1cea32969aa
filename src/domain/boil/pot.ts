import { soonestFirst, type Timer } from '../timers/timer';
import type { EggChoice } from './boilTime';

/** What goes into one pan of water. Altitude and taste belong to the kitchen, not to the pot. */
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

/** What a dial shows after a change: the pot's soonest egg if its own has ended or one has come back. */
export function followTimer(shown: Timer, before: Timer[], after: Timer[]) {
  const pot = potOf(after, shown);
  const hasGrown = pot.length > potOf(before, shown).length;
  const same = hasGrown ? undefined : after.find(({ id }) => id === shown.id);
  return same ?? pot[0] ?? shown;
}
