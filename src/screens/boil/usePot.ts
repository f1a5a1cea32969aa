import { useState } from 'react';
import { app, useSaved } from '@/application/app';
import { potEggs } from '@/application/timers/plans';
import { USUAL_EGG } from '@/domain/boil/boilTime';
import { useSizeField } from './useSizeField';

export type PotChoice = ReturnType<typeof usePot>;

/** The pot that is being set up, at first the one started last. */
export function usePot() {
  const boil = useSaved((state) => state.boil);
  const [last] = useState(() => app.saved.getState().recentPots[0] ?? { ...USUAL_EGG, levels: [] });
  const sizeField = useSizeField(last.size);
  const [start, setStart] = useState(last.start);
  /** The next level that is tapped replaces those that were picked, and joins those that were added. */
  const [picked, setPicked] = useState<number[]>(last.levels);
  const [added, setAdded] = useState<number[]>([]);
  const levels = [...new Set([...added, ...picked])].sort((a, b) => a - b);
  const pot = { size: sizeField.size, start, levels };
  const eggs = potEggs(pot, boil);

  return {
    pot,
    conditions: { ...boil, ...pot },
    eggs,
    picked: eggs.find(({ level }) => level === picked[0]),
    added,
    sizeField,
    setStart,
    add: () => setAdded(levels),

    /** A tap on a level that was added takes it out again, unless it is the only one. */
    pick(level: number) {
      if (!added.includes(level)) return setPicked([level]);
      const others = levels.filter((other) => other !== level);
      setAdded(added.filter((other) => other !== level));
      if (picked.includes(level)) setPicked([others[0] ?? level]);
    },
  };
}
