import { StyleSheet, View } from 'react-native';

import { IconTile, Text } from '@/components/ui';
import { COMPACT_FONT_SCALE, spacing, type Tone } from '@/constants/theme';

interface PinSummaryProps {
  title: string;
  caption: string;
  tone: Tone;
}

/** The title keeps to one line, so that the map above does not resize as the address changes. */
export function PinSummary({ title, caption, tone }: PinSummaryProps) {
  return (
    <View style={styles.row}>
      <IconTile name="location" tone={tone} size={44} />
      <View style={styles.text}>
        <Text
          variant="subtitle"
          numberOfLines={1}
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          aria-live="polite"
        >
          {title}
        </Text>
        <Text variant="caption" color="textSecondary" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
          {caption}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingBottom: spacing.xs },
  text: { flex: 1 },
});
