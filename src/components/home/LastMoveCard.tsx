import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MoveSummary } from '@/components/route/MoveSummary';
import { Button, Card, Text } from '@/components/ui';
import { spacing } from '@/constants/theme';
import { formatDate } from '@/features/format/dates';
import { useBookAgain } from '@/hooks/booking/useBookAgain';
import { useLanguage } from '@/i18n/useLanguage';
import type { OrderSummary } from '@/store/api/generated';

export function LastMoveCard({ order }: { order: OrderSummary }) {
  const { t } = useTranslation();
  const { language } = useLanguage();
  const bookAgain = useBookAgain();

  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <Text variant="captionStrong" color="textSecondary">
          {t('home.lastMove', { date: formatDate(order.createdAt, language) })}
        </Text>
        <Button
          variant="link"
          icon="repeat"
          label={t('history.bookAgain')}
          onPress={() => bookAgain(order)}
        />
      </View>
      <MoveSummary move={order} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingTop: spacing.xs },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
});
