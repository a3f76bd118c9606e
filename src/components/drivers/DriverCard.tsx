import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Avatar, Badge, Card, Divider, Icon, Text } from '@/components/ui';
import { VehicleArtwork } from '@/components/vehicles/VehicleArtwork';
import { spacing } from '@/constants/theme';
import type { OrderDriver, VehicleCode } from '@/store/api/generated';

import { Plate } from './Plate';

const AVATAR_SIZE = 52;

interface DriverCardProps {
  driver: OrderDriver;
  vehicleCode: VehicleCode;
}

export function DriverCard({ driver, vehicleCode }: DriverCardProps) {
  const { t } = useTranslation();
  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <Avatar name={driver.fullName} photoUrl={driver.photoUrl} size={AVATAR_SIZE} />
        <View style={styles.text}>
          <Text variant="subtitle">{driver.fullName}</Text>
          <View style={styles.credentials}>
            {driver.verified && (
              <Badge tone="success" icon="shield-checkmark" label={t('driver.verified')} />
            )}
            {driver.ratingAvg !== null && <Rating rating={driver.ratingAvg.toFixed(1)} />}
          </View>
        </View>
      </View>
      <Divider />
      <View style={[styles.row, styles.vehicle]}>
        <VehicleArtwork code={vehicleCode} width={AVATAR_SIZE} />
        <View style={styles.text}>
          <Text variant="bodyStrong">{t(`common.vehicles.${vehicleCode}`)}</Text>
          <Text variant="caption" color="textSecondary">
            {driver.vehicleModel}
          </Text>
        </View>
        <Plate plate={driver.plate} plateParts={driver.plateParts} />
      </View>
    </Card>
  );
}

function Rating({ rating }: { rating: string }) {
  const { t } = useTranslation();
  return (
    <View accessible role="img" aria-label={t('driver.rating', { rating })} style={styles.rating}>
      <Icon name="star" size={15} color="starOutline" />
      <Text variant="caption" color="textSecondary">
        {rating}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  vehicle: { flexWrap: 'wrap' },
  text: { flexGrow: 1, flexShrink: 1, flexBasis: 70 },
  credentials: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
  rating: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
