import type { AlertResponse } from '@/services/alerts/types';
import type { Context } from '../context';
import type { AlertSync } from './alertSync';
import type { Timers } from './createTimers';

const MOST_TRIES = 4;
const RETRY_MS = 1000;

/** Acts on a tap on an alert or on one of its buttons, whether or not a screen is mounted. */
export function createAlertResponses(
  { services: { clock }, saved, session }: Context,
  timers: Timers,
  alertSync: AlertSync,
) {
  let showTimer: ((timerId: string) => void) | null = null;
  let tappedId: string | null = null;

  const isActive = (timerId: string) =>
    saved.store.getState().timers.some(({ id }) => id === timerId);

  function showTapped() {
    if (!showTimer || !tappedId) return;
    if (isActive(tappedId)) showTimer(tappedId);
    tappedId = null;
  }

  /** Until storage has been read, a timer that is not in the state may well exist. */
  const onceKnown = (timerId: string) =>
    new Promise<void>((resolve) => {
      function check() {
        if (!isActive(timerId) && session.getState().storageFault === 'unreadable') return;
        unsubscribe();
        resolve();
      }
      const unsubscribe = session.subscribe(check);
      check();
    });

  /**
   * Retries before the handler returns, since the system may then suspend the app and its back-off
   * timeouts.
   */
  async function flush() {
    for (let tries = 1; ; tries++) {
      const [alertsMatch] = await Promise.all([alertSync.request(), saved.sync()]);
      if ((alertsMatch && !session.getState().storageFault) || tries === MOST_TRIES) break;
      await new Promise<void>((resolve) => clock.after(RETRY_MS, resolve));
    }
    await saved.sync();
  }

  return {
    /** Resolves when the move is stored and the system's alerts follow it. */
    async handle({ timerId, action }: AlertResponse) {
      await onceKnown(timerId);
      if (action === 'open') {
        tappedId = timerId;
        return showTapped();
      }
      timers.move(timerId, action);
      await flush();
    },

    /** A tap that came before there was a screen is shown at once. Returns the way to unsubscribe. */
    onTap(listener: (timerId: string) => void) {
      showTimer = listener;
      showTapped();
      return () => void (showTimer = null);
    },
  };
}
