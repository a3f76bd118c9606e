import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '@/features/errors/apiError';
import type { SavedPlaceEntry, SavedPlaceKind } from '@/store/api/generated';
import { useDeleteSavedPlaceMutation, useListSavedPlacesQuery } from '@/store/api/placesApi';
import { getLoadError } from '@/store/api/queryResult';

export function useSavedPlaces() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useListSavedPlacesQuery();
  const [deleteSavedPlace, deletion] = useDeleteSavedPlaceMutation();
  const [placeToDelete, setPlaceToDelete] = useState<SavedPlaceEntry>();

  function askToDelete(place: SavedPlaceEntry) {
    deletion.reset();
    setPlaceToDelete(place);
  }

  async function deletePlace(placeId: string) {
    const result = await deleteSavedPlace({ placeId });
    if (!result.error) setPlaceToDelete(undefined);
  }

  return {
    places: query.data?.items,
    error: getLoadError(query),
    reloadPlaces: query.refetch,
    openEditor: (kind: SavedPlaceKind, savedPlace?: SavedPlaceEntry) =>
      navigation.navigate('SavePlace', { kind, savedPlace }),
    placeToDelete,
    askToDelete,
    closeDialog: () => setPlaceToDelete(undefined),
    deletePlace,
    isDeleting: deletion.isLoading,
    deletionError: deletion.error && getErrorMessage(deletion.error, t),
  };
}
