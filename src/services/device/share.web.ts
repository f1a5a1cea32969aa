import type { Device } from './types';

export const share: Device['share'] = async (text) => {
  // Most desktop browsers have no share sheet.
  if (!navigator.share) {
    await navigator.clipboard.writeText(text);
    return 'copied';
  }
  await navigator.share({ text }).catch((error: Error) => {
    if (error.name !== 'AbortError') throw error;
  });
  return 'shared';
};
