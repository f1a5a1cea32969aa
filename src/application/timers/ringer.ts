import { ALERT_OFFSETS_SEC, ALERT_SPAN_SEC } from '@/domain/timers/alertRepeats';
import { isRinging, remainingMs, type Timer } from '@/domain/timers/timer';
import type { Context } from '../context';

/** Makes the app's own sound and vibration match the timers. */
export function createRinger({ services: { alerts, clock, sound }, saved, session }: Context) {
  let sounding = false;
  let vibrating = false;
  let prepared = false;
  let alertTappedAt = -Infinity;

  function systemIsSounding(timer: Timer) {
    const { permission, alerted } = session.getState();
    if (!alerts.soundsInFront) return false;
    // Waiting a moment for the first look-up is better than two sounds at once.
    if (alerted === null) return true;
    if (permission !== 'granted' || !alerted.includes(timer.id)) return false;

    const overMs = -remainingMs(timer, clock.now());
    const lastRepeatSec = ALERT_OFFSETS_SEC.findLast((offset) => offset * 1000 <= overMs) ?? 0;
    const repeatedSinceTap = overMs - lastRepeatSec * 1000 < clock.steady() - alertTappedAt;
    return overMs < ALERT_SPAN_SEC * 1000 && repeatedSinceTap;
  }

  function match() {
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
  }

  return {
    match,
    /** A tap dismisses an alert with its sound, so the app sounds until the next repeat. */
    coverForTappedAlert() {
      alertTappedAt = clock.steady();
      match();
    },
  };
}
