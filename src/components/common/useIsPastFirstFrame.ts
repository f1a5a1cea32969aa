import { useEffect, useState } from 'react';

/**
 * Lets a screen show before what is below its fold is drawn. Not `useDeferredValue`, whose render
 * starts over at each tick of a timer.
 */
export function useIsPastFirstFrame() {
  const [isPast, setPast] = useState(false);
  useEffect(() => {
    // The first callback comes before the first frame is drawn.
    let frame = requestAnimationFrame(() => {
      frame = requestAnimationFrame(() => setPast(true));
    });
    return () => cancelAnimationFrame(frame);
  }, []);
  return isPast;
}
