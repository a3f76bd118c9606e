import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { MAX_ITEM_DESCRIPTION_LENGTH } from '@/constants/textLimits';
import { isTooLong } from '@/features/text/length';
import { useQuote } from '@/hooks/booking/useQuote';
import { usePhotoUploads } from '@/hooks/photos/usePhotoUploads';
import type { VehicleCode } from '@/store/api/generated';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { draftUpdated, photoAdded, photoRemoved, selectDraft } from '@/store/slices/bookingDraft';

import { useVehicleRecommendation } from './useVehicleRecommendation';

const PICKUP_ETA_REFRESH_INTERVAL_MS = 30_000;

export function useVehicleChoice() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const draft = useAppSelector(selectDraft);
  const isFocused = useIsFocused();
  const pollingInterval = isFocused ? PICKUP_ETA_REFRESH_INTERVAL_MS : 0;
  const { quote, vehicle, isOutdated, error, reloadQuote } = useQuote({ pollingInterval });
  const { itemCount, recommendation } = useVehicleRecommendation();
  const [isItemsSheetOpen, setIsItemsSheetOpen] = useState(false);
  const photos = usePhotoUploads({
    photoIds: draft.photoIds,
    onAdd: (photoId) => dispatch(photoAdded(photoId)),
    onRemove: (photoId) => dispatch(photoRemoved(photoId)),
  });
  const isDescriptionTooLong = isTooLong(draft.itemDescription, MAX_ITEM_DESCRIPTION_LENGTH);
  const hasStops = draft.pickup !== null && draft.dropoff !== null;

  // A confirmation that succeeds after the customer left Review clears the draft.
  useEffect(() => {
    if (isFocused && !hasStops) navigation.navigate('Tabs', { screen: 'Home' }, { pop: true });
  }, [isFocused, hasStops, navigation]);

  function getFooterNote() {
    if (!vehicle) return quote?.vehicles.length ? t('vehicles.selectionNote') : undefined;
    if (isDescriptionTooLong) return t('vehicles.longDescriptionNote');
    if (photos.isUploading) return t('vehicles.uploadingNote');
    if (photos.uploadError) return t('vehicles.failedUploadNote');
    const fit = recommendation?.vehicles.find(({ code }) => code === vehicle.code);
    if (fit && !fit.fits) return t('vehicles.misfitNote');
    return vehicle.pickupEtaSeconds === null ? t('vehicles.noDriverNote') : undefined;
  }

  return {
    draft,
    quote,
    vehicle,
    isOutdated,
    error,
    reloadQuote,
    itemCount,
    recommendation,
    photos,
    isItemsSheetOpen,
    setIsItemsSheetOpen,
    footerNote: getFooterNote(),
    canContinue: vehicle !== undefined && !photos.isUploading && !isDescriptionTooLong,
    selectVehicle: (vehicleCode: VehicleCode) => dispatch(draftUpdated({ vehicleCode })),
    setLoaderCount: (loaderCount: number) => dispatch(draftUpdated({ loaderCount })),
    setDescription: (itemDescription: string) => dispatch(draftUpdated({ itemDescription })),
    swapStops: () => dispatch(draftUpdated({ pickup: draft.dropoff, dropoff: draft.pickup })),
    editStop: (stop: 'pickup' | 'dropoff') =>
      navigation.navigate('LocationPicker', { stop, isEditing: true }),
    openGuide: () => navigation.navigate('VehicleGuide'),
    openReview() {
      dispatch(draftUpdated({ vehicleCode: vehicle?.code ?? null }));
      navigation.navigate('Review');
    },
  };
}
