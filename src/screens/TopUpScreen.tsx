import { useTranslation } from 'react-i18next';

import { PaymentMethodList } from '@/components/payments/PaymentMethodList';
import { RowGroupSkeleton } from '@/components/skeletons/RowGroupSkeleton';
import { Button, ErrorState, Notice, Screen, Skeleton } from '@/components/ui';
import { AmountPicker } from '@/components/wallet/AmountPicker';
import { formatAmount } from '@/features/format/amount';
import { useDisabledReason } from '@/hooks/app/useDisabledReason';
import { useTopUp } from '@/hooks/wallet/useTopUp';
import type { ScreenProps } from '@/navigation/types';

export function TopUpScreen({ route }: ScreenProps<'TopUp'>) {
  const { t } = useTranslation();
  const topUp = useTopUp(route.params?.suggestedHalalas);
  const { wallet, amountHalalas, amountError, paymentMethod, isPaying } = topUp;
  const disabledReason = useDisabledReason(amountError && t('wallet.topUp.checkAmount'));

  if (!wallet) {
    return (
      <Screen title={t('wallet.topUp.title')}>
        {topUp.loadError ? (
          <ErrorState error={topUp.loadError} onRetry={topUp.reloadWallet} />
        ) : (
          <>
            <Skeleton height={250} />
            <RowGroupSkeleton rowCount={2} />
          </>
        )}
      </Screen>
    );
  }

  const isApplePay = paymentMethod.selection?.type === 'apple_pay';
  const footer = (
    <>
      {topUp.failure && <Notice message={topUp.failure} />}
      <Button
        variant={isApplePay ? 'black' : 'primary'}
        icon={isApplePay ? 'logo-apple' : undefined}
        label={
          amountHalalas === null || amountError
            ? t('wallet.topUp.pay')
            : t('payments.payAmount', { amount: formatAmount(amountHalalas) })
        }
        disabled={disabledReason !== undefined || !paymentMethod.selection}
        busy={isPaying}
        onPress={topUp.submitTopUp}
      />
    </>
  );

  return (
    <Screen title={t('wallet.topUp.title')} footer={footer} footerNote={disabledReason}>
      <AmountPicker
        wallet={wallet}
        text={topUp.amountText}
        error={amountError}
        disabled={isPaying}
        onChange={topUp.setAmountText}
      />
      <PaymentMethodList paymentMethod={paymentMethod} disabled={isPaying} />
    </Screen>
  );
}
