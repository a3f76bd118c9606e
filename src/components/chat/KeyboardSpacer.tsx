import { useReanimatedKeyboardAnimation } from 'react-native-keyboard-controller';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** Grows with the keyboard, less the bottom inset that the footer above it already has. */
export function KeyboardSpacer() {
  const { bottom } = useSafeAreaInsets();
  // The library reports the keyboard's height as a negative number.
  const { height } = useReanimatedKeyboardAnimation();
  const style = useAnimatedStyle(() => ({ height: Math.max(0, -height.value - bottom) }));
  return <Animated.View style={style} />;
}
