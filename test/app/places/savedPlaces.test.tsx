import { screen } from '@testing-library/react-native';

import { fillField, pressControl, pressLastControl } from '../support/controls';
import { buildRefusal, delayReply } from '../support/fakeServer';
import { advanceTime, getCurrentScreenName, renderScreen } from '../support/renderApp';
import { PLACE_ROUTES, SAVED_HOME } from './fixtures';

jest.mock('expo-crypto', () => ({ randomUUID: () => 'place-2' }));

const NAME_LABEL = 'Name, such as Warehouse';

/** Renders the list against a server that keeps the places it is sent. */
function renderSavedPlaces(initialPlaces = []) {
  let items = initialPlaces;
  const routes = {
    ...PLACE_ROUTES,
    'GET /saved-places': () => ({ items }),
    'PUT /saved-places/place-2': ({ body }) =>
      (items = [...items, { id: 'place-2', ...body }]).at(-1),
    'DELETE /saved-places/place-1': () => {
      items = [];
      return new Response(null, { status: 204 });
    },
  };
  return renderScreen('SavedPlaces', undefined, { routes });
}

test('a saved place is listed with its note', async () => {
  await renderSavedPlaces();
  await pressControl('Add place');
  await fillField(NAME_LABEL, 'Warehouse');
  await fillField('Building, floor (optional)', 'Dock 4');

  await pressControl('Save place');

  expect(screen.getByText('Al Olaya, Riyadh · Dock 4')).toBeOnTheScreen();
});

test('a place without a name is not sent', async () => {
  const { server } = await renderSavedPlaces();
  await pressControl('Add place');

  await pressControl('Save place');

  expect(screen.getByText('Give this place a name.')).toBeOnTheScreen();
  expect(server.getRequests('PUT /saved-places/place-2')).toEqual([]);
});

test('a refused save shows the reason and stays on the form', async () => {
  const { server } = await renderSavedPlaces();
  server.setReply('PUT /saved-places/place-2', buildRefusal(409, 'limit', 'Delete one first.'));
  await pressControl('Add place');
  await fillField(NAME_LABEL, 'Warehouse');

  await pressControl('Save place');

  expect(screen.getByText('Delete one first.')).toBeOnTheScreen();
  expect(getCurrentScreenName()).toBe('SavePlace');
});

test('saving is disabled offline', async () => {
  const { services } = await renderSavedPlaces();
  await pressControl('Add place');

  await services.network.setConnected(false);

  expect(screen.getByRole('button', { name: 'Save place' })).toBeDisabled();
});

test('a deleted place leaves the list', async () => {
  await renderSavedPlaces([SAVED_HOME]);
  await pressControl('Delete Home');

  await pressControl('Delete');

  expect(screen.queryByText('Al Olaya, Riyadh · Gate 2')).toBeNull();
});

test('a save that finishes after the customer has left closes no other screen', async () => {
  const { server } = await renderSavedPlaces();
  server.setReply('PUT /saved-places/place-2', delayReply(SAVED_HOME, 1_000));
  await pressControl(/^Home/);
  await pressControl('Save place');
  await pressLastControl('Back');

  await advanceTime(1_000);

  expect(getCurrentScreenName()).toBe('SavedPlaces');
});
