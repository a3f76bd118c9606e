import { generatedApi } from './generated';

export const placesApi = generatedApi.enhanceEndpoints({
  endpoints: {
    listSavedPlaces: { providesTags: ['SavedPlaces'] },
    savePlace: { invalidatesTags: ['SavedPlaces'] },
    deleteSavedPlace: { invalidatesTags: ['SavedPlaces'] },
  },
});

export const {
  useDeleteSavedPlaceMutation,
  useListSavedPlacesQuery,
  useReverseGeocodeQuery,
  useSavePlaceMutation,
  useSearchPlacesQuery,
} = placesApi;
