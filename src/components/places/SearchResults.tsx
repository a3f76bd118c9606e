import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { RowGroupSkeleton } from '@/components/skeletons/RowGroupSkeleton';
import { ErrorNotice, type IconName, ListRow, Notice, Text } from '@/components/ui';
import { colors, spacing } from '@/constants/theme';
import type { Pin } from '@/features/places/stops';
import type { PlaceSearch } from '@/hooks/places/usePlaceSearch';
import type { PlaceKind } from '@/store/api/generated';

import { KnownPlaces } from './KnownPlaces';

const KIND_ICONS: Record<PlaceKind, IconName> = {
  city: 'business-outline',
  village: 'business-outline',
  district: 'grid-outline',
  main_road: 'trail-sign-outline',
  street: 'trail-sign-outline',
  landmark: 'flag-outline',
  point_of_interest: 'storefront-outline',
  address: 'home-outline',
};

interface SearchResultsProps {
  search: PlaceSearch;
  onSelect: (place: Pin) => void;
}

/** Covers its parent with the matches, or before any typing with saved and recent places. */
export function SearchResults({ search, onSelect }: SearchResultsProps) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardState((state) => state.height);
  const paddingBottom = Math.max(insets.bottom, keyboardHeight) + spacing.lg;

  return (
    <View style={styles.overlay}>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, { paddingBottom }]}
      >
        {search.hasQuery && <Matches search={search} onSelect={onSelect} />}
        <ListRow
          icon="map-outline"
          tone="primary"
          title={t('places.search.chooseOnMap')}
          onPress={search.closeSearch}
        />
        {!search.hasQuery && <KnownPlaces onSelect={onSelect} />}
        <Text variant="caption" color="textSecondary" centered style={styles.credit}>
          {t('places.search.credit')}
        </Text>
      </ScrollView>
    </View>
  );
}

function Matches({ search, onSelect }: SearchResultsProps) {
  const { t } = useTranslation();
  const { results, error, isSearching } = search;

  if (error && !isSearching) return <ErrorNotice error={error} onRetry={search.retrySearch} />;
  if (!results || (isSearching && results.items.length === 0)) {
    return <RowGroupSkeleton rowCount={2} />;
  }
  if (results.linkUnresolved) {
    return <Notice tone="warning" icon="link" message={t('places.search.unresolvedLink')} />;
  }
  if (results.items.length === 0) {
    return <Notice tone="neutral" icon="search" message={t('places.search.noMatch')} />;
  }
  return results.items.map((match) => (
    <ListRow
      key={`${match.label}:${match.lat}:${match.lng}`}
      icon={match.kind ? KIND_ICONS[match.kind] : 'location-outline'}
      title={match.name}
      subtitle={match.insideServiceArea ? match.area : t('places.search.outside')}
      trailing={null}
      onPress={() => onSelect(match)}
    />
  ));
}

const styles = StyleSheet.create({
  overlay: { ...StyleSheet.absoluteFill, backgroundColor: colors.surface },
  content: { paddingHorizontal: spacing.gutter },
  credit: { paddingTop: spacing.lg },
});
