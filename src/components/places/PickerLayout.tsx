import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button, type ButtonProps, Header, Panel, TextField } from '@/components/ui';
import { MAX_NOTE_LENGTH } from '@/constants/textLimits';
import { colors, COMPACT_FONT_SCALE, spacing } from '@/constants/theme';
import type { Pin } from '@/features/places/stops';
import type { PlaceSearch } from '@/hooks/places/usePlaceSearch';

import { PickerMap, type PickerMapProps } from './PickerMap';
import { SearchField } from './SearchField';
import { SearchResults } from './SearchResults';

interface PickerLayoutProps extends PickerMapProps {
  title: string;
  headerAction?: ReactNode;
  search: PlaceSearch;
  action: ButtonProps;
}

/** A search box over a map with a pin. Children go in the panel, above the note. */
export function PickerLayout(props: PropsWithChildren<PickerLayoutProps>) {
  const { title, headerAction, search, action, children, ...mapProps } = props;
  const { pin } = mapProps;
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();

  function selectPlace(place: Pin) {
    pin.moveTo(place);
    search.closeSearch();
  }

  return (
    <View style={[styles.screen, { paddingTop: insets.top }]}>
      <Header title={title} action={headerAction} />
      <SearchField search={search} />
      <View style={styles.body}>
        <View style={styles.body} aria-hidden={search.isOpen}>
          <PickerMap {...mapProps} />
          <KeyboardStickyView
            enabled={!search.isOpen}
            offset={{ opened: insets.bottom }}
            style={styles.panelFrame}
          >
            <Panel style={[styles.panel, { paddingBottom: insets.bottom + spacing.md }]}>
              <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.fields}>
                {children}
                <TextField
                  hideLabel
                  showCounter
                  icon="business-outline"
                  label={t('places.picker.note')}
                  maxLength={MAX_NOTE_LENGTH}
                  returnKeyType="done"
                  maxFontSizeMultiplier={COMPACT_FONT_SCALE}
                  value={pin.note}
                  onChangeText={pin.setNote}
                />
              </ScrollView>
              <Button
                {...action}
                disabled={action.disabled || pin.isMoving}
                style={styles.action}
              />
            </Panel>
          </KeyboardStickyView>
        </View>
        {search.isOpen && <SearchResults search={search} onSelect={selectPlace} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.surface },
  body: { flex: 1 },
  panelFrame: { maxHeight: '68%' },
  panel: { flexShrink: 1 },
  fields: { gap: spacing.sm, paddingHorizontal: spacing.gutter },
  action: { marginTop: spacing.md, marginHorizontal: spacing.gutter },
});
