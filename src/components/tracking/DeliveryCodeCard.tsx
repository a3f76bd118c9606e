import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card, Text } from '@/components/ui';
import { colors, radii, spacing } from '@/constants/theme';
import { isolateLeftToRight } from '@/features/text/direction';

export function DeliveryCodeCard({ code }: { code: string }) {
  const { t } = useTranslation();
  return (
    <Card variant="tinted" style={styles.card}>
      <View style={styles.text}>
        <Text variant="bodyStrong">{t('tracking.deliveryCode')}</Text>
        <Text variant="caption" color="textSecondary">
          {t('tracking.deliveryCodeHint')}
        </Text>
      </View>
      <View style={styles.code}>
        {/* The spaces make screen readers say each digit. */}
        <Text variant="title" color="primary">
          {isolateLeftToRight([...code].join('\u00a0'))}
        </Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', padding: spacing.md },
  text: { flexGrow: 1, flexBasis: 130 },
  code: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.tile,
    backgroundColor: colors.surface,
  },
});
