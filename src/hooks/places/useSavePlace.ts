import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { MAX_PLACE_NAME_LENGTH } from '@/constants/textLimits';
import { getErrorMessage } from '@/features/errors/apiError';
import { RIYADH_CENTER } from '@/features/map/coordinates';
import { isTooLong } from '@/features/text/length';
import { useDiscardGuard } from '@/hooks/app/useDiscardGuard';
import { useDisabledReason } from '@/hooks/app/useDisabledReason';
import type { StackParams } from '@/navigation/types';
import { useSavePlaceMutation } from '@/store/api/placesApi';

import { useDeviceLocation } from './useDeviceLocation';
import { usePin } from './usePin';
import { usePlaceSearch } from './usePlaceSearch';

export function useSavePlace({ kind, savedPlace }: StackParams['SavePlace']) {
  const { t } = useTranslation();
  const { position } = useDeviceLocation();
  const pin = usePin(savedPlace ?? position ?? RIYADH_CENTER);
  const search = usePlaceSearch(pin.place, false);
  // One id for every attempt, so that saving again after a timeout adds no second place.
  const [placeId] = useState(() => savedPlace?.id ?? randomUUID());
  const initialName = savedPlace?.name ?? '';
  const [name, setName] = useState(initialName);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const [savePlace, { isLoading: isSaving, error }] = useSavePlaceMutation();
  const discardGuard = useDiscardGuard(pin.hasUnsavedNote || name !== initialName);
  const isNameMissing = kind === 'other' && name.trim() === '';

  async function submitPlace() {
    setIsSubmitted(true);
    if (isNameMissing || isTooLong(name, MAX_PLACE_NAME_LENGTH)) return;
    const result = await savePlace({ placeId, savedPlaceRequest: { ...pin.place, kind, name } });
    if (result.data) discardGuard.leaveScreen();
  }

  return {
    pin,
    search,
    discardGuard,
    name,
    setName,
    nameError: isSubmitted && isNameMissing ? t('places.saved.nameRequired') : undefined,
    problem: pin.isOutside ? t('places.picker.outside') : undefined,
    saveError: error && getErrorMessage(error, t),
    disabledReason: useDisabledReason(),
    isSaving,
    submitPlace,
  };
}
