import type { Network } from '@/services/network/types';

export function manualNetwork(online = true) {
  const listeners = new Set<(online: boolean) => void>();
  const network: Network = {
    watch(listener) {
      listeners.add(listener);
      listener(online);
      return () => void listeners.delete(listener);
    },
  };
  return {
    ...network,
    report(isOnline: boolean) {
      online = isOnline;
      listeners.forEach((listener) => listener(online));
    },
  };
}
