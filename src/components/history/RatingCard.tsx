import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, Card, ListRow, Text } from '@/components/ui';
import { spacing } from '@/constants/theme';
import type { OrderRating } from '@/store/api/generated';

import { Stars } from './Stars';

export function RatingCard({ rating, onRate }: { rating: OrderRating | null; onRate: () => void }) {
  const { t } = useTranslation();
  if (!rating) {
    return (
      <Card variant="list">
        <ListRow
          icon="star"
          tone="warning"
          title={t('rating.invitation')}
          subtitle={t('rating.invitationDetail')}
          onPress={onRate}
        />
      </Card>
    );
  }
  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <View>
          <Text variant="caption" color="textSecondary">
            {t('rating.yours')}
          </Text>
          <Stars stars={rating.stars} size={24} />
        </View>
        {rating.editable && <Button variant="link" label={t('rating.edit')} onPress={onRate} />}
      </View>
      {rating.review && <Text>{rating.review}</Text>}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
});
