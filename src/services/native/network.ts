import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';

import type { NetworkService } from '../types';

export const nativeNetwork: NetworkService = {
  isConnected: async () => (await getNetworkStateAsync()).isConnected !== false,
  onChange(listener) {
    const subscription = addNetworkStateListener((state) => listener(state.isConnected !== false));
    return () => subscription.remove();
  },
};
