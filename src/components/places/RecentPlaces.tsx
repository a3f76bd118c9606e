import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ListRow, Section } from '@/components/ui';
import type { Place } from '@/store/api/generated';

interface RecentPlacesProps {
  places: Place[];
  onSelect: (place: Place) => void;
}

export function RecentPlaces({ places, onSelect }: RecentPlacesProps) {
  const { t } = useTranslation();
  if (places.length === 0) return null;

  return (
    <Section title={t('places.recent')}>
      <View>
        {places.map((place) => (
          <ListRow
            key={`${place.lat}:${place.lng}`}
            icon="time-outline"
            title={place.label}
            subtitle={place.note}
            onPress={() => onSelect(place)}
          />
        ))}
      </View>
    </Section>
  );
}
