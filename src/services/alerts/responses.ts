import type { AlertResponse, TimerAlerts } from './types';

/** The tap that launches the app can arrive twice: as an event, and as the reason for the launch. */
const ECHO_MS = 3000;

const unheard: AlertResponse[] = [];
let handle = async (response: AlertResponse): Promise<void> => void unheard.push(response);
let last: (AlertResponse & { at: number }) | undefined;

/** Resolves when the app has acted on it. */
export async function reportResponse({ timerId, action }: AlertResponse): Promise<void> {
  const at = Date.now();
  const isEcho =
    last?.timerId === timerId && last.action === action && Math.abs(at - last.at) < ECHO_MS;
  if (isEcho) return;
  last = { timerId, action, at };
  await handle({ timerId, action });
}

export const onResponse: TimerAlerts['onResponse'] = (handler) => {
  handle = handler;
  for (const response of unheard.splice(0)) void handler(response);
};
