import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Chip } from '@/components/ui';
import { spacing } from '@/constants/theme';
import {
  FIXED_PLACE_KINDS,
  getSavedPlaceName,
  SAVED_PLACE_ICONS,
} from '@/features/places/savedPlaces';
import type { SavedPlaceEntry, SavedPlaceKind } from '@/store/api/generated';

const MAX_NAMED_CHIP_COUNT = 2;

interface SavedPlaceChipsProps {
  /** Undefined until loaded. */
  places?: SavedPlaceEntry[];
  isLoading: boolean;
  onSelect: (place: SavedPlaceEntry) => void;
  onAdd: (kind: SavedPlaceKind) => void;
  onShowAll: () => void;
}

export function SavedPlaceChips(props: SavedPlaceChipsProps) {
  const { places, isLoading, onSelect, onAdd, onShowAll } = props;
  const { t } = useTranslation();
  const namedPlaces = places?.filter((place) => place.kind === 'other') ?? [];

  function selectKind(kind: SavedPlaceKind) {
    // Without the list, saving a Home could replace one that the customer cannot see.
    if (!places) return onShowAll();
    const place = places.find((candidate) => candidate.kind === kind);
    return place ? onSelect(place) : onAdd(kind);
  }

  return (
    <View style={styles.chips}>
      {FIXED_PLACE_KINDS.map((kind) => (
        <Chip
          key={kind}
          icon={SAVED_PLACE_ICONS[kind]}
          label={t(`places.kinds.${kind}`)}
          disabled={isLoading}
          onPress={() => selectKind(kind)}
        />
      ))}
      {namedPlaces.slice(0, MAX_NAMED_CHIP_COUNT).map((place) => (
        <Chip
          key={place.id}
          singleLine
          icon={SAVED_PLACE_ICONS.other}
          label={getSavedPlaceName(place, t)}
          onPress={() => onSelect(place)}
        />
      ))}
      {namedPlaces.length > 0 ? (
        <Chip icon="list" label={t('places.saved.title')} onPress={onShowAll} />
      ) : (
        <Chip icon="add" label={t('places.saved.add')} onPress={() => onAdd('other')} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
