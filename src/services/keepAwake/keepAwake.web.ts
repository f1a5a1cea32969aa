import type { KeepAwake } from './types';

/** A hidden tab loses its lock, and after a load WebKit grants one only during a tap or a key press. */
const RETRY_EVENTS = ['visibilitychange', 'pointerup', 'click', 'keydown'];

export const keepAwake: KeepAwake = () => {
  const ended = new AbortController();
  let lock: WakeLockSentinel | undefined;
  const isNeeded = () => !ended.signal.aborted && (!lock || lock.released);

  async function request() {
    if (document.hidden || !isNeeded()) return;
    // There is no `wakeLock` over plain HTTP.
    const granted = await navigator.wakeLock?.request('screen').catch(() => undefined);
    if (isNeeded()) lock = granted;
    else await granted?.release();
  }

  void request();
  for (const name of RETRY_EVENTS) {
    document.addEventListener(name, request, { capture: true, signal: ended.signal });
  }
  return () => {
    ended.abort();
    void lock?.release();
  };
};
