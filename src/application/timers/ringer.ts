import { ALERT_SPAN_SEC } from '@/domain/timers/alertRepeats';
import { isRinging, remainingMs, type Timer } from '@/domain/timers/timer';
import type { Context } from '../context';

/** Returns a function that makes the app's own sound and vibration match the timers. */
export function createRinger({ services: { alerts, clock, sound }, saved, session }: Context) {
  let sounding = false;
  let vibrating = false;
  let prepared = false;

  function systemIsSounding(timer: Timer) {
    const { permission, alerted } = session.getState();
    if (!alerts.soundsInFront) return false;
    // Waiting a moment for the first look-up is better than two sounds at once.
    if (alerted === null) return true;
    const withinRepeats = -remainingMs(timer, clock.now()) < ALERT_SPAN_SEC * 1000;
    return permission === 'granted' && alerted.includes(timer.id) && withinRepeats;
  }

  return function matchSound() {
    const { timers } = saved.store.getState();
    if (timers.length > 0 && !prepared) {
      prepared = true;
      sound.prepare();
    }
    const ringing = session.getState().inFront ? timers.filter(isRinging) : [];
    const shouldVibrate = ringing.length > 0;
    const shouldSound = shouldVibrate && !ringing.some(systemIsSounding);
    if (shouldSound !== sounding) sound.setSounding((sounding = shouldSound));
    if (shouldVibrate !== vibrating) sound.setVibrating((vibrating = shouldVibrate));
  };
}
