import type { AlertResponse, TimerAlerts } from './types';

/** The tap that launches the app can arrive twice: as an event, and as the reason for the launch. */
const ECHO_MS = 3000;

const listeners = new Set<(response: AlertResponse) => void>();
const unheard: AlertResponse[] = [];
let last: (AlertResponse & { at: number }) | undefined;

export function reportResponse({ timerId, action }: AlertResponse): void {
  const at = performance.now();
  if (last?.timerId === timerId && last.action === action && at - last.at < ECHO_MS) return;
  last = { timerId, action, at };

  if (listeners.size === 0) unheard.push({ timerId, action });
  listeners.forEach((listener) => listener({ timerId, action }));
}

/** A tap that came while nobody listened goes to the next listener. */
export const onResponse: TimerAlerts['onResponse'] = (listener) => {
  listeners.add(listener);
  unheard.splice(0).forEach((response) => listener(response));
  return () => void listeners.delete(listener);
};
