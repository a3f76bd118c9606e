import { useTranslation } from 'react-i18next';

import type { PaymentSelection } from '@/features/payments/selection';
import { useServices } from '@/services/context';
import { paymentsApi } from '@/store/api/paymentsApi';
import { useAppDispatch } from '@/store/hooks';
import type { PaymentSource } from '@/store/paymentAttempts';

import type { CardFormState } from './useCardForm';

interface CollectedSource {
  /** Null for the wallet. */
  source: PaymentSource | null;
  /** Tells a retry with the same card from a change of card. */
  cardLast4?: string;
  /** Reports the result to the Apple Pay sheet. */
  completeSheet?: (isSuccess: boolean) => Promise<void>;
}

/** Returns a function that tokenizes the card or shows the Apple Pay sheet, as selected. */
export function usePaymentSource(cardForm: CardFormState) {
  const { t } = useTranslation();
  const { applePay, cardTokenizer } = useServices();
  const dispatch = useAppDispatch();

  function loadConfig() {
    const { getPaymentConfig } = paymentsApi.endpoints;
    return dispatch(getPaymentConfig.initiate(undefined, { subscribe: false })).unwrap();
  }

  async function collectCard(): Promise<CollectedSource | null> {
    const card = cardForm.validateCard();
    if (!card) return null;
    const token = await cardTokenizer.tokenizeCard(card, await loadConfig());
    return {
      source: { type: 'new_card', token, save: cardForm.shouldSave },
      cardLast4: card.number.slice(-4),
    };
  }

  async function collectApplePay(amountHalalas: number): Promise<CollectedSource | null> {
    const { applePayMerchantId: merchantId } = await loadConfig();
    if (!merchantId) throw new Error('applePayMerchantId is not configured on the server');
    const merchantName = t('common.appName');
    const sheet = await applePay.requestPayment({ merchantId, merchantName, amountHalalas });
    if (!sheet) return null;
    return {
      source: { type: 'apple_pay', paymentData: sheet.paymentData },
      completeSheet: sheet.complete,
    };
  }

  /** Resolves to null if the card form is invalid or the customer closes the sheet. */
  return async function collectSource(
    selection: PaymentSelection,
    amountHalalas: number,
  ): Promise<CollectedSource | null> {
    if (selection.type === 'saved_card') return { source: selection };
    if (selection.type === 'new_card') return collectCard();
    if (selection.type === 'apple_pay') return collectApplePay(amountHalalas);
    return { source: null };
  };
}
