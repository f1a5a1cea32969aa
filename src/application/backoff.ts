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

/** Wraps `task` so that it never rejects, and is run again after a failure until it succeeds. */
export function withRetries(clock: Clock, task: () => Promise<unknown>) {
  const backoff = createBackoff(clock, run);
  function run(): Promise<void> {
    return task().then(backoff.succeeded, backoff.failed);
  }
  return run;
}
