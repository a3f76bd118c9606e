import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { MethodPreference } from '@/features/payments/selection';

import { draftReplaced } from './bookingDraft';
import { userDataCleared } from './session';

export type AttemptScope = 'order' | 'repayment' | 'topUp';
export type PaymentPurpose = 'order' | 'topUp';

/** A request that was or may have been sent, and whose outcome the app has not seen. */
interface PaymentAttempt {
  idempotencyKey: string;
  amountHalalas: number;
  /** Identifies the method and the purchase. It contains no card number or token. */
  signature: string;
}

interface PaymentsState {
  attempts: Partial<Record<AttemptScope, PaymentAttempt>>;
  lastMethods: Partial<Record<PaymentPurpose, MethodPreference>>;
}

const initialState: PaymentsState = { attempts: {}, lastMethods: {} };

export const paymentsSlice = createSlice({
  name: 'payments',
  initialState,
  reducers: {
    attemptStarted(state, { payload }: PayloadAction<[AttemptScope, PaymentAttempt]>) {
      const [scope, attempt] = payload;
      state.attempts[scope] = attempt;
    },
    attemptEnded(state, { payload: scope }: PayloadAction<AttemptScope>) {
      delete state.attempts[scope];
    },
    methodUsed(state, { payload }: PayloadAction<[PaymentPurpose, MethodPreference]>) {
      const [purpose, method] = payload;
      state.lastMethods[purpose] = method;
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(userDataCleared, () => initialState)
      // Otherwise booking the same move again would return the earlier order.
      .addCase(draftReplaced, (state) => {
        delete state.attempts.order;
      }),
});

export const { attemptEnded, attemptStarted, methodUsed } = paymentsSlice.actions;
