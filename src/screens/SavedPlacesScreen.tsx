import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';

import { SavedPlaceRow } from '@/components/places/SavedPlaceRow';
import {
  Button,
  Card,
  Dialog,
  Divider,
  ErrorState,
  ListRow,
  Notice,
  Screen,
  Skeleton,
  Text,
} from '@/components/ui';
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
        {error ? <ErrorState error={error} onRetry={screen.retry} /> : <Skeleton height={130} />}
      </Screen>
    );
  }

  const renderPlace = (place: SavedPlaceEntry) => (
    <SavedPlaceRow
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
      <Card variant="list">
        {FIXED_PLACE_KINDS.map((kind, index) => {
          const place = places.find((candidate) => candidate.kind === kind);
          return (
            <Fragment key={kind}>
              {index > 0 && <Divider />}
              {place ? (
                renderPlace(place)
              ) : (
                <ListRow
                  icon={SAVED_PLACE_ICONS[kind]}
                  title={t(`places.kinds.${kind}`)}
                  subtitle={t('places.saved.setAddress')}
                  onPress={() => openEditor(kind)}
                />
              )}
            </Fragment>
          );
        })}
        {places
          .filter((place) => place.kind === 'other')
          .map((place) => (
            <Fragment key={place.id}>
              <Divider />
              {renderPlace(place)}
            </Fragment>
          ))}
      </Card>
      {placeToDelete && (
        <Dialog
          visible
          onClose={screen.closeDialog}
          icon="trash-outline"
          tone="error"
          title={t('places.saved.deleteQuestion', { name: getSavedPlaceName(placeToDelete, t) })}
          message={placeToDelete.label}
          action={{
            variant: 'destructive',
            label: t('places.saved.delete'),
            busy: screen.isDeleting,
            onPress: () => screen.deletePlace(placeToDelete.id),
          }}
        >
          {screen.deletionError && <Notice message={screen.deletionError} />}
        </Dialog>
      )}
    </Screen>
  );
}
