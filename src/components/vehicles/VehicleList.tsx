import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { RowGroupSkeleton } from '@/components/skeletons/RowGroupSkeleton';
import { Badge, EmptyState, ErrorState, Notice, Text } from '@/components/ui';
import { spacing } from '@/constants/theme';
import { formatDistance, formatDuration } from '@/features/format/travel';
import type { Quote, VehicleCode, VehicleRecommendation } from '@/store/api/generated';

import { VehicleRow } from './VehicleRow';

interface VehicleListProps {
  quote?: Quote;
  isOutdated: boolean;
  error: unknown;
  selectedCode?: VehicleCode;
  recommendation?: VehicleRecommendation;
  onSelect: (code: VehicleCode) => void;
  onRetry: () => void;
}

export function VehicleList(props: VehicleListProps) {
  const { t } = useTranslation();
  const { quote } = props;
  return (
    <>
      <View style={styles.header}>
        <Text role="heading" variant="title">
          {t('vehicles.title')}
        </Text>
        {quote && <RouteBadge quote={quote} />}
      </View>
      {quote?.estimated && <Notice tone="warning" message={t('vehicles.estimatedNotice')} />}
      <Rows {...props} />
    </>
  );
}

function RouteBadge({ quote }: { quote: Quote }) {
  const { t } = useTranslation();
  const distance = formatDistance(quote.distanceMeters, t);
  if (quote.estimated) {
    return <Badge tone="warning" label={t('vehicles.estimatedSummary', { distance })} />;
  }
  const duration = formatDuration(quote.durationSeconds, t);
  return <Badge label={t('vehicles.routeSummary', { distance, duration })} />;
}

function Rows(props: VehicleListProps) {
  const { quote, isOutdated, error, selectedCode, recommendation, onSelect, onRetry } = props;
  const { t } = useTranslation();
  if (error) return <ErrorState error={error} onRetry={onRetry} />;
  if (!quote) return <RowGroupSkeleton rowCount={3} />;
  if (quote.vehicles.length === 0) {
    return (
      <EmptyState
        icon="time-outline"
        title={t('vehicles.noneOffered')}
        message={t('vehicles.noneOfferedMessage')}
        action={{ label: t('common.retry'), onPress: onRetry }}
      />
    );
  }
  return (
    <View
      role="radiogroup"
      aria-busy={isOutdated}
      style={[styles.rows, isOutdated && styles.outdated]}
    >
      {quote.vehicles.map((vehicle) => (
        <VehicleRow
          key={vehicle.code}
          vehicle={vehicle}
          isSelected={vehicle.code === selectedCode}
          fit={recommendation?.vehicles.find(({ code }) => code === vehicle.code)}
          isRecommended={vehicle.code === recommendation?.vehicleCode}
          onSelect={() => onSelect(vehicle.code)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  rows: { gap: spacing.sm },
  outdated: { opacity: 0.5 },
});
