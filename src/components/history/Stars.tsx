import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon, Pressable } from '@/components/ui';
import { sizes } from '@/constants/theme';

const STAR_COUNTS = [1, 2, 3, 4, 5];

/** The outline gives the yellow fill enough contrast. */
function Star({ isFilled, size }: { isFilled: boolean; size: number }) {
  return (
    <View>
      {isFilled && (
        <View style={StyleSheet.absoluteFill}>
          <Icon name="star" size={size} color="star" />
        </View>
      )}
      <Icon name="star-outline" size={size} color="starOutline" />
    </View>
  );
}

export function Stars({ stars, size = 16 }: { stars: number; size?: number }) {
  const { t } = useTranslation();
  return (
    <View accessible role="img" aria-label={t('rating.stars', { count: stars })} style={styles.row}>
      {STAR_COUNTS.map((count) => (
        <Star key={count} isFilled={count <= stars} size={size} />
      ))}
    </View>
  );
}

export function StarPicker(props: { stars: number; onChange: (stars: number) => void }) {
  const { t } = useTranslation();
  return (
    <View role="radiogroup" style={styles.picker}>
      {STAR_COUNTS.map((count) => (
        <Pressable
          key={count}
          role="radio"
          aria-label={t('rating.stars', { count })}
          aria-checked={count === props.stars}
          haptic
          style={styles.target}
          onPress={() => props.onChange(count)}
        >
          <Star isFilled={count <= props.stars} size={40} />
        </Pressable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 2 },
  picker: { flexDirection: 'row', justifyContent: 'center' },
  target: {
    flex: 1,
    maxWidth: 56,
    minHeight: sizes.target,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
