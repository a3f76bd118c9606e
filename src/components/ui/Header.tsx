import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '@/constants/theme';

import { IconButton } from './IconButton';
import { Text } from './Text';

export function BackButton({ floating }: { floating?: boolean }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <IconButton
      icon="arrow-back"
      label={t('common.back')}
      variant={floating ? 'floating' : 'plain'}
      onPress={navigation.goBack}
    />
  );
}

/** A back button, a centred title and an optional action. The parent applies the top inset. */
export function Header({ title, action }: { title?: string; action?: ReactNode }) {
  return (
    <View style={styles.header}>
      <BackButton />
      <Text role={title ? 'heading' : undefined} variant="subtitle" centered style={styles.title}>
        {title}
      </Text>
      <View style={styles.action}>{action}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', padding: spacing.sm },
  title: { flex: 1 },
  action: { minWidth: sizes.target },
});
