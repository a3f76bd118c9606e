import { act, screen } from '@testing-library/react-native';

import { fillField } from '../support/controls';
import { DROPOFF, PICKUP } from '../support/quotes';
import { advanceTime } from '../support/renderApp';

export const DUBAI = { lat: 25.2048, lng: 55.2708 };

export const SAVED_HOME = { id: 'place-1', kind: 'home', name: null, ...PICKUP, note: 'Gate 2' };

export function buildMatch(name, { lat, lng }) {
  const insideServiceArea = lng < 51;
  const label = `${name}, Riyadh`;
  return { lat, lng, name, area: 'Riyadh', label, kind: 'district', insideServiceArea };
}

export const buildResults = (...items) => ({ items, linkUnresolved: false });

function reverseGeocode({ query }) {
  const [lat, lng] = query.coordinates.split(',').map(Number);
  return buildMatch(lat === PICKUP.lat ? 'Al Olaya' : 'Al Wurud', { lat, lng });
}

export const PLACE_ROUTES = {
  'GET /places/reverse-geocode': reverseGeocode,
  'GET /places/search': buildResults(buildMatch('Al Aqiq', DROPOFF)),
};

export const DENIED_LOCATION = {
  getPermission: async () => 'denied',
  requestPermission: async () => 'denied',
};

export async function panMap(center) {
  act(() => screen.getByTestId('map').props.onPanStart());
  act(() => screen.getByTestId('map').props.onPanEnd(center));
  await advanceTime(50);
}

export async function searchFor(text) {
  await act(async () => screen.getByLabelText('Search or paste a map link').props.onFocus());
  await fillField('Search or paste a map link', text);
  await advanceTime(200);
  await advanceTime(50);
}

/** Returns a reply that the test sends when it chooses. */
export function deferReply() {
  let resolve;
  const promise = new Promise((resolvePromise) => (resolve = resolvePromise));
  async function send(reply) {
    resolve(reply);
    await advanceTime(50);
  }
  return { handler: () => promise, send };
}
