import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen } from '@testing-library/react-native';

import { fillField, pressControl } from '../support/controls';
import { buildRefusal, withholdReply } from '../support/fakeServer';
import { advanceTime, getCurrentScreenName, renderScreen } from '../support/renderApp';
import { buildPayment, enterCard, MADA_CARD, PAYMENT_ROUTES, WALLET } from './support';

const TOP_UP = 'POST /wallet/topup';
const buildReply = (payment = {}) => ({ payment: buildPayment(payment), repeated: false });
const UNCONFIRMED = buildRefusal(503, 'payment_unconfirmed');
const DECLINE = buildReply({ status: 'failed', failureMessage: 'Insufficient funds.' });
const VERIFICATION = { status: 'requires_action', verificationUrl: 'https://bank.test/verify' };

async function openTopUp({ routes = {}, params = undefined, ...options } = {}) {
  const allRoutes = { ...PAYMENT_ROUTES, [TOP_UP]: buildReply(), ...routes };
  const app = await renderScreen('TopUp', params, { ...options, routes: allRoutes });
  await advanceTime(50);
  return app;
}

const pressPay = () => pressControl(/^Pay/);
const listKeys = (server) =>
  server.getRequests(TOP_UP).map(({ headers }) => headers.get('Idempotency-Key'));
const countKeys = (server) => new Set(listKeys(server)).size;

function createApplePay(authorization) {
  return { isAvailable: async () => true, requestPayment: async () => authorization };
}

describe('amount', () => {
  test('a preset is sent in halalas', async () => {
    const { server } = await openTopUp();
    await pressControl('200', 'radio');

    await pressPay();

    expect(server.getRequests(TOP_UP)[0].body).toEqual({
      amountHalalas: 20_000,
      source: { type: 'saved_card', cardId: MADA_CARD.id },
    });
  });

  test('the suggestion from Review is filled in', async () => {
    await openTopUp({ params: { suggestedHalalas: 11_225 } });

    expect(screen.getByLabelText('Amount')).toHaveDisplayValue('112.25');
  });

  test.each([
    ['9.99', /minimum top-up is .10\.00/],
    ['2000.01', /maximum top-up is .2,000\.00/],
    ['1000.01', /You can add up to .1,000\.00/],
  ])('%s is refused before any call', async (amount, expectedMessage) => {
    const wallet = { ...WALLET, balanceHalalas: 300_000, pendingTopUpHalalas: 100_000 };
    const { server } = await openTopUp({ routes: { 'GET /wallet': wallet } });
    await fillField('Amount', amount);

    await pressPay();

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    expect(server.getRequests(TOP_UP)).toEqual([]);
  });

  test('paying is disabled while offline', async () => {
    const { services } = await openTopUp();

    await services.network.setConnected(false);

    expect(screen.getByRole('button', { name: /^Pay/ })).toBeDisabled();
  });
});

describe('idempotency key', () => {
  test('is in storage before the request is sent', async () => {
    let stored;
    const readStorage = async () => {
      stored = await AsyncStorage.getItem('persist:payments');
      return buildReply();
    };
    const { server } = await openTopUp({ routes: { [TOP_UP]: readStorage } });

    await pressPay();

    expect(stored).toContain(listKeys(server)[0]);
  });

  test('is sent once for a double tap', async () => {
    const { server } = await openTopUp();
    const button = screen.getByRole('button', { name: /^Pay/ });

    fireEvent.press(button);
    fireEvent.press(button);
    await advanceTime(100);

    expect(listKeys(server)).toHaveLength(1);
  });

  test.each([
    ['kept after a 503', UNCONFIRMED, 1],
    ['kept after a rate limit', buildRefusal(429, 'rate_limited'), 1],
    ['replaced after a decline', DECLINE, 2],
    ['replaced after a refusal', buildRefusal(422, 'wallet_cap_exceeded'), 2],
  ])('is %s', async (_, reply, expectedKeyCount) => {
    const { server } = await openTopUp({ routes: { [TOP_UP]: reply } });
    await pressPay();

    await pressPay();

    expect([listKeys(server).length, countKeys(server)]).toEqual([2, expectedKeyCount]);
  });

  test('is kept after a timeout', async () => {
    const { server } = await openTopUp({ routes: { [TOP_UP]: withholdReply } });
    await pressPay();
    await advanceTime(15_000);

    await pressPay();

    expect([listKeys(server).length, countKeys(server)]).toEqual([2, 1]);
  });

  test('is kept after a restart, with its amount', async () => {
    const firstLaunch = await openTopUp({ routes: { [TOP_UP]: UNCONFIRMED } });
    await fillField('Amount', '75');
    await pressPay();
    screen.unmount();

    const secondLaunch = await openTopUp();
    await pressPay();

    expect(listKeys(secondLaunch.server)).toEqual(listKeys(firstLaunch.server));
  });

  test('is replaced when the amount changes', async () => {
    const { server } = await openTopUp({ routes: { [TOP_UP]: UNCONFIRMED } });
    await pressPay();
    await fillField('Amount', '75');

    await pressPay();

    expect(countKeys(server)).toBe(2);
  });

  test('is replaced when the card changes', async () => {
    const { server } = await openTopUp({ routes: { [TOP_UP]: UNCONFIRMED } });
    await enterCard('4111111111111111');
    await pressPay();
    await enterCard('5555555555554444');

    await pressPay();

    expect(countKeys(server)).toBe(2);
  });
});

describe('new card', () => {
  test('only its token goes to our server', async () => {
    const { server } = await openTopUp();
    await enterCard();
    await pressControl(/Save this card/, 'switch');

    await pressPay();

    const [{ body }] = server.getRequests(TOP_UP);
    expect(body.source).toEqual({ type: 'new_card', token: 'tok_1', save: true });
  });

  test('an incomplete form shows its errors and is not tokenized', async () => {
    const { services } = await openTopUp();
    await enterCard('4111');

    await pressPay();

    expect(screen.getByText('Check the card number')).toBeOnTheScreen();
    expect(services.cardTokenizer.tokenizeCard).not.toHaveBeenCalled();
  });

  test('a tokenizer failure says that nothing was charged', async () => {
    const { services } = await openTopUp();
    services.cardTokenizer.tokenizeCard.mockRejectedValue(new Error('timeout'));
    await enterCard();

    await pressPay();

    expect(screen.getByText(/nothing was charged/)).toBeOnTheScreen();
  });

  test("a decline shows the provider's message and keeps the form", async () => {
    await openTopUp({ routes: { [TOP_UP]: DECLINE } });
    await enterCard();

    await pressPay();

    expect(screen.getByText('Insufficient funds.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Card number')).toHaveDisplayValue('4111 1111 1111 1111');
  });

  test('neither its number nor its token is stored with an unfinished attempt', async () => {
    await openTopUp({ routes: { [TOP_UP]: UNCONFIRMED } });
    await enterCard();

    await pressPay();

    const storage = JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));
    expect(storage).toContain('idempotencyKey');
    expect(storage).not.toMatch(/4111 ?1111|tok_1/);
  });
});

describe('3-D Secure', () => {
  const openWithVerification = (result) =>
    openTopUp({
      routes: {
        [TOP_UP]: buildReply(VERIFICATION),
        'GET /payments/payment-1': buildPayment(result),
      },
    });

  test('succeeds when the server says so', async () => {
    const { services } = await openWithVerification({ status: 'captured' });

    await pressPay();

    expect(services.verificationBrowser.open).toHaveBeenCalledWith(VERIFICATION.verificationUrl);
    expect(getCurrentScreenName()).not.toBe('TopUp');
  });

  test('that was closed early is resumed with the same key', async () => {
    const { server } = await openWithVerification(VERIFICATION);
    await pressPay();
    expect(screen.getByText(/has not verified the payment/)).toBeOnTheScreen();

    await pressPay();

    expect([listKeys(server).length, countKeys(server)]).toEqual([2, 1]);
  });
});

describe('Apple Pay', () => {
  test('is not offered on a device without it', async () => {
    await openTopUp();

    expect(screen.queryByText('Apple Pay')).toBeNull();
  });

  test('closing the sheet sends nothing and shows no error', async () => {
    const { server } = await openTopUp({ services: { applePay: createApplePay(null) } });
    await pressControl(/Apple Pay/, 'radio');

    await pressPay();

    expect(server.getRequests(TOP_UP)).toEqual([]);
    expect(screen.queryByText(/nothing was charged/)).toBeNull();
  });

  test.each([
    [true, buildReply()],
    [false, DECLINE],
  ])('the sheet is told that success is %s', async (expected, reply) => {
    const complete = jest.fn(async () => undefined);
    const applePay = createApplePay({ paymentData: '{}', complete });
    await openTopUp({ routes: { [TOP_UP]: reply }, services: { applePay } });
    await pressControl(/Apple Pay/, 'radio');

    await pressPay();

    expect(complete).toHaveBeenCalledWith(expected);
  });
});

describe('preselection', () => {
  const storeLastMethod = (topUp) => ({ payments: { attempts: {}, lastMethods: { topUp } } });

  test('the last used card is selected', async () => {
    const newerCard = { id: 'card-2', brand: 'visa', last4: '1111' };

    await openTopUp({
      routes: { 'GET /cards': { items: [newerCard, MADA_CARD] } },
      stored: storeLastMethod({ type: 'saved_card', cardId: MADA_CARD.id }),
    });

    expect(screen.getByRole('radio', { name: /1010/ })).toBeChecked();
  });

  test('a deleted card gives way to another method', async () => {
    await openTopUp({ stored: storeLastMethod({ type: 'saved_card', cardId: 'deleted' }) });

    expect(screen.getByRole('radio', { name: /1010/ })).toBeChecked();
  });

  test('a new card can pay although the saved ones did not load', async () => {
    await openTopUp({ routes: { 'GET /cards': buildRefusal(500, 'internal_error') } });

    expect(screen.getByText('Some of your ways to pay did not load.')).toBeOnTheScreen();
    expect(screen.getByRole('radio', { name: /New card/ })).toBeChecked();
  });
});
