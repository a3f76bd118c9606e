import { randomUUID } from 'expo-crypto';

import { getRefusal } from '@/features/errors/apiError';

import { baseApi } from './api/baseApi';
import type {
  ApplePaySource,
  NewCardSource,
  PaymentResult,
  SavedCardSource,
} from './api/generated';
import { paymentsApi } from './api/paymentsApi';
import { attemptEnded, type AttemptScope, attemptStarted } from './slices/payments';
import type { AppThunk } from './types';

export type PaymentSource = ApplePaySource | NewCardSource | SavedCardSource;

export interface Submission<Value> {
  /** Null when the wallet paid. */
  payment: PaymentResult | null;
  value: Value;
}

interface AttemptRequest<Value> {
  scope: AttemptScope;
  amountHalalas: number;
  signature: string;
  submitPayment: (idempotencyKey: string) => Promise<Submission<Value>>;
}

// The server refuses with these before it looks at the key, so an earlier request may have worked.
const INCONCLUSIVE_STATUS_CODES = new Set([401, 429]);

export function isUndecided(payment: PaymentResult | null): boolean {
  return payment?.status === 'pending' || payment?.status === 'requires_action';
}

function isFinalRefusal(error: unknown): boolean {
  const status = getRefusal(error)?.status;
  return status !== undefined && status < 500 && !INCONCLUSIVE_STATUS_CODES.has(status);
}

/** Returns the key of the unfinished attempt with this signature, or a new one, once stored. */
const storeIdempotencyKey =
  ({ scope, amountHalalas, signature }: AttemptRequest<unknown>): AppThunk<Promise<string>> =>
  async (dispatch, getState, { flushStorage }) => {
    const attempt = getState().payments.attempts[scope];
    const isRetry = attempt?.signature === signature && attempt.amountHalalas === amountHalalas;
    const idempotencyKey = isRetry ? attempt.idempotencyKey : randomUUID();
    dispatch(attemptStarted([scope, { idempotencyKey, amountHalalas, signature }]));
    await flushStorage();
    return idempotencyKey;
  };

/** The server learns the result of 3-D Secure from the provider, never from the return URL. */
const verifyPayment =
  (paymentId: string, verificationUrl: string): AppThunk<Promise<PaymentResult>> =>
  async (dispatch, _, { services }) => {
    await services.verificationBrowser.open(verificationUrl);
    const options = { subscribe: false, forceRefetch: true };
    return dispatch(paymentsApi.endpoints.getPayment.initiate({ paymentId }, options)).unwrap();
  };

/** Submits a payment under a stored idempotency key, which is kept until the outcome is known. */
export const runPaymentAttempt =
  <Value>(request: AttemptRequest<Value>): AppThunk<Promise<Submission<Value>>> =>
  async (dispatch) => {
    const idempotencyKey = await dispatch(storeIdempotencyKey(request));
    try {
      const { payment: submitted, value } = await request.submitPayment(idempotencyKey);
      const payment = submitted?.verificationUrl
        ? await dispatch(verifyPayment(submitted.id, submitted.verificationUrl))
        : submitted;
      if (!isUndecided(payment)) dispatch(attemptEnded(request.scope));
      return { payment, value };
    } catch (error) {
      if (isFinalRefusal(error)) dispatch(attemptEnded(request.scope));
      throw error;
    } finally {
      dispatch(baseApi.util.invalidateTags(['Cards', 'Order', 'Wallet']));
    }
  };
