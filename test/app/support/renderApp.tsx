import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, render } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { App } from '@/App';
import { navigationRef } from '@/navigation/navigationRef';

import { startFakeServer } from './fakeServer';
import { createFakeServices } from './fakeServices';

export const advanceTime = (milliseconds) => act(() => jest.advanceTimersByTimeAsync(milliseconds));

/** Lets a request, its reply and the requests that follow from it finish. */
export async function settleRequests() {
  for (let step = 0; step < 4; step += 1) await advanceTime(20);
}

/** Stores a persisted slice as an earlier launch would have. */
function storeSlice(key, state) {
  const fields = Object.entries(state).map(([name, value]) => [name, JSON.stringify(value)]);
  return AsyncStorage.setItem(`persist:${key}`, JSON.stringify(Object.fromEntries(fields)));
}

/** Launches the whole app against a fake server and fake device services. */
export async function renderApp({ routes, services, token = 'token-1', stored = {} } = {}) {
  for (const [key, state] of Object.entries(stored)) await storeSlice(key, state);
  const server = startFakeServer(routes);
  const allServices = { ...createFakeServices({ token }), ...services };
  render(<App services={allServices} />);
  await settleRequests();
  return { server, services: allServices };
}

/** Launches the app as a returning customer, and opens one screen. */
export async function renderScreen(name, params, options = {}) {
  const stored = { session: { ownerId: 'customer-1' }, ...options.stored };
  const app = await renderApp({ ...options, stored });
  await act(async () => navigationRef.navigate(name, params));
  await advanceTime(50);
  return app;
}

export const getCurrentScreenName = () => navigationRef.getCurrentRoute()?.name;

export async function changeAppState(appState) {
  const listeners = AppState.addEventListener.mock.calls.filter(([name]) => name === 'change');
  await act(async () => listeners.forEach(([, listener]) => listener(appState)));
  await settleRequests();
}
