import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { DeleteButton } from '@/components/account/DeleteButton';
import { ListRow } from '@/components/ui';
import { formatAddress, getSavedPlaceName, SAVED_PLACE_ICONS } from '@/features/places/savedPlaces';
import type { SavedPlaceEntry } from '@/store/api/generated';

interface SavedPlaceRowProps {
  place: SavedPlaceEntry;
  onEdit: () => void;
  onDelete: () => void;
}

export function SavedPlaceRow({ place, onEdit, onDelete }: SavedPlaceRowProps) {
  const { t } = useTranslation();
  const name = getSavedPlaceName(place, t);

  return (
    <View style={styles.row}>
      <View style={styles.place}>
        <ListRow
          icon={SAVED_PLACE_ICONS[place.kind]}
          tone="primary"
          title={name}
          subtitle={formatAddress(place)}
          trailing={null}
          onPress={onEdit}
        />
      </View>
      <DeleteButton label={t('places.saved.deleteNamed', { name })} onPress={onDelete} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  place: { flex: 1 },
});
