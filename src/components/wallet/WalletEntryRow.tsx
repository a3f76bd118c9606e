import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Divider, type IconName, IconTile, Pressable, Text } from '@/components/ui';
import { type ColorName, colors, radii, spacing, type Tone } from '@/constants/theme';
import { formatAmount } from '@/features/format/amount';
import { getEntrySubtitle, getEntryTitle } from '@/features/wallet/entryText';
import { useLanguage } from '@/i18n/useLanguage';
import type { WalletEntry } from '@/store/api/generated';

function getAppearance(entry: WalletEntry): { icon: IconName; tone: Tone; color: ColorName } {
  if (entry.status === 'pending')
    return { icon: 'time-outline', tone: 'warning', color: 'textSecondary' };
  if (entry.status === 'failed') return { icon: 'close', tone: 'error', color: 'textSecondary' };
  if (entry.type === 'topup') return { icon: 'arrow-down', tone: 'success', color: 'success' };
  if (entry.type === 'payment') return { icon: 'cube-outline', tone: 'primary', color: 'text' };
  return entry.amountHalalas > 0
    ? { icon: 'return-down-back', tone: 'success', color: 'success' }
    : { icon: 'card-outline', tone: 'neutral', color: 'text' };
}

interface WalletEntryRowProps {
  entry: WalletEntry;
  isFirst: boolean;
  isLast: boolean;
  onOpenOrder: (orderId: string) => void;
}

/** One slice of the history's card, so that the list can recycle it. */
export function WalletEntryRow({ entry, isFirst, isLast, onOpenOrder }: WalletEntryRowProps) {
  const { t } = useTranslation();
  const { language } = useLanguage();
  const { icon, tone, color } = getAppearance(entry);
  const { orderId } = entry;
  const content = (
    <>
      <IconTile name={icon} tone={tone} />
      <View style={styles.text}>
        <View style={styles.heading}>
          <Text variant="bodyStrong" style={styles.title}>
            {getEntryTitle(entry, t)}
          </Text>
          <Text variant="bodyStrong" color={color} style={entry.status === 'failed' && styles.void}>
            {formatAmount(entry.amountHalalas, { signed: true })}
          </Text>
        </View>
        <Text variant="caption" color="textSecondary">
          {getEntrySubtitle(entry, t, language)}
        </Text>
        {entry.failureMessage && (
          <Text variant="caption" color="error">
            {entry.failureMessage}
          </Text>
        )}
      </View>
    </>
  );
  return (
    <View style={[styles.slice, isFirst && styles.first, isLast && styles.last]}>
      {orderId ? (
        <Pressable style={styles.row} onPress={() => onOpenOrder(orderId)}>
          {content}
        </Pressable>
      ) : (
        <View accessible style={styles.row}>
          {content}
        </View>
      )}
      {!isLast && <Divider />}
    </View>
  );
}

const styles = StyleSheet.create({
  slice: {
    paddingHorizontal: spacing.lg,
    borderStartWidth: 1,
    borderEndWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  first: { borderTopWidth: 1, borderTopStartRadius: radii.card, borderTopEndRadius: radii.card },
  last: {
    borderBottomWidth: 1,
    borderBottomStartRadius: radii.card,
    borderBottomEndRadius: radii.card,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.md },
  text: { flex: 1 },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  title: { flexShrink: 1 },
  void: { textDecorationLine: 'line-through' },
});
