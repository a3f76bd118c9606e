import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Badge, Pressable, Text } from '@/components/ui';
import { colors, radii, spacing } from '@/constants/theme';
import { formatAmount } from '@/features/format/amount';
import { formatDuration } from '@/features/format/travel';
import type { VehicleFit, VehicleQuote } from '@/store/api/generated';

import { VehicleArtwork } from './VehicleArtwork';

const NARROW_WINDOW_WIDTH = 360;

interface VehicleRowProps {
  vehicle: VehicleQuote;
  isSelected: boolean;
  /** Present once the customer has counted items. */
  fit?: VehicleFit;
  isRecommended: boolean;
  onSelect: () => void;
}

export function VehicleRow({ vehicle, isSelected, fit, isRecommended, onSelect }: VehicleRowProps) {
  const { t } = useTranslation();
  const isNarrow = useWindowDimensions().width < NARROW_WINDOW_WIDTH;
  const eta = vehicle.pickupEtaSeconds;
  return (
    <Pressable
      role="radio"
      aria-checked={isSelected}
      haptic
      style={[styles.row, isSelected && styles.selected]}
      onPress={onSelect}
    >
      <View style={styles.summary}>
        <VehicleArtwork code={vehicle.code} width={isNarrow ? 52 : 76} />
        <View style={styles.details}>
          <Text variant="bodyStrong">{vehicle.name}</Text>
          <Text variant="caption" color="textSecondary">
            {vehicle.capacityText}
          </Text>
          <Text variant="captionStrong" color={eta === null ? 'textSecondary' : 'success'}>
            {eta === null
              ? t('vehicles.noDriver')
              : t('vehicles.pickupEta', { duration: formatDuration(eta, t) })}
          </Text>
        </View>
        <View style={styles.price}>
          <Text variant="bodyStrong">{formatAmount(vehicle.totalHalalas)}</Text>
          <Text variant="caption" color="textSecondary">
            {formatAmount(vehicle.quotedHalalas)}
          </Text>
          <Text variant="caption" color="textSecondary">
            {t('vehicles.beforeVat')}
          </Text>
        </View>
      </View>
      {fit && <FitBadge fit={fit} isRecommended={isRecommended} />}
    </Pressable>
  );
}

function FitBadge({ fit, isRecommended }: { fit: VehicleFit; isRecommended: boolean }) {
  const { t } = useTranslation();
  if (!fit.fits) {
    const label = t(fit.tooShort ? 'vehicles.guide.tooShort' : 'vehicles.guide.tooSmall');
    return <Badge tone="warning" icon="alert-circle" label={label} />;
  }
  const fill = t('vehicles.guide.fill', { percent: fit.fillPercent });
  if (!isRecommended) return <Badge label={fill} />;
  const label = `${t('vehicles.guide.recommended')} · ${fill}`;
  return <Badge tone="success" icon="checkmark-circle" label={label} />;
}

const styles = StyleSheet.create({
  row: {
    alignItems: 'flex-start',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
  selected: {
    paddingHorizontal: spacing.md - 1,
    paddingVertical: spacing.sm - 1,
    borderWidth: 2,
    borderColor: colors.primary,
    backgroundColor: colors.primaryTint,
  },
  // With large text the price wraps below the details.
  summary: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: spacing.sm,
  },
  details: { flexGrow: 1, flexBasis: 96 },
  price: { alignItems: 'flex-end' },
});
