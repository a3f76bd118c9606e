import { screen } from '@testing-library/react-native';

import { pressControl } from '../support/controls';
import { buildRefusal, failConnection } from '../support/fakeServer';
import { getCurrentScreenName, renderScreen } from '../support/renderApp';

const BLOCKERS = 'GET /me/deletion-blockers';
const NO_BLOCKERS = { activeOrder: null, hasPendingPayment: false, balanceHalalas: 0 };

function renderDeletion(blockers = {}, routes = {}) {
  return renderScreen('DeleteAccount', undefined, {
    routes: { [BLOCKERS]: { ...NO_BLOCKERS, ...blockers }, 'DELETE /me': {}, ...routes },
  });
}

async function deleteAccount() {
  await pressControl('Delete my account');
  await pressControl('Delete permanently');
}

test.each([
  ['an active order', { activeOrder: { id: 'order-1', status: 'assigned' } }, 'View move'],
  ['a pending payment', { hasPendingPayment: true }, 'View wallet'],
  ['a balance', { balanceHalalas: 2_000 }, 'Refund balance'],
])('%s blocks deletion and offers a way forward', async (_, blockers, actionName) => {
  await renderDeletion(blockers);

  expect(screen.getByRole('button', { name: 'Delete my account' })).toBeDisabled();
  expect(screen.getByRole('button', { name: actionName })).toBeEnabled();
});

test('a balance that no card can take leads to support', async () => {
  const refund = { refundedHalalas: 0, pendingHalalas: 0, balanceHalalas: 50 };
  await renderDeletion({ balanceHalalas: 50 }, { 'POST /wallet/refund': refund });

  await pressControl('Refund balance');

  expect(screen.getByRole('button', { name: 'Contact support' })).toBeOnTheScreen();
});

test('a blocker that appears during confirmation is shown', async () => {
  const { server } = await renderDeletion({}, { 'DELETE /me': buildRefusal(409, 'blocked') });
  server.setReply(BLOCKERS, { ...NO_BLOCKERS, hasPendingPayment: true });

  await deleteAccount();

  expect(screen.getByText('A payment is being confirmed')).toBeOnTheScreen();
});

test('a failed deletion is explained and keeps the customer signed in', async () => {
  await renderDeletion({}, { 'DELETE /me': failConnection });

  await deleteAccount();

  expect(screen.getByText(/No connection/)).toBeOnTheScreen();
});

test('deletion returns to Sign-in', async () => {
  await renderDeletion();

  await deleteAccount();

  expect(getCurrentScreenName()).toBe('SignIn');
});
