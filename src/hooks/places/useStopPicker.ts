import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { RIYADH_CENTER } from '@/features/map/coordinates';
import {
  areStopsTooClose,
  MIN_STOP_DISTANCE_METERS,
  OTHER_STOP,
  type StopName,
} from '@/features/places/stops';
import { useDiscardGuard } from '@/hooks/app/useDiscardGuard';
import type { ScreenProps } from '@/navigation/types';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { completeStopLabel } from '@/store/places';
import { draftUpdated, selectDraft } from '@/store/slices/bookingDraft';

import { useDeviceLocation } from './useDeviceLocation';
import { usePin } from './usePin';
import { usePlaceSearch } from './usePlaceSearch';

export function useStopPicker({ navigation, route }: ScreenProps<'LocationPicker'>) {
  const { stop, isEditing } = route.params;
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const draft = useAppSelector(selectDraft);
  const { position } = useDeviceLocation();

  // At the first step a drop-off from an earlier attempt is no constraint: it comes next.
  const isFirstStep = stop === 'pickup' && !isEditing;
  const otherPlace = isFirstStep ? null : draft[OTHER_STOP[stop]];
  const start = otherPlace ?? position ?? RIYADH_CENTER;
  const pin = usePin(draft[stop] ?? { lat: start.lat, lng: start.lng });
  const isUnset = stop === 'dropoff' && !draft.dropoff && !pin.isChosen;
  const search = usePlaceSearch(pin.place, isUnset);
  const discardGuard = useDiscardGuard(pin.hasUnsavedNote);

  function findProblem(): string | undefined {
    if (isUnset) return undefined;
    if (pin.isOutside) return t('places.picker.outside');
    if (!otherPlace || !areStopsTooClose(pin.place, otherPlace)) return undefined;
    return t('places.picker.tooClose', { meters: MIN_STOP_DISTANCE_METERS });
  }

  function savePinAs(target: StopName) {
    dispatch(draftUpdated({ [target]: pin.place }));
    if (!pin.hasLabel) void dispatch(completeStopLabel(target, pin.place));
    pin.resetPin();
  }

  function confirmStop() {
    Keyboard.dismiss();
    savePinAs(stop);
    if (isEditing) discardGuard.leaveScreen();
    else if (isFirstStep) navigation.navigate('LocationPicker', { stop: 'dropoff' });
    else navigation.navigate('VehicleChoice');
  }

  function swapStops() {
    savePinAs(OTHER_STOP[stop]);
    dispatch(draftUpdated({ [stop]: otherPlace }));
  }

  const problem = findProblem();
  const canConfirm = !isUnset && !problem && !pin.isNoteTooLong;
  return {
    pin,
    search,
    discardGuard,
    otherPlace,
    problem,
    isUnset,
    canConfirm,
    canSwap: canConfirm && otherPlace !== null,
    confirmStop,
    swapStops,
    editOtherStop: () =>
      navigation.navigate('LocationPicker', { stop: OTHER_STOP[stop], isEditing: true }),
  };
}
