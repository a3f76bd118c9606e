import { type PropsWithChildren, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon, Text, useAnnouncement } from '@/components/ui';
import { colors, spacing } from '@/constants/theme';

/** Sits above its children and, while visible, takes the top inset from them. */
export function OfflineBanner({ visible, children }: PropsWithChildren<{ visible: boolean }>) {
  const { t } = useTranslation();
  const message = t('common.offlineBanner');
  const insets = useSafeAreaInsets();
  const childInsets = useMemo(() => (visible ? { ...insets, top: 0 } : insets), [insets, visible]);
  useAnnouncement(visible ? message : undefined);

  return (
    <>
      {visible && (
        <View style={[styles.banner, { paddingTop: insets.top + spacing.sm }]}>
          <Icon name="cloud-offline-outline" size={16} color="onPrimary" />
          <Text variant="captionStrong" color="onPrimary">
            {message}
          </Text>
        </View>
      )}
      <SafeAreaInsetsContext value={childInsets}>{children}</SafeAreaInsetsContext>
    </>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.sm,
    backgroundColor: colors.text,
  },
});
