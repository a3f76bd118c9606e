import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { getErrorMessage } from '@/features/errors/apiError';
import type { PaymentSelection } from '@/features/payments/selection';
import { useAppDispatch } from '@/store/hooks';
import {
  isUndecided,
  type PaymentSource,
  runPaymentAttempt,
  type Submission,
} from '@/store/paymentAttempts';
import { type AttemptScope, methodUsed } from '@/store/slices/payments';

import type { PaymentMethodState } from './usePaymentMethod';
import { usePaymentSource } from './usePaymentSource';

interface PaymentRequest<Value> {
  scope: AttemptScope;
  amountHalalas: number;
  /** Describes the purchase. A change replaces the idempotency key. */
  details?: string;
  /** Sends the request, and throws its API error. `source` is null for the wallet. */
  submitPayment: (
    idempotencyKey: string,
    source: PaymentSource | null,
  ) => Promise<Submission<Value>>;
}

type PaymentOutcome<Value> =
  | { status: 'succeeded'; value: Value }
  | { status: 'cancelled' }
  | { status: 'failed'; message: string; error?: unknown };

/** Pays with the selected method, from the card form or sheet to the end of 3-D Secure. */
export function usePayment({ selection, selectMethod, purpose, cardForm }: PaymentMethodState) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const collectSource = usePaymentSource(cardForm);
  const [isPaying, setIsPaying] = useState(false);
  // State would not stop a second tap within the same frame.
  const isPayingRef = useRef(false);

  function convertToOutcome<Value>({ payment, value }: Submission<Value>): PaymentOutcome<Value> {
    if (!payment || payment.status === 'authorized' || payment.status === 'captured') {
      return { status: 'succeeded', value };
    }
    const fallback = t(
      isUndecided(payment) ? 'payments.errors.unverified' : 'payments.errors.failed',
    );
    return { status: 'failed', message: payment.failureMessage ?? fallback };
  }

  async function payWithMethod<Value>(
    method: PaymentSelection,
    { scope, amountHalalas, details, submitPayment }: PaymentRequest<Value>,
  ): Promise<PaymentOutcome<Value>> {
    const collected = await collectSource(method, amountHalalas);
    if (!collected) return { status: 'cancelled' };
    Keyboard.dismiss();
    // Before the request, so that a retry after a restart has the same method, and so the same key.
    dispatch(methodUsed([purpose, method]));

    const attempt = runPaymentAttempt({
      scope,
      amountHalalas,
      signature: JSON.stringify([method, collected.cardLast4, details]),
      submitPayment: (idempotencyKey) => submitPayment(idempotencyKey, collected.source),
    });
    const outcome = await dispatch(attempt).then(
      convertToOutcome,
      (error: unknown) =>
        ({ status: 'failed', message: getErrorMessage(error, t), error }) as const,
    );
    const isSuccess = outcome.status === 'succeeded';
    if (isSuccess && method.type === 'new_card' && cardForm.shouldSave) {
      dispatch(methodUsed([purpose, { type: 'saved_card' }]));
    }
    // The sheet can have timed out, and its state must not hide the payment's result.
    collected.completeSheet?.(isSuccess).catch(console.error);
    return outcome;
  }

  async function makePayment<Value>(
    request: PaymentRequest<Value>,
  ): Promise<PaymentOutcome<Value>> {
    if (!selection || isPayingRef.current) return { status: 'cancelled' };
    isPayingRef.current = true;
    setIsPaying(true);
    selectMethod(selection);
    try {
      return await payWithMethod(selection, request);
    } catch {
      return { status: 'failed', message: t('payments.errors.notStarted') };
    } finally {
      isPayingRef.current = false;
      setIsPaying(false);
    }
  }

  return { makePayment, isPaying };
}
