import { isRinging } from '@/domain/timers/timer';
import type { Context } from '../context';

const POLL_MS = 500;

/**
 * Returns a function that makes the app's own sound and vibration match the timers. It rings beside
 * the system's alert: each follows a volume of its own, and the app can read neither.
 */
export function createRinger(
  { services: { alerts, clock, appState, sound }, saved }: Context,
  followSystemStops: () => Promise<void>,
) {
  const shouldRing = () => appState.isInFront() && saved.store.getState().timers.some(isRinging);
  let ringing = false;
  let prepared = false;
  let cancelPoll = () => {};

  return async function matchRinger() {
    if (saved.store.getState().timers.length > 0 && !prepared) {
      prepared = true;
      sound.prepare();
    }
    // The system's own Stop sends no event, so the app polls for it before and while ringing.
    if (alerts.hasOwnStop && shouldRing()) {
      await followSystemStops();
      cancelPoll();
      cancelPoll = clock.after(POLL_MS, matchRinger);
    }
    if (shouldRing() === ringing) return;
    ringing = !ringing;
    sound.setSounding(ringing);
    sound.setVibrating(ringing);
  };
}
