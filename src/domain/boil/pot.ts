import type { EggSize, StartState } from './boilTime';

/** What goes into one pan of water. Altitude and taste belong to the kitchen, not to the pot. */
export interface Pot {
  size: EggSize;
  start: StartState;
  /** Softest first. */
  levels: number[];
}

export const potKey = ({ size, start, levels }: Pot) => [size, start, ...levels].join();

/** The lowest number from 1 that is not taken. */
export function firstFree(taken: number[]) {
  let number = 1;
  while (taken.includes(number)) number++;
  return number;
}
