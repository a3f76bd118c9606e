import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ErrorNotice, Notice, ProgressBar, Skeleton, Text } from '@/components/ui';
import { spacing } from '@/constants/theme';
import { formatAmount } from '@/features/format/amount';
import type { VehicleRecommendation } from '@/store/api/generated';

import { VehicleArtwork } from './VehicleArtwork';

const SUMMARY_HEIGHT = 57;

interface RecommendationSummaryProps {
  recommendation?: VehicleRecommendation;
  totalHalalas?: number;
  error: unknown;
  onRetry: () => void;
}

export function RecommendationSummary(props: RecommendationSummaryProps) {
  const { recommendation, totalHalalas, error, onRetry } = props;
  const { t } = useTranslation();
  if (error) return <ErrorNotice error={error} onRetry={onRetry} />;
  if (!recommendation) return <Skeleton height={SUMMARY_HEIGHT} />;
  const fit = recommendation.vehicles.find(({ code }) => code === recommendation.vehicleCode);
  if (!fit) return <Notice tone="warning" message={t('vehicles.guide.noneFits')} />;

  const fill = t('vehicles.guide.fill', { percent: fit.fillPercent });
  return (
    <View aria-live="polite" style={styles.summary}>
      <VehicleArtwork code={fit.code} />
      <View style={styles.details}>
        <View style={styles.heading}>
          <Text variant="bodyStrong">
            {t('vehicles.guide.recommendation', { name: t(`common.vehicles.${fit.code}`) })}
          </Text>
          {totalHalalas !== undefined && <Text variant="label">{formatAmount(totalHalalas)}</Text>}
        </View>
        <ProgressBar label={fill} percent={fit.fillPercent} color="success" />
        <Text aria-hidden variant="caption" color="textSecondary">
          {fill}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  details: { flex: 1, gap: spacing.xs },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
});
