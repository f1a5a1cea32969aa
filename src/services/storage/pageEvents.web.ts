import type { KeyValueStorage } from './types';

export const onOutsideChange: KeyValueStorage['onOutsideChange'] = (listener) => {
  const report = ({ key }: StorageEvent) => key && listener(key);
  window.addEventListener('storage', report);
  return () => window.removeEventListener('storage', report);
};

export const onClosing: KeyValueStorage['onClosing'] = (listener) =>
  window.addEventListener('pagehide', listener);
