import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui';
import { colors, COMPACT_FONT_SCALE, spacing } from '@/constants/theme';
import { useLanguage } from '@/i18n/useLanguage';
import type { OrderDriver } from '@/store/api/generated';

/** A Saudi plate: digits left and letters right, Arabic above Latin. It never mirrors. */
export function Plate({ plate, plateParts: parts }: Pick<OrderDriver, 'plate' | 'plateParts'>) {
  const { t } = useTranslation();
  const { direction } = useLanguage();
  const columns = parts
    ? [
        [parts.arabicDigits, parts.latinDigits],
        [parts.arabicLetters, parts.latinLetters],
      ]
    : [[plate]];
  return (
    <View
      accessible
      role="img"
      aria-label={t('driver.plate', { plate })}
      style={[styles.plate, direction === 'rtl' && styles.reversed]}
    >
      {columns.map((cells) => (
        <View key={cells[0]} style={styles.column}>
          {cells.map((cell) => (
            <Text
              key={cell}
              variant="captionStrong"
              centered
              maxFontSizeMultiplier={COMPACT_FONT_SCALE}
              style={styles.cell}
            >
              {cell}
            </Text>
          ))}
        </View>
      ))}
    </View>
  );
}

// The grid lines are the plate's background, seen through the gaps.
const styles = StyleSheet.create({
  plate: {
    flexDirection: 'row',
    gap: 1,
    overflow: 'hidden',
    borderWidth: 1.5,
    borderRadius: 7,
    borderColor: colors.text,
    backgroundColor: colors.text,
  },
  reversed: { flexDirection: 'row-reverse' },
  column: { gap: 1 },
  cell: { flexGrow: 1, paddingHorizontal: spacing.sm, backgroundColor: colors.surface },
});
