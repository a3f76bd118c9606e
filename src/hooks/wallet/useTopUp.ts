import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { toast } from 'sonner-native';

import { formatAmount } from '@/features/format/amount';
import { findAmountError, formatAmountInput, parseAmount } from '@/features/wallet/topUpAmount';
import { usePayment } from '@/hooks/payments/usePayment';
import { usePaymentMethod } from '@/hooks/payments/usePaymentMethod';
import { useServices } from '@/services/context';
import { getLoadError } from '@/store/api/queryResult';
import { useGetWalletQuery, useTopUpWalletMutation } from '@/store/api/walletApi';
import { useAppSelector } from '@/store/hooks';

const DEFAULT_AMOUNT_HALALAS = 10_000;

export function useTopUp(suggestedHalalas?: number) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { haptics } = useServices();
  const walletQuery = useGetWalletQuery();
  const wallet = walletQuery.data;
  const [topUpWallet] = useTopUpWalletMutation();
  const unfinishedHalalas = useAppSelector((state) => state.payments.attempts.topUp?.amountHalalas);
  const [amountText, setAmountText] = useState(
    formatAmountInput(suggestedHalalas ?? unfinishedHalalas ?? DEFAULT_AMOUNT_HALALAS),
  );
  const [failure, setFailure] = useState<string>();
  const amountHalalas = parseAmount(amountText);
  const paymentMethod = usePaymentMethod({ amountHalalas: amountHalalas ?? 0, allowWallet: false });
  const { makePayment, isPaying } = usePayment(paymentMethod);

  // The amount of an unfinished top-up already counts towards the cap, so it is not checked again.
  const isRetry = amountHalalas === unfinishedHalalas;
  const amountError = wallet && !isRetry ? findAmountError(amountHalalas, wallet, t) : undefined;

  // Above the keyboard, the message would cover the field that the customer is correcting.
  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () => setFailure(undefined));
    return () => subscription.remove();
  }, []);

  function finishTopUp(halalas: number, isRepeated: boolean) {
    haptics.play('success');
    const message = isRepeated ? 'wallet.topUp.addedOnce' : 'wallet.topUp.added';
    toast.success(t(message, { amount: formatAmount(halalas) }));
    if (navigation.isFocused()) navigation.goBack();
  }

  async function submitTopUp() {
    if (amountHalalas === null || amountError) return;
    setFailure(undefined);
    const outcome = await makePayment({
      scope: 'topUp',
      amountHalalas,
      async submitPayment(idempotencyKey, source) {
        if (!source) throw new Error('source is null, but the wallet cannot pay for a top-up');
        const topUpRequest = { amountHalalas, source };
        const result = await topUpWallet({
          'Idempotency-Key': idempotencyKey,
          topUpRequest,
        }).unwrap();
        return { payment: result.payment, value: result.repeated };
      },
    });
    if (outcome.status === 'succeeded') finishTopUp(amountHalalas, outcome.value);
    if (outcome.status === 'failed') {
      haptics.play('error');
      setFailure(outcome.message);
    }
  }

  return {
    wallet,
    loadError: getLoadError(walletQuery),
    reloadWallet: walletQuery.refetch,
    amountText,
    setAmountText,
    amountHalalas,
    amountError,
    paymentMethod,
    isPaying,
    failure,
    submitTopUp,
  };
}
