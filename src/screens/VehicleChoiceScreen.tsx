import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { RouteMap } from '@/components/route/RouteMap';
import { Button, Footer } from '@/components/ui';
import { BookingOptions } from '@/components/vehicles/BookingOptions';
import { ItemsSheet } from '@/components/vehicles/ItemsSheet';
import { MapSheet } from '@/components/vehicles/MapSheet';
import { STOPS_BAR_EXTENT, StopsBar } from '@/components/vehicles/StopsBar';
import { VehicleList } from '@/components/vehicles/VehicleList';
import { useVehicleChoice } from '@/hooks/vehicles/useVehicleChoice';

const SHEET_SHARE_OF_WINDOW = 0.56;

export function VehicleChoiceScreen() {
  const { t } = useTranslation();
  const choice = useVehicleChoice();
  const { draft, quote, vehicle } = choice;
  const { pickup, dropoff } = draft;
  const sheetHeight = Math.round(useWindowDimensions().height * SHEET_SHARE_OF_WINDOW);
  const mapInsets = { top: useSafeAreaInsets().top + STOPS_BAR_EXTENT, bottom: sheetHeight };
  // Confirming an order clears the draft while this screen is still in the stack.
  if (!pickup || !dropoff) return null;

  return (
    <View style={styles.fill}>
      <View style={styles.fill}>
        <RouteMap pickup={pickup} dropoff={dropoff} polyline={quote?.polyline} insets={mapInsets} />
        <StopsBar
          labels={{ pickup: pickup.label, dropoff: dropoff.label }}
          onEdit={choice.editStop}
          onSwap={choice.swapStops}
        />
        <MapSheet height={sheetHeight}>
          <VehicleList
            quote={quote}
            isOutdated={choice.isOutdated}
            error={choice.error}
            selectedCode={vehicle?.code}
            recommendation={choice.recommendation}
            onSelect={choice.selectVehicle}
            onRetry={choice.reloadQuote}
          />
          <BookingOptions
            draft={draft}
            itemCount={choice.itemCount}
            feePerLoaderHalalas={vehicle?.feePerLoaderHalalas}
            onOpenItems={() => choice.setIsItemsSheetOpen(true)}
            onOpenGuide={choice.openGuide}
            onLoaderCountChange={choice.setLoaderCount}
          />
        </MapSheet>
      </View>
      <Footer note={choice.footerNote}>
        <Button
          label={vehicle ? t(`vehicles.continueWith.${vehicle.code}`) : t('common.continue')}
          disabled={!choice.canContinue}
          busy={choice.isOutdated}
          onPress={choice.openReview}
        />
      </Footer>
      <ItemsSheet
        visible={choice.isItemsSheetOpen}
        description={draft.itemDescription}
        photos={choice.photos}
        onDescriptionChange={choice.setDescription}
        onClose={() => choice.setIsItemsSheetOpen(false)}
      />
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
