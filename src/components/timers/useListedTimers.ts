import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { app, useSaved } from '@/application/app';
import { inListOrder, type Timer } from '@/domain/timers/timer';

/**
 * The active timers in the order of starting. Until the cook leaves the screen, those that have
 * ended stay among them as they last were, as do those that an Undo could bring back.
 */
export function useListedTimers() {
  const timers = useSaved((state) => state.timers);
  const [seen, setSeen] = useState<Timer[]>([]);

  useFocusEffect(
    useCallback(() => {
      setSeen(app.timers.undo.store.getState().flatMap((offer) => offer.timers));
      // Subscribes to the store, since an alert's Stop can ring and end a timer between two
      // renders.
      const unsubscribe = app.saved.subscribe((state, before) => {
        if (state.timers !== before.timers)
          setSeen((all) => inListOrder([...all, ...before.timers]));
      });
      return () => {
        unsubscribe();
        setSeen([]);
      };
    }, []),
  );

  return inListOrder([...seen, ...timers]).map((timer) => ({
    timer,
    hasEnded: !timers.includes(timer),
  }));
}
