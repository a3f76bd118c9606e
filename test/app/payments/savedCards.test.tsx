import { screen } from '@testing-library/react-native';

import { pressControl } from '../support/controls';
import { buildRefusal } from '../support/fakeServer';
import { renderScreen } from '../support/renderApp';
import { PAYMENT_ROUTES } from './support';

const DELETE = 'DELETE /cards/card-1';

const openCards = (reply) =>
  renderScreen('SavedCards', undefined, { routes: { ...PAYMENT_ROUTES, [DELETE]: reply } });

test('a card is deleted only after confirmation', async () => {
  const { server } = await openCards({});
  await pressControl(/^Delete .mada/);
  expect(server.getRequests(DELETE)).toHaveLength(0);
  server.setReply('GET /cards', { items: [] });

  await pressControl('Delete card');

  expect(screen.getByText('No saved cards')).toBeOnTheScreen();
});

test('a failed deletion is explained in the dialog', async () => {
  await openCards(buildRefusal(503, 'service_unavailable', 'The service is unavailable.'));
  await pressControl(/^Delete .mada/);

  await pressControl('Delete card');

  expect(screen.getByText('The service is unavailable.')).toBeOnTheScreen();
});
