import type { Device } from './types';

let uses24Hours: boolean | undefined;

const randomHex = (digits: number) =>
  Array.from(crypto.getRandomValues(new Uint8Array(digits)), (byte) =>
    (byte % 16).toString(16),
  ).join('');

export const device: Device = {
  // crypto.randomUUID is missing over plain HTTP, which is how a phone reaches the dev server.
  uuid: () => `${randomHex(8)}-${randomHex(4)}-4${randomHex(3)}-a${randomHex(3)}-${randomHex(12)}`,

  // Intl would do it too, but its first use takes a tenth of start-up.
  region: () => /-([A-Z]{2})\b/.exec(navigator.language)?.[1] ?? null,

  uses24HourClock: () =>
    (uses24Hours ??= !new Intl.DateTimeFormat([], { hour: 'numeric' }).resolvedOptions().hour12),

  // Only WebKit has `standalone`, and on a Mac its tabs have notifications.
  needsHomeScreen: () =>
    'standalone' in navigator && !navigator.standalone && typeof Notification === 'undefined',

  async share(text) {
    // Most desktop browsers have no share sheet.
    if (!navigator.share) {
      await navigator.clipboard.writeText(text);
      return 'copied';
    }
    await navigator.share({ text }).catch((error: Error) => {
      if (error.name !== 'AbortError') throw error;
    });
    return 'shared';
  },
};
