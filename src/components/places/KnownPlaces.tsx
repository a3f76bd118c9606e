import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ListRow } from '@/components/ui';
import { spacing } from '@/constants/theme';
import { formatAddress, getSavedPlaceName, SAVED_PLACE_ICONS } from '@/features/places/savedPlaces';
import { useKnownPlaces } from '@/hooks/places/useKnownPlaces';
import type { Place } from '@/store/api/generated';

import { RecentPlaces } from './RecentPlaces';

export function KnownPlaces({ onSelect }: { onSelect: (place: Place) => void }) {
  const { t } = useTranslation();
  const { savedPlaces, recentPlaces } = useKnownPlaces();

  return (
    <View style={styles.sections}>
      <View>
        {savedPlaces?.map((place) => (
          <ListRow
            key={place.id}
            icon={SAVED_PLACE_ICONS[place.kind]}
            title={getSavedPlaceName(place, t)}
            subtitle={formatAddress(place)}
            onPress={() => onSelect(place)}
          />
        ))}
      </View>
      <RecentPlaces places={recentPlaces} onSelect={onSelect} />
    </View>
  );
}

const styles = StyleSheet.create({ sections: { gap: spacing.md } });
