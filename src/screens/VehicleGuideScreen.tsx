import { useTranslation } from 'react-i18next';

import { RowGroupSkeleton } from '@/components/skeletons/RowGroupSkeleton';
import { Button, ErrorState, Screen, Skeleton } from '@/components/ui';
import { ItemCatalogForm } from '@/components/vehicles/ItemCatalogForm';
import { RecommendationSummary } from '@/components/vehicles/RecommendationSummary';
import { spacing } from '@/constants/theme';
import { useVehicleGuide } from '@/hooks/vehicles/useVehicleGuide';

export function VehicleGuideScreen() {
  const { t } = useTranslation();
  const guide = useVehicleGuide();
  const { catalogQuery, result, vehicleCode } = guide;
  const hasItems = result.itemCount > 0;

  const footer = (
    <>
      {hasItems && (
        <RecommendationSummary
          recommendation={result.recommendation}
          totalHalalas={guide.totalHalalas}
          error={result.error}
          onRetry={result.reloadRecommendation}
        />
      )}
      <Button
        label={vehicleCode ? t(`vehicles.guide.choose.${vehicleCode}`) : t('common.continue')}
        disabled={!vehicleCode}
        busy={result.isOutdated}
        onPress={guide.chooseVehicle}
      />
    </>
  );

  return (
    <Screen
      title={t('vehicles.guide.title')}
      headerAction={
        hasItems && (
          <Button
            variant="link"
            style={{ paddingHorizontal: spacing.sm }}
            label={t('vehicles.guide.clear')}
            onPress={() => guide.setItemCounts({})}
          />
        )
      }
      footer={catalogQuery.data && footer}
      footerNote={hasItems ? undefined : t('vehicles.guide.emptyNote')}
    >
      {catalogQuery.data ? (
        <ItemCatalogForm
          catalog={catalogQuery.data}
          itemCounts={guide.itemCounts}
          selectedHomeSize={guide.selectedHomeSize}
          onHomeSizeSelect={(size) => guide.setItemCounts(size.itemCounts)}
          onCountChange={guide.setItemCount}
        />
      ) : catalogQuery.isError ? (
        <ErrorState error={catalogQuery.error} onRetry={catalogQuery.refetch} />
      ) : (
        <>
          <Skeleton height={84} />
          <RowGroupSkeleton rowCount={7} />
        </>
      )}
    </Screen>
  );
}
