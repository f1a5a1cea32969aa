import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';
import type { Network } from './types';

export const network: Network = {
  watch(listener) {
    let lastConnection: string | undefined;

    // Android repeats the state whenever the signal strength changes. Reachability is part of a
    // connection (it turns true after a Wi-Fi login) but not of being online, so that a server
    // on the local network still answers.
    const report = ({ type, isConnected, isInternetReachable }: NetworkState) => {
      const connection = [type, isConnected, isInternetReachable].join();
      if (connection === lastConnection) return;
      lastConnection = connection;
      listener(isConnected !== false);
    };
    const reportFirst = (state: NetworkState) => {
      if (lastConnection === undefined) report(state);
    };

    const subscription = addNetworkStateListener(report);
    getNetworkStateAsync().then(reportFirst, () => reportFirst({}));
    return () => subscription.remove();
  },
};
