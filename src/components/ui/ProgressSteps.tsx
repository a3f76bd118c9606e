import { StyleSheet, View } from 'react-native';

import { colors, radii, spacing } from '@/constants/theme';

interface ProgressStepsProps {
  stepCount: number;
  reachedCount: number;
}

/** Decorative: the text beside it names the step. */
export function ProgressSteps({ stepCount, reachedCount }: ProgressStepsProps) {
  return (
    <View aria-hidden style={styles.row}>
      {Array.from({ length: stepCount }, (_, index) => (
        <View key={index} style={[styles.step, index < reachedCount && styles.reached]} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.xs },
  step: { flex: 1, height: 4, borderRadius: radii.round, backgroundColor: colors.border },
  reached: { backgroundColor: colors.primary },
});
