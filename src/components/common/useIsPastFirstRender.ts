import { useDeferredValue, useEffect, useState } from 'react';

/** A deferred render starts over at each tick of a timer, so among many it might never finish. */
const LONGEST_WAIT_MS = 300;

/** Lets a screen show before what is below its fold is drawn. */
export function useIsPastFirstRender() {
  const isPast = useDeferredValue(true, false);
  const [isOverdue, setOverdue] = useState(false);
  useEffect(() => {
    if (isPast) return;
    const timeout = setTimeout(() => setOverdue(true), LONGEST_WAIT_MS);
    return () => clearTimeout(timeout);
  }, [isPast]);
  return isPast || isOverdue;
}
