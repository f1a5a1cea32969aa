import { createHash } from 'node:crypto';

export interface Random {
  between(low: number, high: number): number;
  /** A number within `reach` of zero, on either side. */
  around(reach: number): number;
  pick<T>(choices: readonly T[]): T;
}

/** The same seed always gives the same run of numbers. */
export function seededRandom(seed: string): Random {
  let state = createHash('sha256').update(seed).digest().readUInt32BE();
  const between = (low: number, high: number) => {
    state = (Math.imul(state, 1664525) + 1013904223) >>> 0;
    return low + (state / 2 ** 32) * (high - low);
  };
  return {
    between,
    around: (reach) => between(-reach, reach),
    pick(choices) {
      const choice = choices[Math.floor(between(0, choices.length))];
      if (choice === undefined) throw new Error('There is nothing to pick from');
      return choice;
    },
  };
}
