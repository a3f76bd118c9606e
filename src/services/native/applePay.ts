import type { ApplePayService } from '../payments';

/** Android's. iOS loads applePay.ios.ts, which keeps its library out of the Android bundle. */
export const nativeApplePay: ApplePayService = {
  isAvailable: () => Promise.resolve(false),
  requestPayment: () => Promise.reject(new Error('Apple Pay is available only on iOS')),
};
