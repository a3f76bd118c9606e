import {
  PaymentComplete,
  PaymentMethodNameEnum,
  PaymentRequest,
  SupportedNetworkEnum,
} from '@rnw-community/react-native-payments';

import type { ApplePayRequest, ApplePayService } from '../payments';

// The module's iOS code rejects with this code only when the customer closes the sheet.
const CANCELLATION_CODE = 'payment_error';

function buildRequest({ merchantId, merchantName, amountHalalas }: ApplePayRequest) {
  const data = {
    merchantIdentifier: merchantId,
    countryCode: 'SA',
    currencyCode: 'SAR',
    supportedNetworks: [
      SupportedNetworkEnum.Mada,
      SupportedNetworkEnum.Visa,
      SupportedNetworkEnum.Mastercard,
    ],
  };
  const amount = { currency: 'SAR', value: (amountHalalas / 100).toFixed(2) };
  return new PaymentRequest([{ supportedMethods: PaymentMethodNameEnum.ApplePay, data }], {
    total: { label: merchantName, amount },
  });
}

function isCancellation(error: unknown): boolean {
  return error instanceof Error && 'code' in error && error.code === CANCELLATION_CODE;
}

export const nativeApplePay: ApplePayService = {
  async isAvailable(merchantId) {
    // The module can check the device only through a request, whose total it then ignores.
    const request = buildRequest({ merchantId, merchantName: merchantId, amountHalalas: 100 });
    return request.canMakePayment();
  },

  async requestPayment(request) {
    try {
      const response = await buildRequest(request).show();
      return {
        paymentData: JSON.stringify(response.details.applePayToken.paymentData),
        complete: (isSuccess) =>
          response.complete(isSuccess ? PaymentComplete.SUCCESS : PaymentComplete.FAIL),
      };
    } catch (error) {
      if (isCancellation(error)) return null;
      throw error;
    }
  },
};
