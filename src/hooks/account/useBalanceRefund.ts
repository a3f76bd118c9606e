import { useTranslation } from 'react-i18next';
import { toast } from 'sonner-native';

import { getErrorMessage } from '@/features/errors/apiError';
import { formatAmount } from '@/features/format/amount';
import { useRefundWalletBalanceMutation } from '@/store/api/walletApi';

export function useBalanceRefund(balanceHalalas: number) {
  const { t } = useTranslation();
  const [refundBalance, { data: lastResult, isLoading }] = useRefundWalletBalanceMutation();

  async function requestRefund() {
    const { data, error } = await refundBalance();
    if (!data) return void toast.error(getErrorMessage(error, t));
    const halalas = data.refundedHalalas + data.pendingHalalas;
    if (halalas > 0)
      toast.success(t('account.deletion.refunded', { amount: formatAmount(halalas) }));
  }

  return {
    requestRefund,
    isRefunding: isLoading,
    /** The balance is what the last refund could not return to any card. */
    needsSupport: lastResult?.balanceHalalas === balanceHalalas,
  };
}
