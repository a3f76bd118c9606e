import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { type IconName, IconTile, Text } from '@/components/ui';
import { COMPACT_FONT_SCALE, spacing, type Tone } from '@/constants/theme';

/** Below this height the icon would push the field under the keyboard. */
const MIN_HEIGHT_FOR_ICON = 700;

interface StepHeadingProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  message: string;
}

export function StepHeading({ icon, tone = 'primary', title, message }: StepHeadingProps) {
  const isTall = useWindowDimensions().height >= MIN_HEIGHT_FOR_ICON;
  return (
    <View style={styles.container}>
      {isTall && <IconTile name={icon} tone={tone} size={56} />}
      <View style={styles.text}>
        <Text
          role="heading"
          variant={isTall ? 'headline' : 'title'}
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        >
          {title}
        </Text>
        <Text color="textSecondary">{message}</Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.md, marginBottom: spacing.sm },
  text: { gap: spacing.xs },
});
