import { screen } from '@testing-library/react-native';

import { fillField, pressControl } from '../support/controls';
import { failConnection } from '../support/fakeServer';
import { DROPOFF, PICKUP, QUOTE } from '../support/quotes';
import { getCurrentScreenName, renderScreen } from '../support/renderApp';
import {
  buildMatch,
  buildResults,
  deferReply,
  DENIED_LOCATION,
  DUBAI,
  panMap,
  PLACE_ROUTES,
  searchFor,
} from './fixtures';

const NOTE_LABEL = 'Building, floor (optional)';
const AL_WURUD = { lat: 24.725, lng: 46.678 };

function renderPicker(params, { routes = {}, draft = {}, services = {} } = {}) {
  return renderScreen('LocationPicker', params, {
    routes: { ...PLACE_ROUTES, 'POST /quotes': QUOTE, ...routes },
    stored: { bookingDraft: draft },
    services,
  });
}

const renderPickup = (options = {}) => renderPicker({ stop: 'pickup' }, options);
const renderDropoff = (options = {}) =>
  renderPicker({ stop: 'dropoff' }, { draft: { pickup: PICKUP }, ...options });
const getContinueButton = () => screen.getByRole('button', { name: 'Continue' });
const getQuotedStops = (server) => server.getRequests('POST /quotes').at(-1).body;

describe('pin', () => {
  test('starts at the device position', async () => {
    const location = { getPermission: async () => 'granted', getPosition: async () => AL_WURUD };

    await renderPickup({ services: { location } });

    expect(screen.getByText('Al Wurud, Riyadh')).toBeOnTheScreen();
  });

  test('stays where the customer panned when the position arrives late', async () => {
    const position = deferReply();
    const location = { getPermission: async () => 'granted', getPosition: position.handler };
    await renderPickup({ services: { location } });
    await panMap(AL_WURUD);

    await position.send(DUBAI);

    expect(screen.getByTestId('map').props.focus).not.toEqual([DUBAI]);
    expect(screen.getByText('Al Wurud, Riyadh')).toBeOnTheScreen();
  });

  test('works with location denied', async () => {
    await renderPickup({ services: { location: DENIED_LOCATION } });

    await panMap(AL_WURUD);

    expect(getContinueButton()).toBeEnabled();
  });

  test('"Use my location" explains a timeout', async () => {
    const location = { getPermission: async () => 'granted', getPosition: async () => null };
    await renderPickup({ services: { location } });

    await pressControl('Use my location');

    expect(screen.getByText(/We could not find your location/)).toBeOnTheScreen();
  });

  test('an address that arrives after Continue still names the stop', async () => {
    const address = deferReply();
    await renderPickup({ routes: { 'GET /places/reverse-geocode': address.handler } });
    await pressControl('Continue');
    await pressControl('Choose on the map');

    await address.send(buildMatch('Al Olaya', PICKUP));

    expect(screen.getByRole('button', { name: 'From Al Olaya, Riyadh' })).toBeOnTheScreen();
  });

  test.each([
    ['outside Saudi Arabia', DUBAI, 'We only move inside Saudi Arabia'],
    ['199 m from the pickup', { ...PICKUP, lat: PICKUP.lat + 0.00179 }, /at least 200 m apart/],
  ])('a drop-off %s is refused', async (_, point, message) => {
    await renderDropoff();
    await pressControl('Choose on the map');

    await panMap({ lat: point.lat, lng: point.lng });

    expect(screen.getByText(message)).toBeOnTheScreen();
    expect(getContinueButton()).toBeDisabled();
  });
});

describe('search', () => {
  test('a late reply to earlier text is ignored', async () => {
    const earlierReply = deferReply();
    const { server } = await renderDropoff({
      routes: { 'GET /places/search': earlierReply.handler },
    });
    await searchFor('Al');
    server.setReply('GET /places/search', buildResults(buildMatch('Al Aqiq', DROPOFF)));
    await searchFor('Al Aqiq');

    await earlierReply.send(buildResults(buildMatch('Al Malaz', AL_WURUD)));

    expect(screen.getByText('Al Aqiq')).toBeOnTheScreen();
    expect(screen.queryByText('Al Malaz')).toBeNull();
  });

  test('a short link gets advice on what to paste', async () => {
    await renderDropoff({ routes: { 'GET /places/search': { items: [], linkUnresolved: true } } });

    await searchFor('https://maps.app.goo.gl/AbC123');

    expect(screen.getByText(/copy its coordinates/)).toBeOnTheScreen();
  });

  test('a failed search can be retried', async () => {
    const { server } = await renderDropoff({ routes: { 'GET /places/search': failConnection } });
    await searchFor('Aqiq');
    server.setReply('GET /places/search', PLACE_ROUTES['GET /places/search']);

    await pressControl('Try again');

    expect(screen.getByText('Al Aqiq')).toBeOnTheScreen();
  });
});

describe('stops', () => {
  test('the chosen result is quoted', async () => {
    const { server } = await renderDropoff();
    await searchFor('Aqiq');
    await pressControl(/^Al Aqiq/);

    await pressControl('Continue');

    expect(getQuotedStops(server).dropoff).toMatchObject({ lat: DROPOFF.lat, lng: DROPOFF.lng });
  });

  test('swapping exchanges the two points', async () => {
    const { server } = await renderDropoff({ draft: { pickup: PICKUP, dropoff: DROPOFF } });

    await pressControl('Swap pickup and drop-off');
    await pressControl('Continue');

    expect(getQuotedStops(server)).toMatchObject({
      pickup: { lat: DROPOFF.lat },
      dropoff: { lat: PICKUP.lat },
    });
  });

  test('editing the pickup returns to the drop-off', async () => {
    await renderDropoff({ draft: { pickup: PICKUP, dropoff: DROPOFF } });
    await pressControl('From Al Olaya, Riyadh');
    await panMap(AL_WURUD);
    await fillField(NOTE_LABEL, 'Third floor');

    await pressControl('Continue');

    expect(screen.getByRole('button', { name: 'From Al Wurud, Riyadh' })).toBeOnTheScreen();
  });

  test('going back with a typed note asks first', async () => {
    await renderPickup();
    await fillField(NOTE_LABEL, 'Third floor');

    await pressControl('Back');

    expect(screen.getByText('Discard what you wrote?')).toBeOnTheScreen();
    expect(getCurrentScreenName()).toBe('LocationPicker');
  });
});
