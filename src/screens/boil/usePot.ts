import { useState } from 'react';
import { kitchen, useSaved } from '@/application/kitchen';
import { potEggs } from '@/application/timers/plans';

export type PotChoice = ReturnType<typeof usePot>;

/** The levels in the pot: those that were added, and the one picked since. */
export function usePot() {
  const boil = useSaved((state) => state.boil);
  const [picked, setPicked] = useState(() => kitchen.saved.getState().recentPots[0]?.levels[0]);
  const [added, setAdded] = useState<number[]>([]);
  const levels = [...new Set(picked ? [...added, picked] : added)].sort((a, b) => a - b);
  const pot = { size: boil.size, start: boil.start, levels };
  const eggs = potEggs(pot, boil);

  return {
    pot,
    eggs,
    picked: eggs.find(({ level }) => level === picked),
    added,
    add: () => setAdded(levels),

    /** A tap on a level that was added takes it out again, unless it is the only one. */
    pick(level: number) {
      if (!added.includes(level)) return setPicked(level);
      setAdded(added.filter((other) => other !== level));
      if (level === picked) setPicked(levels.find((other) => other !== level) ?? level);
    },
  };
}
