import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { StopMark } from '@/components/route/RouteStops';
import { BackButton, IconButton, Pressable, Text } from '@/components/ui';
import { colors, COMPACT_FONT_SCALE, radii, shadows, spacing } from '@/constants/theme';

const BAR_HEIGHT = 48;
/** How far the bar reaches below the top safe area. */
export const STOPS_BAR_EXTENT = spacing.sm + BAR_HEIGHT;

interface StopsBarProps {
  labels: { pickup: string; dropoff: string };
  onEdit: (stop: 'pickup' | 'dropoff') => void;
  onSwap: () => void;
}

/** Floats over the map: back, the two stops, and the swap between them. */
export function StopsBar({ labels, onEdit, onSwap }: StopsBarProps) {
  const { t } = useTranslation();
  const { top } = useSafeAreaInsets();

  const renderStop = (stop: 'pickup' | 'dropoff') => (
    <Pressable
      aria-label={t(`vehicles.editStop.${stop}`, { label: labels[stop] })}
      style={styles.stop}
      onPress={() => onEdit(stop)}
    >
      <StopMark kind={stop} />
      <Text
        variant="label"
        numberOfLines={1}
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        style={styles.label}
      >
        {removeAreaNames(labels[stop])}
      </Text>
    </Pressable>
  );

  return (
    <View style={[styles.bar, { top: top + spacing.sm }]}>
      <BackButton floating />
      <View style={styles.stops}>
        {renderStop('pickup')}
        <IconButton icon="swap-horizontal" label={t('places.picker.swap')} onPress={onSwap} />
        {renderStop('dropoff')}
      </View>
    </View>
  );
}

/** Shortens "Al Olaya, Riyadh" to "Al Olaya". */
function removeAreaNames(label: string): string {
  return label.replace(/[,،].*/, '');
}

const styles = StyleSheet.create({
  bar: {
    position: 'absolute',
    start: spacing.md,
    end: spacing.md,
    flexDirection: 'row',
    gap: spacing.sm,
  },
  stops: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.md,
    borderRadius: radii.round,
    backgroundColor: colors.surface,
    boxShadow: shadows.floating,
  },
  stop: { flex: 1, height: BAR_HEIGHT, flexDirection: 'row', alignItems: 'center', gap: 6 },
  label: { flexShrink: 1 },
});
