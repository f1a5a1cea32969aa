import { useEffect, useState } from 'react';

export const HOLD_MS = 1000;

/**
 * The keys of a list as it is drawn. When items leave or change places, the former keys stay until
 * the list has been left alone for a second, so that no other button slides under the thumb.
 */
export function useSteadyKeys(items: { id: string | number }[]) {
  const wanted = items.map(({ id }) => id);
  const [keys, setKeys] = useState(wanted);
  if (wanted.some((key) => !keys.includes(key))) setKeys(wanted);

  useEffect(() => {
    const latest = items.map(({ id }) => id);
    if (latest.join() === keys.join()) return;
    const timeout = setTimeout(() => setKeys(latest), HOLD_MS);
    return () => clearTimeout(timeout);
  }, [items, keys]);

  return keys;
}
