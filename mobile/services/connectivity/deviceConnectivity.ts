import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';

import type { Connectivity } from './Connectivity';

export const deviceConnectivity: Connectivity = {
  addListener(listener) {
    // An undefined isConnected counts as online: a failed request can be resent, but a disabled Start cannot be tapped.
    const reportState = (state: NetworkState): void => listener(state.isConnected !== false);
    void getNetworkStateAsync().then(reportState);
    const subscription = addNetworkStateListener(reportState);
    return () => subscription.remove();
  },
};
