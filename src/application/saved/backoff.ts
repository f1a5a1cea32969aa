import type { Clock } from '@/services/clock/types';

const FIRST_WAIT_MS = 500;
const LONGEST_WAIT_MS = 30_000;

/** Runs `retry` after each failure, waiting twice as long each time. */
export function createBackoff(clock: Clock, retry: () => unknown) {
  let wait = FIRST_WAIT_MS;
  let cancel: (() => void) | null = null;
  return {
    failed() {
      cancel ??= clock.after(wait, () => {
        cancel = null;
        wait = Math.min(LONGEST_WAIT_MS, wait * 2);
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
