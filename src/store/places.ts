import { type Coordinates, formatCoordinates } from '@/features/map/coordinates';
import type { StopName } from '@/features/places/stops';

import type { Place } from './api/generated';
import { placesApi } from './api/placesApi';
import { draftUpdated, selectDraft } from './slices/bookingDraft';
import { locatingFinished, locatingStarted } from './slices/deviceLocation';
import type { AppThunk } from './types';

/** Reads the position. The system's prompt appears once, and again only if `canAskAgain`. */
export const locateDevice =
  ({
    canAskAgain,
  }: {
    canAskAgain: boolean;
  }): AppThunk<Promise<Coordinates | 'denied' | 'unavailable'>> =>
  async (dispatch, _, { services: { location } }) => {
    let permission = await location.getPermission();
    if (permission === 'undetermined' || (permission === 'denied' && canAskAgain)) {
      permission = await location.requestPermission();
    }
    if (permission !== 'granted') return 'denied';

    dispatch(locatingStarted());
    const position = await location.getPosition();
    dispatch(locatingFinished(position));
    return position ?? 'unavailable';
  };

/** Names a stop that was confirmed before its address arrived, unless it has moved since. */
export const completeStopLabel =
  (stop: StopName, place: Place): AppThunk<Promise<void>> =>
  async (dispatch, getState) => {
    const coordinates = formatCoordinates(place);
    const { data } = await dispatch(
      placesApi.endpoints.reverseGeocode.initiate({ coordinates }, { subscribe: false }),
    );
    const current = selectDraft(getState())[stop];
    if (data && current && formatCoordinates(current) === coordinates) {
      dispatch(draftUpdated({ [stop]: { ...current, label: data.label } }));
    }
  };
