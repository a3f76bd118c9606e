import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Divider, Text } from '@/components/ui';
import { spacing } from '@/constants/theme';
import { formatAmount } from '@/features/format/amount';
import { listPriceLines, type PricedMove } from '@/features/orders/priceLines';

interface PriceBreakdownProps extends PricedMove {
  /** The total is not what the customer pays, so it is not emphasized. */
  isVoid?: boolean;
}

/** The charges, VAT and total. An OrderDetail has all the props. */
export function PriceBreakdown({ isVoid, ...move }: PriceBreakdownProps) {
  const { t } = useTranslation();
  return (
    <View style={styles.breakdown}>
      <View style={styles.lines}>
        {listPriceLines(move, t).map(({ label, halalas }) => (
          <AmountRow key={label} label={label} halalas={halalas} />
        ))}
      </View>
      <Divider />
      <AmountRow label={t('price.total')} halalas={move.price.totalHalalas} isTotal={!isVoid} />
    </View>
  );
}

export function AmountRow(props: { label: string; halalas: number; isTotal?: boolean }) {
  const { label, halalas, isTotal } = props;
  const variant = isTotal ? 'title' : 'body';
  return (
    <View accessible style={styles.row}>
      <Text variant={variant} color={isTotal ? 'text' : 'textSecondary'} style={styles.label}>
        {label}
      </Text>
      <Text variant={variant}>{formatAmount(halalas)}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  breakdown: { gap: spacing.md },
  lines: { gap: 2 },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    columnGap: spacing.md,
  },
  label: { flexGrow: 1, flexShrink: 1 },
});
