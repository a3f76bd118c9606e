import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { chooseMethod, type PaymentSelection } from '@/features/payments/selection';
import { suggestTopUp } from '@/features/wallet/topUpAmount';
import { useListCardsQuery } from '@/store/api/paymentsApi';
import { useGetWalletQuery } from '@/store/api/walletApi';
import { useAppSelector } from '@/store/hooks';
import type { PaymentPurpose } from '@/store/slices/payments';

import { useApplePayAvailability } from './useApplePayAvailability';
import { useCardForm } from './useCardForm';

interface PaymentMethodOptions {
  amountHalalas: number;
  allowWallet: boolean;
}

export type PaymentMethodState = ReturnType<typeof usePaymentMethod>;

/** The ways to pay `amountHalalas`, with the last used one preselected. */
export function usePaymentMethod({ amountHalalas, allowWallet }: PaymentMethodOptions) {
  const navigation = useNavigation();
  const purpose: PaymentPurpose = allowWallet ? 'order' : 'topUp';
  const lastMethod = useAppSelector((state) => state.payments.lastMethods[purpose]);
  const [chosenMethod, selectMethod] = useState<PaymentSelection>();
  const walletQuery = useGetWalletQuery(undefined, { skip: !allowWallet });
  const cardsQuery = useListCardsQuery();
  const isApplePayAvailable = useApplePayAvailability();
  const cardForm = useCardForm();

  const wallet = walletQuery.data;
  const cards = cardsQuery.data?.items ?? [];
  const isWalletSufficient = wallet !== undefined && wallet.balanceHalalas >= amountHalalas;
  const options: PaymentSelection[] = [
    ...(isWalletSufficient ? [{ type: 'wallet' } as const] : []),
    ...cards.map(({ id }) => ({ type: 'saved_card', cardId: id }) as const),
    ...(isApplePayAvailable ? [{ type: 'apple_pay' } as const] : []),
    { type: 'new_card' },
  ];
  // Right after a top-up the balance is still the old one, so a card would be selected instead.
  const isAwaitingBalance =
    chosenMethod?.type === 'wallet' && !isWalletSufficient && walletQuery.isFetching;
  const isLoading =
    isAwaitingBalance ||
    walletQuery.isLoading ||
    cardsQuery.isLoading ||
    isApplePayAvailable === undefined;
  const failedQueries = [walletQuery, cardsQuery].filter(({ isError, data }) => isError && !data);

  function openTopUp() {
    // Takes effect on return, once the balance covers the amount.
    selectMethod({ type: 'wallet' });
    navigation.navigate('TopUp', {
      suggestedHalalas: wallet && suggestTopUp(wallet, amountHalalas),
    });
  }

  return {
    purpose,
    selection: isLoading ? null : chooseMethod(options, [chosenMethod, lastMethod]),
    selectMethod,
    wallet,
    isWalletSufficient,
    cards,
    isApplePayAvailable,
    cardForm,
    hasLoadError: failedQueries.length > 0,
    reloadMethods: () => failedQueries.forEach((query) => void query.refetch()),
    openTopUp,
  };
}
