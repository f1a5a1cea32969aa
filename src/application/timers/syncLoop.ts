import type { Clock } from '@/services/clock/types';

const FIRST_RETRY_MS = 500;
const LONGEST_RETRY_MS = 16_000;

/**
 * Calls `run` on request, one run at a time, and again with back-off until it returns true.
 * `onRun` hears how many runs in a row have fallen short.
 */
export function createSyncLoop(
  clock: Clock,
  run: () => Promise<boolean>,
  onRun: (failures: number) => void = () => {},
) {
  let running: Promise<boolean> | null = null;
  let isWanted = false;
  let failures = 0;
  let cancelRetry = () => {};

  async function drain() {
    while (isWanted) {
      isWanted = false;
      cancelRetry();
      failures = (await run().catch(() => false)) ? 0 : failures + 1;
      onRun(failures);
      if (failures > 0) {
        const wait = Math.min(LONGEST_RETRY_MS, FIRST_RETRY_MS * 2 ** (failures - 1));
        cancelRetry = clock.after(wait, request);
      }
    }
    running = null;
    return failures === 0;
  }

  /** Resolves to the result of a run that began later than this call. */
  function request(): Promise<boolean> {
    isWanted = true;
    return (running ??= Promise.resolve().then(drain));
  }

  return request;
}
