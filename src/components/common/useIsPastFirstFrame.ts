import { useEffect, useState } from 'react';

/**
 * Lets a screen show before what is below its fold is drawn. Not `useDeferredValue`, whose render
 * starts over at each tick of a timer.
 */
export function useIsPastFirstFrame() {
  const [isPast, setPast] = useState(false);
  useEffect(() => {
    const frame = requestAnimationFrame(() => setPast(true));
    return () => cancelAnimationFrame(frame);
  }, []);
  return isPast;
}
