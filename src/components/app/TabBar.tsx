import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon, Pressable, Text } from '@/components/ui';
import { colors, COMPACT_FONT_SCALE, sizes, spacing } from '@/constants/theme';
import type { TabParams } from '@/navigation/types';

const TAB_ICONS = { Home: 'home', Orders: 'receipt', Wallet: 'wallet', Account: 'person' } as const;

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const { t } = useTranslation();
  return (
    <View
      role="tablist"
      style={[styles.bar, { paddingBottom: Math.max(insets.bottom, spacing.sm) }]}
    >
      {state.routes.map((route, index) => {
        const name = route.name as keyof TabParams;
        const isSelected = index === state.index;
        const color = isSelected ? 'primary' : 'textSecondary';
        return (
          <Pressable
            key={route.key}
            role="tab"
            aria-label={t(`common.tabs.${name}`)}
            aria-selected={isSelected}
            style={styles.tab}
            onPress={() => navigation.navigate(name)}
          >
            <Icon
              name={isSelected ? TAB_ICONS[name] : `${TAB_ICONS[name]}-outline`}
              size={24}
              color={color}
            />
            <Text
              variant="captionStrong"
              color={color}
              numberOfLines={1}
              maxFontSizeMultiplier={COMPACT_FONT_SCALE}
            >
              {t(`common.tabs.${name}`)}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    paddingTop: spacing.sm,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
  tab: { flex: 1, minHeight: sizes.target, alignItems: 'center', gap: 2 },
});
