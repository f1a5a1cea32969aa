import { NavigationContext } from '@react-navigation/native';
import { use, useCallback, useSyncExternalStore } from 'react';
import { app } from '@/application/app';

/**
 * Redraws only when the value that is read from the time changes, and never on a covered screen:
 * React Navigation freezes neither a preloaded tab nor anything in a browser.
 */
export function useTicking<Part>(select: (now: number) => Part) {
  // Undefined on the crash screen, which is outside the navigator.
  const screen = use(NavigationContext);
  const subscribe = useCallback(
    (redraw: () => void) => {
      const stopTicks = app.ticks.subscribe(() => screen?.isFocused() !== false && redraw());
      const stopFocus = screen?.addListener('focus', redraw);
      return () => {
        stopTicks();
        stopFocus?.();
      };
    },
    [screen],
  );
  return useSyncExternalStore(subscribe, () => select(app.ticks.getState().now));
}
