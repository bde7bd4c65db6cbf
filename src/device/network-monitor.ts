import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';

import type { NetworkMonitor } from '@/services/services';

/** Ignores `isInternetReachable`: the server may be on a private network, and requests will tell. */
export const networkMonitor: NetworkMonitor = {
  subscribe(listener) {
    const reportState = ({ isConnected }: NetworkState) => listener(isConnected !== false);
    getNetworkStateAsync().then(reportState, () => undefined);
    const subscription = addNetworkStateListener(reportState);
    return () => subscription.remove();
  },
};
