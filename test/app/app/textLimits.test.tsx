import { screen } from '@testing-library/react-native';

import { PLACE_ROUTES } from '../places/fixtures';
import { fillField, pressControl } from '../support/controls';
import { buildAssignedOrder, buildCompletedOrder, buildOrderRoutes } from '../support/orders';
import { renderScreen } from '../support/renderApp';
import { getButton, renderVehicleChoice } from '../vehicles/renderVehicleChoice';

const NOTE_LABEL = 'Building, floor (optional)';

const renderPicker = () =>
  renderScreen('LocationPicker', { stop: 'pickup' }, { routes: PLACE_ROUTES });

const renderOrderScreen = (name, order) =>
  renderScreen(name, { orderId: order.id }, { routes: buildOrderRoutes(order) });

test('a pasted text over the limit is kept whole, with an error', async () => {
  await renderPicker();

  await fillField(NOTE_LABEL, 'a'.repeat(201));

  expect(screen.getByLabelText(NOTE_LABEL)).not.toHaveProp('maxLength');
  expect(screen.getByText('Too long. The limit is 200 characters.')).toBeOnTheScreen();
});

test('an emoji counts as one character', async () => {
  await renderPicker();

  await fillField(NOTE_LABEL, '🚚'.repeat(200));

  expect(getButton('Continue')).toBeEnabled();
});

describe('a text over the limit cannot be sent', () => {
  test('as a note', async () => {
    await renderPicker();

    await fillField(NOTE_LABEL, 'a'.repeat(201));

    expect(getButton('Continue')).toBeDisabled();
  });

  test('as an item description', async () => {
    await renderVehicleChoice({ draft: { itemDescription: 'a'.repeat(501) } });

    expect(getButton(/^Continue/)).toBeDisabled();
  });

  test('as a review', async () => {
    await renderOrderScreen('Rate', buildCompletedOrder());
    await pressControl('5 stars', 'radio');

    await fillField('Add a review (optional)', 'a'.repeat(501));

    expect(getButton('Submit rating')).toBeDisabled();
  });

  test('as a report', async () => {
    await renderOrderScreen('ReportProblem', buildCompletedOrder());

    await fillField('What happened?', 'a'.repeat(1_001));

    expect(getButton('Send report')).toBeDisabled();
  });

  test('as a reason for cancelling', async () => {
    await renderOrderScreen('Tracking', buildAssignedOrder());
    await pressControl('Cancel');
    await pressControl('Other', 'radio');

    await fillField('Tell us why', 'a'.repeat(201));

    expect(getButton('Cancel order')).toBeDisabled();
  });
});
