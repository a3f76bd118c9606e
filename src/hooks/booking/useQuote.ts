import { skipToken } from '@reduxjs/toolkit/query';

import type { Quote, VehicleCode } from '@/store/api/generated';
import { getLatestResult } from '@/store/api/queryResult';
import { useGetQuoteQuery } from '@/store/api/quotesApi';
import { useAppSelector } from '@/store/hooks';
import { type BookingDraft, selectDraft } from '@/store/slices/bookingDraft';

const DEFAULT_VEHICLE_CODE: VehicleCode = 'van';

/** The quote for the draft's stops and loaders. A failed refresh keeps the last one. */
export function useQuote({ pollingInterval = 0 } = {}) {
  const draft = useAppSelector(selectDraft);
  const query = useGetQuoteQuery(buildQueryArg(draft), {
    pollingInterval,
    skipPollingIfUnfocused: true,
  });
  const { data: quote, isOutdated, error } = getLatestResult(query);
  return {
    quote,
    /** Undefined if the chosen type is no longer offered: it is never replaced unasked. */
    vehicle: quote && findVehicle(quote, draft.vehicleCode),
    /** `quote` is for the draft's previous stops or loaders, and the new one is loading. */
    isOutdated,
    error,
    reloadQuote: query.refetch,
  };
}

function buildQueryArg({ pickup, dropoff, loaderCount }: BookingDraft) {
  if (!pickup || !dropoff) return skipToken;
  return {
    quoteRequest: {
      pickup: { lat: pickup.lat, lng: pickup.lng },
      dropoff: { lat: dropoff.lat, lng: dropoff.lng },
      loaderCount,
    },
  };
}

function findVehicle({ vehicles }: Quote, chosenCode: VehicleCode | null) {
  if (chosenCode) return vehicles.find(({ code }) => code === chosenCode);
  return vehicles.find(({ code }) => code === DEFAULT_VEHICLE_CODE) ?? vehicles[0];
}
