import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card, Chip, Divider, Text, TextField } from '@/components/ui';
import { spacing } from '@/constants/theme';
import { formatAmount } from '@/features/format/amount';
import {
  formatAmountInput,
  parseAmount,
  PRESET_AMOUNTS_HALALAS,
} from '@/features/wallet/topUpAmount';
import type { WalletSummary } from '@/store/api/generated';

interface AmountPickerProps {
  wallet: WalletSummary;
  text: string;
  error?: string;
  disabled: boolean;
  onChange: (text: string) => void;
}

export function AmountPicker({ wallet, text, error, disabled, onChange }: AmountPickerProps) {
  const { t } = useTranslation();
  return (
    <Card>
      <TextField
        label={t('wallet.topUp.amount')}
        value={text}
        onChangeText={onChange}
        error={error}
        hint={t('wallet.topUp.range', {
          minimum: formatAmount(wallet.minTopUpHalalas),
          maximum: formatAmount(wallet.maxTopUpHalalas),
        })}
        inputMode="decimal"
        selectTextOnFocus
        prominent
        minHeight={64}
        leftToRight
        readOnly={disabled}
        trailing={
          <Text variant="bodyStrong" color="textSecondary">
            {t('wallet.currency')}
          </Text>
        }
      />
      <View role="radiogroup" aria-label={t('wallet.topUp.presets')} style={styles.presets}>
        {PRESET_AMOUNTS_HALALAS.map((halalas) => (
          <View key={halalas} style={styles.preset}>
            <Chip
              label={formatAmountInput(halalas)}
              selected={parseAmount(text) === halalas}
              disabled={disabled}
              onPress={() => onChange(formatAmountInput(halalas))}
            />
          </View>
        ))}
      </View>
      <Divider />
      <View accessible style={styles.balance}>
        <Text color="textSecondary">{t('wallet.topUp.currentBalance')}</Text>
        <Text variant="bodyStrong">{formatAmount(wallet.balanceHalalas)}</Text>
      </View>
      {wallet.pendingTopUpHalalas > 0 && !disabled && (
        <Text variant="label" color="warning">
          {t('wallet.topUp.stillPending', { amount: formatAmount(wallet.pendingTopUpHalalas) })}
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  presets: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  preset: { flexGrow: 1 },
  balance: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
});
