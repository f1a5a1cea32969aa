import { useEffect, useState } from 'react';
import { app } from '@/application/app';
import { followTimer } from '@/domain/boil/pot';

const findTimer = (id: string) => app.saved.getState().timers.find((timer) => timer.id === id);

/**
 * The timer with this id and, once it ends, the next egg of its pot. After the last has ended, that
 * one as last seen.
 */
export function useShownTimer(id: string) {
  const [{ askedFor, timer }, setShown] = useState(() => ({ askedFor: id, timer: findTimer(id) }));
  if (id !== askedFor) setShown({ askedFor: id, timer: id === timer?.id ? timer : findTimer(id) });

  // Subscribes to the store: a covered screen does not render, and an alert's Stop can ring and end
  // a timer between two renders.
  useEffect(
    () =>
      app.saved.subscribe(({ timers }, before) =>
        setShown((shown) => {
          const next = shown.timer && followTimer(shown.timer, before.timers, timers);
          return next === shown.timer ? shown : { ...shown, timer: next };
        }),
      ),
    [],
  );
  return timer;
}
