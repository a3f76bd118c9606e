import { skipToken } from '@reduxjs/toolkit/query';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { MAX_NOTE_LENGTH } from '@/constants/textLimits';
import { type Coordinates, formatCoordinates } from '@/features/map/coordinates';
import type { Pin } from '@/features/places/stops';
import { isTooLong } from '@/features/text/length';
import type { Place } from '@/store/api/generated';
import { useReverseGeocodeQuery } from '@/store/api/placesApi';

import { useDeviceLocation } from './useDeviceLocation';

export type PinState = ReturnType<typeof usePin>;

/** The picker's pin and note. Until the customer moves it, the pin follows `defaultPin`. */
export function usePin(defaultPin: Pin) {
  const { t } = useTranslation();
  const { requestPosition } = useDeviceLocation();
  const [chosenPin, setChosenPin] = useState<Pin>();
  // Panning moves the pin without a camera command, so the camera's target is separate.
  const [cameraTarget, setCameraTarget] = useState<{ point: Coordinates; key: string }>();
  const [typedNote, setTypedNote] = useState<string>();
  const [isMoving, setIsMoving] = useState(false);
  const moveCount = useRef(0);

  const pin = chosenPin ?? defaultPin;
  const camera = cameraTarget ?? { point: defaultPin, key: formatCoordinates(defaultPin) };
  const { currentData: address, isFetching } = useReverseGeocodeQuery(
    pin.label ? skipToken : { coordinates: formatCoordinates(pin) },
  );
  const label = pin.label ?? address?.label;
  const isAddressLoading = label === undefined && isFetching;
  const note = typedNote ?? pin.note ?? '';
  const place: Place = {
    lat: pin.lat,
    lng: pin.lng,
    label: label ?? t('places.picker.unnamed'),
    note: note.trim() || null,
  };

  function moveTo(target: Pin) {
    moveCount.current += 1;
    setChosenPin(target);
    setCameraTarget({ point: target, key: `move-${moveCount.current}` });
    setIsMoving(false);
    if (target.note) setTypedNote(undefined);
  }

  function startPan() {
    moveCount.current += 1;
    setChosenPin(pin);
    setCameraTarget(camera);
    setIsMoving(true);
  }

  function endPan(center: Coordinates) {
    setChosenPin({ ...center, note: pin.note });
    setIsMoving(false);
  }

  async function moveToDevice() {
    const initialMoveCount = moveCount.current;
    const position = await requestPosition();
    // A slow position must not undo what the customer chose meanwhile.
    if (position && moveCount.current === initialMoveCount) moveTo(position);
  }

  /** Follows `defaultPin` again. */
  function resetPin() {
    moveCount.current += 1;
    setChosenPin(undefined);
    setCameraTarget(undefined);
    setTypedNote(undefined);
  }

  return {
    place,
    title: isAddressLoading || isMoving ? t('places.picker.findingAddress') : place.label,
    camera,
    note,
    hasLabel: label !== undefined,
    hasUnsavedNote: note.trim() !== (pin.note ?? ''),
    isNoteTooLong: isTooLong(note, MAX_NOTE_LENGTH),
    isAddressLoading,
    isChosen: chosenPin !== undefined,
    isOutside: (pin.insideServiceArea ?? address?.insideServiceArea) === false,
    isMoving,
    setNote: setTypedNote,
    moveTo,
    moveToDevice,
    startPan,
    endPan,
    resetPin,
  };
}
