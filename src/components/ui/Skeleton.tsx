import { type PropsWithChildren, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { type DimensionValue, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { colors, radii } from '@/constants/theme';

interface SkeletonProps {
  height: number;
  width?: DimensionValue;
  radius?: number;
}

/** One pulsing block in the shape of content that is loading. */
export function Skeleton(props: SkeletonProps) {
  return (
    <SkeletonGroup>
      <SkeletonBlock {...props} />
    </SkeletonGroup>
  );
}

export function SkeletonBlock({ height, width = '100%', radius = radii.card }: SkeletonProps) {
  return <View style={{ height, width, borderRadius: radius, backgroundColor: colors.muted }} />;
}

/** Pulses its SkeletonBlocks together, and is one element for screen readers. */
export function SkeletonGroup({ children }: PropsWithChildren) {
  const { t } = useTranslation();
  const opacity = useSharedValue(1);
  // Reanimated skips the animation when the system asks for reduced motion.
  useEffect(() => opacity.set(withRepeat(withTiming(0.5, { duration: 700 }), -1, true)), [opacity]);
  const pulse = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  return (
    <Animated.View accessible role="progressbar" aria-label={t('common.loading')} style={pulse}>
      {children}
    </Animated.View>
  );
}
