import { boilTime, type BoilConditions, type Doneness } from './boilTime';

export interface YolkStage {
  /** The last level that the egg has reached; 0 while it is still raw. */
  level: number;
  /** How far it is towards the next level, from 0 to 1. */
  towardsNext: number;
}

export function yolkStage(
  levels: Doneness[],
  conditions: BoilConditions,
  elapsedSec: number,
): YolkStage {
  const marks = [
    0,
    ...levels.map(({ baseSeconds }) => boilTime(baseSeconds, conditions).unclampedSeconds),
  ];
  const level = Math.max(
    0,
    marks.findLastIndex((mark) => mark <= elapsedSec),
  );
  const [from = 0, to = Infinity] = marks.slice(level);
  return { level, towardsNext: Math.max(0, elapsedSec - from) / (to - from) };
}
