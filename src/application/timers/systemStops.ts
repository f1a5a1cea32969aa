import { isRinging } from '@/domain/timers/timer';
import type { Context } from '../context';
import type { AlertSync } from './alertSync';
import type { Timers } from './createTimers';

const POLL_MS = 500;

/**
 * Returns a function that stops each timer whose alarm was ended by the system's own Stop. That
 * tells the app nothing, so it goes on asking while a timer rings with the app in front.
 */
export function createSystemStops(
  { services: { alerts, clock, presence }, saved }: Context,
  timers: Timers,
  alertSync: AlertSync,
) {
  const ringing = () => saved.store.getState().timers.filter(isRinging);
  let cancelPoll = () => {};

  return async function followSystemStops() {
    if (!alerts.hasOwnStop || !presence.isInFront() || ringing().length === 0) return;
    const listed = await alertSync.list().catch(() => []);
    for (const { id, endsAt } of ringing()) {
      const alert = listed.find(({ timerId }) => timerId === id);
      if (alert?.status === 'stopped' && alert.fireAt === Date.parse(endsAt ?? ''))
        timers.move(id, 'stop');
    }
    cancelPoll();
    cancelPoll = clock.after(POLL_MS, followSystemStops);
  };
}
