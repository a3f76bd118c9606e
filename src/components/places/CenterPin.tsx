import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { Notice } from '@/components/ui';
import { colors, radii, shadows, sizes, spacing } from '@/constants/theme';
import type { MapOffset } from '@/services/map';

const HEAD_SIZE = 40;
const STEM_HEIGHT = 18;
const LIFT_HEIGHT = 10;
const LIFT_DURATION_MS = 140;

interface CenterPinProps {
  tone: 'success' | 'primary';
  isLifted: boolean;
  problem?: string;
  onDragStart: () => void;
  onDragEnd: (offset: MapOffset) => void;
}

/** Points at the centre of its parent. After a drag it returns there, and the map follows. */
export function CenterPin({ tone, isLifted, problem, onDragStart, onDragEnd }: CenterPinProps) {
  const x = useSharedValue(0);
  const y = useSharedValue(0);
  const lift = useSharedValue(0);

  useEffect(() => {
    lift.set(withTiming(isLifted ? LIFT_HEIGHT : 0, { duration: LIFT_DURATION_MS }));
  }, [isLifted, lift]);

  const drag = Gesture.Pan()
    .runOnJS(true)
    .onStart(onDragStart)
    .onUpdate(({ translationX, translationY }) => {
      x.set(translationX);
      y.set(translationY);
    })
    .onEnd(({ translationX, translationY }) => {
      onDragEnd({ x: translationX, y: translationY });
      x.set(withTiming(0));
      y.set(withTiming(0));
    });

  const dragStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: x.get() }, { translateY: y.get() }],
  }));
  const liftStyle = useAnimatedStyle(() => ({ transform: [{ translateY: -lift.get() }] }));

  return (
    <View style={styles.upperHalf}>
      <GestureDetector gesture={drag}>
        <Animated.View aria-hidden testID="pin" style={[styles.pin, dragStyle]}>
          <View style={styles.shadow} />
          <Animated.View style={[styles.pin, liftStyle]}>
            <View style={[styles.head, { backgroundColor: colors[problem ? 'error' : tone] }]}>
              <View style={[styles.core, tone === 'primary' && styles.squareCore]} />
            </View>
            <View style={styles.stem} />
          </Animated.View>
        </Animated.View>
      </GestureDetector>
      {problem && (
        <View style={styles.problem}>
          <Notice message={problem} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  upperHalf: {
    height: '50%',
    flexDirection: 'column-reverse',
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  problem: {
    width: '92%',
    maxWidth: 400,
    marginBottom: spacing.xs,
    borderRadius: radii.input,
    boxShadow: shadows.floating,
    pointerEvents: 'none',
  },
  pin: { width: sizes.target, alignItems: 'center' },
  head: {
    width: HEAD_SIZE,
    height: HEAD_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 3,
    borderColor: colors.surface,
    borderRadius: radii.round,
    boxShadow: shadows.floating,
  },
  core: { width: 12, height: 12, borderRadius: radii.round, backgroundColor: colors.surface },
  squareCore: { borderRadius: 3 },
  stem: { width: 3, height: STEM_HEIGHT, borderRadius: 2, backgroundColor: colors.text },
  shadow: {
    position: 'absolute',
    bottom: -3,
    width: 14,
    height: 6,
    borderRadius: radii.round,
    backgroundColor: colors.text,
    opacity: 0.25,
  },
});
