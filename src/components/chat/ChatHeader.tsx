import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Avatar, BackButton, Text } from '@/components/ui';
import { colors, COMPACT_FONT_SCALE, spacing } from '@/constants/theme';
import { formatArrival } from '@/features/format/travel';
import { useIsOnline } from '@/hooks/app/useIsOnline';
import { useArrivalEstimate } from '@/hooks/tracking/useArrivalEstimate';
import type { OrderDetail } from '@/store/api/generated';

export function ChatHeader({ order }: { order: OrderDetail | undefined }) {
  const { t } = useTranslation();
  const { top } = useSafeAreaInsets();
  const driver = order?.driver;
  // Offline, the estimate would stand still.
  const estimate = useArrivalEstimate(useIsOnline() ? order : null);
  const arrival = estimate && formatArrival(estimate, t);
  const lineProps = { numberOfLines: 1, maxFontSizeMultiplier: COMPACT_FONT_SCALE };
  return (
    <View style={[styles.header, { paddingTop: top + spacing.sm }]}>
      <BackButton />
      {driver && <Avatar name={driver.fullName} photoUrl={driver.photoUrl} size={40} />}
      <View style={styles.text}>
        <Text role="heading" variant="subtitle" {...lineProps}>
          {driver?.fullName ?? t('chat.title')}
        </Text>
        {driver && (
          <Text variant="caption" color="textSecondary" {...lineProps}>
            {arrival ?? driver.vehicleModel}
          </Text>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.sm,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
    backgroundColor: colors.surface,
  },
  text: { flex: 1, paddingHorizontal: 2 },
});
