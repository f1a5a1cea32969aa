import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef } from 'react';

/** Guards an action that leaves the screen against a second tap. A falsy result means "refused". */
export function useOncePerVisit() {
  const taken = useRef(false);
  useFocusEffect(
    useCallback(() => {
      taken.current = false;
    }, []),
  );
  return async (action: () => unknown) => {
    if (taken.current) return;
    taken.current = true;
    if (!(await action())) taken.current = false;
  };
}
