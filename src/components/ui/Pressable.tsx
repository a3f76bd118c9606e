import {
  type GestureResponderEvent,
  Pressable as NativePressable,
  type PressableProps as NativePressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { useServices } from '@/services/context';

interface PressableProps extends NativePressableProps {
  style?: StyleProp<ViewStyle>;
  /** Plays the selection haptic. */
  haptic?: boolean;
}

/** The base of every control: a role, and feedback while pressed. */
export function Pressable({ style, haptic, onPress, ...props }: PressableProps) {
  const { haptics } = useServices();

  function handlePress(event: GestureResponderEvent) {
    if (haptic) haptics.play('selection');
    onPress?.(event);
  }

  return (
    <NativePressable
      role="button"
      style={({ pressed }) => [style, pressed && { opacity: 0.75 }]}
      onPress={handlePress}
      {...props}
    />
  );
}
