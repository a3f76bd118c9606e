import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { IconButton, TextField } from '@/components/ui';
import { MAX_QUERY_LENGTH } from '@/constants/textLimits';
import { colors, COMPACT_FONT_SCALE, spacing } from '@/constants/theme';
import type { PlaceSearch } from '@/hooks/places/usePlaceSearch';

/** Long enough for a pasted message with a link. */

export function SearchField({ search }: { search: PlaceSearch }) {
  const { t } = useTranslation();
  const controls = (
    <View style={styles.controls}>
      {search.isSearching && <ActivityIndicator aria-hidden color={colors.textSecondary} />}
      <IconButton
        icon="close"
        label={t(search.text ? 'places.search.clear' : 'places.search.close')}
        onPress={search.text ? () => search.setText('') : search.closeSearch}
      />
    </View>
  );

  return (
    <View style={styles.field}>
      <TextField
        hideLabel
        variant="filled"
        icon="search"
        label={t('places.search.label')}
        autoFocus={search.isOpen}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        maxLength={MAX_QUERY_LENGTH}
        value={search.text}
        trailing={search.isOpen && controls}
        onChangeText={search.setText}
        onFocus={search.openSearch}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.md },
  controls: { flexDirection: 'row', alignItems: 'center', marginEnd: -spacing.sm },
});
