import { fillField, pressControl } from '../support/controls';

export const WALLET = {
  balanceHalalas: 2_000,
  pendingTopUpHalalas: 0,
  minTopUpHalalas: 1_000,
  maxTopUpHalalas: 200_000,
  capHalalas: 500_000,
};

export const MADA_CARD = { id: 'card-1', brand: 'mada', last4: '1010' };

export const PAYMENT_ROUTES = {
  'GET /wallet': WALLET,
  'GET /wallet/transactions': { items: [], nextCursor: null },
  'GET /cards': { items: [MADA_CARD] },
  'GET /payments/config': {
    tokenizerUrl: 'http://provider.test/tokens',
    publishableKey: 'publishable-key',
    applePayMerchantId: 'merchant.test',
  },
};

export const buildPayment = (overrides = {}) => ({
  id: 'payment-1',
  status: 'captured',
  amountHalalas: 10_000,
  verificationUrl: null,
  failureMessage: null,
  ...overrides,
});

export async function enterCard(number = '4111111111111111') {
  await pressControl(/New card/, 'radio');
  await fillField('Card number', number);
  await fillField('Expiry date', '1245');
  await fillField('CVC', '123');
}
