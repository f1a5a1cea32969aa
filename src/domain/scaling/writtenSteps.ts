import type { ScaledStep } from './scaleRecipe';
import { plainText } from './spans';

export interface Passage {
  /** The rounds that it stands for. Left out for steps that are done once. */
  rounds?: { first: number; last: number; total: number };
  steps: ScaledStep[];
}

/**
 * The steps for reading from top to bottom, where there is no Next step. Rounds that read alike are
 * one passage.
 */
export function writtenSteps(stepsIn: (round: number) => ScaledStep[]): Passage[] {
  const all = stepsIn(1);
  const isRepeated = ({ rounds }: ScaledStep) => rounds.count > 1;
  const total = all.find(isRepeated)?.rounds.count;
  if (!total) return [{ steps: all }];

  const passages: Required<Passage>[] = [];
  for (let round = 1; round <= total; round++) {
    const before = passages.at(-1);
    const isAsBefore = ({ detailed }: ScaledStep, index: number) =>
      plainText(detailed) === plainText(before?.steps[index]?.detailed ?? []);
    const steps = stepsIn(round).filter(isRepeated);
    if (before && steps.every(isAsBefore)) before.rounds.last = round;
    else passages.push({ rounds: { first: round, last: round, total }, steps });
  }
  return [
    { steps: all.slice(0, all.findIndex(isRepeated)) },
    ...passages,
    { steps: all.slice(all.findLastIndex(isRepeated) + 1) },
  ].filter(({ steps }) => steps.length > 0);
}
