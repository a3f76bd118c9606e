import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { PhotoRow } from '@/components/photos/PhotoRow';
import { Badge, Card, Section, Text } from '@/components/ui';
import { spacing } from '@/constants/theme';
import type { OrderDetail } from '@/store/api/generated';

export function OrderItems({ order }: { order: OrderDetail }) {
  const { t } = useTranslation();
  const { itemDescription, items, photoIds } = order;
  if (!itemDescription && items.length === 0 && photoIds.length === 0) return null;
  return (
    <Section title={t('history.items')}>
      <Card>
        {items.length > 0 && (
          <View style={styles.items}>
            {items.map(({ code, name, count }) => (
              <Badge key={code} label={`${name} × ${count}`} />
            ))}
          </View>
        )}
        {itemDescription ? <Text>{itemDescription}</Text> : null}
        <PhotoRow photoIds={photoIds} />
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  items: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
