type Subscribe = (listener: () => void) => () => void;

/** Long enough for the screen in view to have painted. */
const CATCH_UP_MS = 150;

/**
 * Stands between the stores and one screen. Out of view the screen takes in changes a moment late,
 * and ticks only when it comes back, so that it never slows the screen that the cook is using.
 */
export function createViewGate(stores: { changes: Subscribe; ticks: Subscribe }) {
  const missed = new Set<() => void>();
  let isOpen = true;
  let catchUp: ReturnType<typeof setTimeout> | undefined;

  function flush() {
    clearTimeout(catchUp);
    catchUp = undefined;
    missed.forEach((listener) => listener());
    missed.clear();
  }

  const guard =
    (subscribe: Subscribe, catchesUp: boolean): Subscribe =>
    (listener) => {
      const unsubscribe = subscribe(() => {
        if (isOpen) return listener();
        missed.add(listener);
        if (catchesUp) catchUp ??= setTimeout(flush, CATCH_UP_MS);
      });
      return () => {
        unsubscribe();
        missed.delete(listener);
      };
    };

  return {
    changes: guard(stores.changes, true),
    ticks: guard(stores.ticks, false),
    setOpen(open: boolean) {
      isOpen = open;
      if (open) flush();
    },
  };
}
