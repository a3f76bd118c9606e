import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  type SharedValue,
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { colors, radii } from '@/constants/theme';

const RING_PHASES = [1 / 4, 7 / 12, 11 / 12];
const RING_DIAMETER = 320;
const RING_OPACITY = 0.28;
const CYCLE_DURATION_MS = 3_600;

/** Rings that spread from the centre of the parent. With reduced motion they stand still. */
export function SearchRings() {
  const progress = useSharedValue(0);
  useEffect(() => {
    const cycle = withTiming(1, { duration: CYCLE_DURATION_MS, easing: Easing.linear });
    progress.set(withRepeat(cycle, -1));
  }, [progress]);

  return (
    <View aria-hidden style={styles.container}>
      {RING_PHASES.map((phase) => (
        <Ring key={phase} phase={phase} progress={progress} />
      ))}
    </View>
  );
}

function Ring({ phase, progress }: { phase: number; progress: SharedValue<number> }) {
  const spread = useAnimatedStyle(() => {
    const scale = (progress.get() + phase) % 1;
    return { opacity: RING_OPACITY * (1 - scale * scale), transform: [{ scale }] };
  });
  return <Animated.View style={[styles.ring, spread]} />;
}

const styles = StyleSheet.create({
  container: { ...StyleSheet.absoluteFill, alignItems: 'center', justifyContent: 'center' },
  ring: {
    position: 'absolute',
    width: RING_DIAMETER,
    height: RING_DIAMETER,
    borderRadius: radii.round,
    backgroundColor: colors.accent,
  },
});
