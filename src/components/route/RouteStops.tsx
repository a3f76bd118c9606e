import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui';
import { colors, COMPACT_FONT_SCALE, radii, spacing } from '@/constants/theme';
import type { Place } from '@/store/api/generated';

const SINGLE_LINE_PROPS = { numberOfLines: 1, maxFontSizeMultiplier: COMPACT_FONT_SCALE };

type Stop = Pick<Place, 'label' | 'note'>;

interface RouteStopsProps {
  pickup: Stop;
  dropoff: Stop;
  /** One line per stop, without the notes. */
  compact?: boolean;
}

export function RouteStops({ pickup, dropoff, compact }: RouteStopsProps) {
  return (
    <View style={styles.stops}>
      <StopRow kind="pickup" stop={pickup} compact={compact} />
      <StopRow kind="dropoff" stop={dropoff} compact={compact} />
    </View>
  );
}

export function StopMark({ kind }: { kind: 'pickup' | 'dropoff' }) {
  const { t } = useTranslation();
  return <View role="img" aria-label={t(`common.${kind}`)} style={[styles.mark, styles[kind]]} />;
}

function StopRow(props: { kind: 'pickup' | 'dropoff'; stop: Stop; compact?: boolean }) {
  const { kind, stop, compact } = props;
  return (
    <View style={styles.row}>
      <View style={styles.rail}>
        <StopMark kind={kind} />
        {kind === 'pickup' && <View style={styles.line} />}
      </View>
      <View style={[styles.text, kind === 'pickup' && styles.pickupText]}>
        <Text variant="bodyStrong" {...(compact && SINGLE_LINE_PROPS)}>
          {stop.label}
        </Text>
        {!compact && stop.note ? (
          <Text variant="caption" color="textSecondary">
            {stop.note}
          </Text>
        ) : null}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  stops: { flexGrow: 1, flexShrink: 1 },
  row: { flexDirection: 'row', gap: spacing.md },
  rail: { alignItems: 'center', paddingTop: 6, gap: spacing.xs },
  mark: { width: 12, height: 12 },
  pickup: { borderRadius: radii.round, backgroundColor: colors.success },
  dropoff: { borderRadius: 3, backgroundColor: colors.primary },
  line: { flex: 1, width: 2, marginBottom: -2, backgroundColor: colors.border },
  text: { flex: 1 },
  pickupText: { paddingBottom: spacing.sm },
});
