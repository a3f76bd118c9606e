import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import { Button, Text } from '@/components/ui';
import { colors, COMPACT_FONT_SCALE, radii, spacing } from '@/constants/theme';
import { formatAmount } from '@/features/format/amount';
import { useDisabledReason } from '@/hooks/app/useDisabledReason';
import type { WalletSummary } from '@/store/api/generated';

interface BalanceCardProps {
  wallet: WalletSummary;
  onTopUp: () => void;
}

export function BalanceCard({ wallet, onTopUp }: BalanceCardProps) {
  const { t } = useTranslation();
  const disabledReason = useDisabledReason();
  const pendingAmount = formatAmount(wallet.pendingTopUpHalalas, { signed: true });
  return (
    <View style={styles.card}>
      <Svg aria-hidden width="100%" height="100%" style={StyleSheet.absoluteFill}>
        <Defs>
          <LinearGradient id="balance" x1="0" y1="0" x2="1" y2="1">
            <Stop offset="0" stopColor={colors.primary} />
            <Stop offset="1" stopColor={colors.primaryDark} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill="url(#balance)" />
      </Svg>
      <View style={styles.disc} />
      <View style={styles.content}>
        <View accessible>
          <Text color="onPrimary">{t('wallet.balance')}</Text>
          <Text
            variant="display"
            color="onPrimary"
            numberOfLines={1}
            adjustsFontSizeToFit
            maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          >
            {formatAmount(wallet.balanceHalalas)}
          </Text>
          {wallet.pendingTopUpHalalas > 0 && (
            <Text variant="label" color="onPrimary">
              {t('wallet.pendingAmount', { amount: pendingAmount })}
            </Text>
          )}
        </View>
        <Button
          variant="inverse"
          icon="add"
          label={t('wallet.topUp.title')}
          disabled={disabledReason !== undefined}
          onPress={onTopUp}
        />
        {disabledReason && (
          <Text variant="caption" color="onPrimary" centered>
            {disabledReason}
          </Text>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { overflow: 'hidden', borderRadius: 20, backgroundColor: colors.primary },
  disc: {
    position: 'absolute',
    top: -50,
    end: -40,
    width: 180,
    height: 180,
    borderRadius: radii.round,
    backgroundColor: colors.accent,
    opacity: 0.2,
  },
  content: { gap: spacing.md, padding: 20 },
});
