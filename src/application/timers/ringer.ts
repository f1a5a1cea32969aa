import { isRinging } from '@/domain/timers/timer';
import type { Context } from '../context';

/**
 * Returns a function that makes the app's own sound and vibration match the timers. It rings beside
 * the system's alert: each follows a volume of its own, and the app can read neither.
 */
export function createRinger({ services: { sound }, saved, session }: Context) {
  let ringing = false;
  let prepared = false;

  return function matchRinger() {
    const { timers } = saved.store.getState();
    if (timers.length > 0 && !prepared) {
      prepared = true;
      sound.prepare();
    }
    const shouldRing = session.getState().mayRing && timers.some(isRinging);
    if (shouldRing === ringing) return;
    ringing = shouldRing;
    sound.setSounding(ringing);
    sound.setVibrating(ringing);
  };
}
