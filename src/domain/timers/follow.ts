import { soonestFirst, type Timer } from './timer';

/** The active eggs of this timer's pot, soonest first. */
export const potOf = (timers: Timer[], { egg }: Timer) =>
  soonestFirst(timers.filter((timer) => egg && timer.egg?.pot === egg.pot));

/** What a dial shows after a change: the pot's soonest egg if its own has ended or one has come back. */
export function followTimer(shown: Timer, before: Timer[], after: Timer[]) {
  const pot = potOf(after, shown);
  const hasGrown = pot.length > potOf(before, shown).length;
  const same = hasGrown ? undefined : after.find(({ id }) => id === shown.id);
  return same ?? pot[0] ?? shown;
}
