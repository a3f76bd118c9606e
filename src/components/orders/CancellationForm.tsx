import { useTranslation } from 'react-i18next';

import { WriteNotice } from '@/components/app/WriteNotice';
import { Button, Card, ChipGroup, Divider, Text, TextField } from '@/components/ui';
import { MAX_REASON_LENGTH } from '@/constants/textLimits';
import { formatAmount } from '@/features/format/amount';
import { formatCountdown } from '@/features/orders/deadlines';
import { CANCELLATION_REASONS, useCancellation } from '@/hooks/orders/useCancellation';
import type { CancellationTerms, OrderDetail } from '@/store/api/generated';

import { AmountRow } from './PriceBreakdown';

interface CancellationFormProps {
  order: OrderDetail;
  terms: CancellationTerms;
}

export function CancellationForm({ order, terms }: CancellationFormProps) {
  const { t } = useTranslation();
  const cancellation = useCancellation(order, terms);
  const { feeHalalas, freeSeconds, reason, errorMessage } = cancellation;
  const fee = formatAmount(terms.lateFeeHalalas);
  const freeMessage =
    freeSeconds === null
      ? t('cancellation.freeWhileSearching')
      : t('cancellation.freeFor', { countdown: formatCountdown(freeSeconds), fee });
  const isWallet = order.paymentMethod === 'wallet';

  return (
    <>
      <Text color="textSecondary">
        {feeHalalas > 0 ? t('cancellation.feeApplies', { fee }) : freeMessage}
      </Text>
      <Card>
        <AmountRow label={t('cancellation.fee')} halalas={feeHalalas} />
        <Divider />
        <AmountRow
          label={t(isWallet ? 'cancellation.walletRefund' : 'cancellation.cardRelease')}
          halalas={order.totalHalalas - feeHalalas}
        />
      </Card>
      <Text variant="label">{t('cancellation.reasonLabel')}</Text>
      <ChipGroup
        label={t('cancellation.reasonLabel')}
        options={CANCELLATION_REASONS}
        selected={reason}
        getLabel={(choice) => t(`cancellation.reasons.${choice}`)}
        onSelect={cancellation.toggleReason}
      />
      {reason === 'other' && (
        <TextField
          hideLabel
          showCounter
          label={t('cancellation.otherReasonLabel')}
          maxLength={MAX_REASON_LENGTH}
          value={cancellation.otherReason}
          onChangeText={cancellation.setOtherReason}
        />
      )}
      <WriteNotice errorMessage={errorMessage} />
      <Button
        variant="destructive"
        label={
          feeHalalas > 0 ? t('cancellation.confirmWithFee', { fee }) : t('cancellation.confirm')
        }
        disabled={!cancellation.canCancel}
        busy={cancellation.isCancelling}
        onPress={cancellation.cancelOrder}
      />
    </>
  );
}
