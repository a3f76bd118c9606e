import { useTranslation } from 'react-i18next';

import { DeleteDialog } from '@/components/account/DeleteDialog';
import { SavedPlaceRow } from '@/components/places/SavedPlaceRow';
import { RowGroupSkeleton } from '@/components/skeletons/RowGroupSkeleton';
import { Button, ErrorState, ListRow, RowGroup, Screen, Text } from '@/components/ui';
import {
  FIXED_PLACE_KINDS,
  getSavedPlaceName,
  SAVED_PLACE_ICONS,
} from '@/features/places/savedPlaces';
import { useSavedPlaces } from '@/hooks/places/useSavedPlaces';
import type { SavedPlaceEntry } from '@/store/api/generated';

export function SavedPlacesScreen() {
  const { t } = useTranslation();
  const screen = useSavedPlaces();
  const { places, error, placeToDelete, openEditor } = screen;
  const title = t('places.saved.title');

  if (!places) {
    return (
      <Screen title={title}>
        {error ? (
          <ErrorState error={error} onRetry={screen.reloadPlaces} />
        ) : (
          <RowGroupSkeleton rowCount={2} />
        )}
      </Screen>
    );
  }

  const renderPlace = (place: SavedPlaceEntry) => (
    <SavedPlaceRow
      key={place.id}
      place={place}
      onEdit={() => openEditor(place.kind, place)}
      onDelete={() => screen.askToDelete(place)}
    />
  );

  return (
    <Screen
      title={title}
      footer={
        <Button icon="add" label={t('places.saved.add')} onPress={() => openEditor('other')} />
      }
    >
      <Text color="textSecondary">{t('places.saved.introduction')}</Text>
      <RowGroup>
        {FIXED_PLACE_KINDS.map((kind) => {
          const place = places.find((candidate) => candidate.kind === kind);
          if (place) return renderPlace(place);
          return (
            <ListRow
              key={kind}
              icon={SAVED_PLACE_ICONS[kind]}
              title={t(`places.kinds.${kind}`)}
              subtitle={t('places.saved.setAddress')}
              onPress={() => openEditor(kind)}
            />
          );
        })}
        {places.filter((place) => place.kind === 'other').map(renderPlace)}
      </RowGroup>
      {placeToDelete && (
        <DeleteDialog
          visible
          onClose={screen.closeDialog}

          title={t('places.saved.deleteQuestion', { name: getSavedPlaceName(placeToDelete, t) })}
          message={placeToDelete.label}
          actionLabel={t('common.delete')}
          errorMessage={screen.deletionError}
          isDeleting={screen.isDeleting}
          onDelete={() => screen.deletePlace(placeToDelete.id)}
        />
      )}
    </Screen>
  );
}
