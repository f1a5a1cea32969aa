import type { Context } from '../context';
import type { AlertSync } from './alertSync';
import type { Timers } from './createTimers';

/** A +1 min that opened the app may arrive after the opening, and must find its timer. */
const PRESS_ARRIVES_MS = 500;

/** Returns a function that stops each timer whose alarm was ended by the system's own Stop. */
export const createSystemStops = (
  { services: { clock }, saved }: Context,
  timers: Timers,
  alertSync: AlertSync,
) =>
  async function followSystemStops() {
    const listed = await alertSync.list().catch(() => []);
    const stopped = listed.flatMap((alert) => (alert.status === 'stopped' ? alert : []));
    if (stopped.length === 0) return;
    await new Promise<void>((resolve) => clock.after(PRESS_ARRIVES_MS, resolve));
    for (const { timerId, fireAt } of stopped) {
      const timer = saved.store.getState().timers.find(({ id }) => id === timerId);
      if (Date.parse(timer?.endsAt ?? '') === fireAt) timers.move(timerId, 'stop');
    }
  };
