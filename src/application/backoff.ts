import type { Clock } from '@/services/clock/types';

const FIRST_WAIT_MS = 500;

/** Runs `retry` after each failure, waiting twice as long each time. */
export function createBackoff(clock: Clock, retry: () => unknown, longestWaitMs = 30_000) {
  let wait = FIRST_WAIT_MS;
  let cancel: (() => void) | null = null;
  return {
    failed() {
      cancel ??= clock.after(wait, () => {
        cancel = null;
        wait = Math.min(longestWaitMs, wait * 2);
        retry();
      });
    },
    succeeded() {
      cancel?.();
      cancel = null;
      wait = FIRST_WAIT_MS;
    },
  };
}
