import { ActivityIndicator, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { colors, radii, shadows, sizes } from '@/constants/theme';

import { Icon, type IconName } from './Icon';
import { Pressable } from './Pressable';

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  /** `floating` is for buttons over a map. */
  variant?: 'plain' | 'muted' | 'primary' | 'floating';
  disabled?: boolean;
  busy?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function IconButton(props: IconButtonProps) {
  const { icon, label, onPress, variant = 'plain', disabled, busy, style } = props;
  const color = variant === 'primary' ? 'onPrimary' : 'text';
  return (
    <Pressable
      aria-label={label}
      disabled={disabled || busy}
      onPress={() => onPress()}
      style={[styles.plain, styles[variant], disabled && styles.disabled, style]}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={colors[color]} />
      ) : (
        <Icon name={icon} color={color} />
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  plain: {
    width: sizes.target,
    height: sizes.target,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
  },
  muted: { backgroundColor: colors.muted },
  primary: { backgroundColor: colors.primary },
  floating: { width: 48, height: 48, backgroundColor: colors.surface, boxShadow: shadows.floating },
  disabled: { opacity: 0.4 },
});
