import type { Clock } from '@/services/clock/types';
import { createBackoff } from '../backoff';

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
  const backoff = createBackoff(clock, request, LONGEST_RETRY_MS);

  async function drain() {
    while (isWanted) {
      isWanted = false;
      failures = (await run().catch(() => false)) ? 0 : failures + 1;
      onRun(failures);
      if (failures > 0) backoff.failed();
      else backoff.succeeded();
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
