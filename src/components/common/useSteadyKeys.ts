import { useState } from 'react';
import { useIsHeld } from './useHold';

/**
 * The keys of a list as it is drawn. When items leave or change places, the former keys stay until
 * a second after the last tap, so that no other button slides under the thumb.
 */
export function useSteadyKeys(items: { id: string | number }[]) {
  const wanted = items.map(({ id }) => id);
  const [keys, setKeys] = useState(wanted);
  const isOutdated = useIsHeld()
    ? wanted.some((key) => !keys.includes(key))
    : wanted.join() !== keys.join();
  if (isOutdated) setKeys(wanted);
  return keys;
}
