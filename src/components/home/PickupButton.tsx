import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Icon, Pressable, Text } from '@/components/ui';
import { colors, radii, sizes, spacing } from '@/constants/theme';

/** Looks like a search field, and opens the picker. */
export function PickupButton({ onPress }: { onPress: () => void }) {
  const { t } = useTranslation();
  return (
    <Pressable aria-label={t('home.whereToPickUp')} style={styles.field} onPress={() => onPress()}>
      <Icon name="search" color="success" />
      <Text variant="subtitle" style={styles.label}>
        {t('home.whereToPickUp')}
      </Text>
      <Icon name="chevron-forward" size={20} color="textSecondary" />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  field: {
    minHeight: sizes.button + 2,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    borderRadius: radii.input,
    backgroundColor: colors.surface,
  },
  label: { flex: 1 },
});
