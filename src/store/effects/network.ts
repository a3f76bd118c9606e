import { AppState } from 'react-native';

import { baseApi } from '../api/baseApi';
import { profileApi } from '../api/profileApi';
import { connectivityChanged } from '../slices/network';
import type { Effect } from '../types';

const PROBE_INTERVAL_MS = 5_000;

/** The device's signal is only a hint: any reply from the server also means online. */
export const monitorNetwork: Effect = ({ dispatch, getState, services, startListening }) => {
  const { onFocus, onFocusLost, onOnline } = baseApi.internalActions;
  const reportConnectivity = (isOnline: boolean) => dispatch(connectivityChanged(isOnline));
  const checkDevice = () => void services.network.isConnected().then(reportConnectivity);
  checkDevice();

  const appStateSubscription = AppState.addEventListener('change', (appState) => {
    if (appState === 'active') checkDevice();
    dispatch(appState === 'active' ? onFocus() : onFocusLost());
  });

  const probeTimer = setInterval(() => {
    const { network, session } = getState();
    if (network.isOnline || !session.token) return;
    const options = { subscribe: false, forceRefetch: true };
    void dispatch(profileApi.endpoints.getProfile.initiate(undefined, options));
  }, PROBE_INTERVAL_MS);

  let lastRefetchTime = 0;
  return [
    services.network.onChange(reportConnectivity),
    startListening({
      predicate: (_, state, previous) => state.network.isOnline && !previous.network.isOnline,
      effect() {
        // If one endpoint keeps failing while others answer, refetching at once would never end.
        if (Date.now() - lastRefetchTime < PROBE_INTERVAL_MS / 2) return;
        lastRefetchTime = Date.now();
        dispatch(onOnline());
      },
    }),
    () => appStateSubscription.remove(),
    () => clearInterval(probeTimer),
  ];
};
