import type { StatsSink } from './types';

const TIMEOUT_MS = 10_000;

export const httpStatsSink = (url: string): StatsSink => ({
  send: (payload) =>
    fetch(url, {
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      body: JSON.stringify(payload),
      credentials: 'omit',
      // The page's address can name a timer.
      referrerPolicy: 'no-referrer',
      signal: AbortSignal.timeout(TIMEOUT_MS),
    }).then(
      ({ ok }) => ok,
      () => false,
    ),
});
