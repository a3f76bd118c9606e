import { openAuthSessionAsync } from 'expo-web-browser';
import { Platform, TurboModuleRegistry } from 'react-native';

import { httpCardTokenizer } from '@/services/cardTokenizer';
import { nativeVerificationBrowser } from '@/services/native/verificationBrowser';

jest.mock('expo-web-browser', () => ({ openAuthSessionAsync: jest.fn() }));

// The library's own JavaScript runs, on top of a fake of its native module.
const paymentsModule = { canMakePayments: async () => true, show: jest.fn(), complete: jest.fn() };
const getModule = TurboModuleRegistry.get;
jest
  .spyOn(TurboModuleRegistry, 'get')
  .mockImplementation((name) => (name === 'Payments' ? paymentsModule : getModule(name)));
const { nativeApplePay } = require('@/services/native/applePay');

const REQUEST = { merchantId: 'merchant.test', merchantName: 'Humula', amountHalalas: 13_225 };
const PAYMENT_DATA = '{"data":"encrypted","version":"EC_v1"}';
const CARD = { number: '4111111111111111', expiryMonth: 12, expiryYear: 2045, cvc: '123' };
const CONFIG = { tokenizerUrl: 'https://provider.test/tokens', publishableKey: 'key-1' };

const buildNativeError = (code) => Object.assign(new Error(code), { code });

test('Apple Pay is available only on iOS', async () => {
  expect(await nativeApplePay.isAvailable('merchant.test')).toBe(Platform.OS === 'ios');
});

if (Platform.OS === 'ios') {
  describe('the Apple Pay sheet', () => {
    beforeEach(() => {
      paymentsModule.show.mockResolvedValue(
        JSON.stringify({ token: { paymentData: PAYMENT_DATA } }),
      );
    });

    test('asks for riyals on mada, Visa or Mastercard', async () => {
      await nativeApplePay.requestPayment(REQUEST);

      const [methodData, details] = paymentsModule.show.mock.lastCall;
      expect(details.total).toEqual({
        label: 'Humula',
        amount: { currency: 'SAR', value: '132.25' },
      });
      expect(JSON.parse(methodData).supportedNetworks).toEqual([
        'PKPaymentNetworkMada',
        'PKPaymentNetworkVisa',
        'PKPaymentNetworkMasterCard',
      ]);
    });

    test("returns Apple's payment data", async () => {
      expect((await nativeApplePay.requestPayment(REQUEST)).paymentData).toBe(PAYMENT_DATA);
    });

    test('shows a decline as a failure', async () => {
      await (await nativeApplePay.requestPayment(REQUEST)).complete(false);

      expect(paymentsModule.complete).toHaveBeenLastCalledWith('fail');
    });

    test('resolves to null when it is closed', async () => {
      paymentsModule.show.mockRejectedValue(buildNativeError('payment_error'));

      expect(await nativeApplePay.requestPayment(REQUEST)).toBeNull();
    });

    test('rejects when it cannot open', async () => {
      paymentsModule.show.mockRejectedValue(buildNativeError('no_view_controller'));

      await expect(nativeApplePay.requestPayment(REQUEST)).rejects.toThrow('no_view_controller');
    });
  });
}

test("3-D Secure closes at the address of the server's return page", async () => {
  await nativeVerificationBrowser.open('https://bank.test');

  expect(openAuthSessionAsync.mock.lastCall.slice(0, 2)).toEqual([
    'https://bank.test',
    'humula://payment-return',
  ]);
});

test('the tokenizer sends the card to the provider with the publishable key', async () => {
  globalThis.fetch = jest.fn(async () => new Response('{"token":"tok_1"}'));

  const token = await httpCardTokenizer.tokenizeCard(CARD, CONFIG);

  const [url, { headers, body }] = fetch.mock.lastCall;
  expect([token, url, headers.Authorization]).toEqual([
    'tok_1',
    CONFIG.tokenizerUrl,
    'Bearer key-1',
  ]);
  expect(JSON.parse(body)).toEqual(CARD);
});

test('the tokenizer rejects a refusal', async () => {
  globalThis.fetch = async () => new Response('{}', { status: 401 });

  await expect(httpCardTokenizer.tokenizeCard(CARD, CONFIG)).rejects.toThrow('status 401');
});
