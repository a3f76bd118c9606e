import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { colors, radii, shadows, sizes, spacing } from '@/constants/theme';

import { Icon, type IconName } from './Icon';
import { Pressable } from './Pressable';
import { Text } from './Text';

interface ChipProps {
  label: string;
  onPress: () => void;
  icon?: IconName;
  /** When set, the chip is one option of a choice. */
  selected?: boolean;
  /** For a chip over a map. */
  floating?: boolean;
  /** Cuts off a long label. */
  singleLine?: boolean;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Chip(props: ChipProps) {
  const { label, onPress, icon, selected, floating, singleLine, disabled, style } = props;
  const isOption = selected !== undefined;
  return (
    <Pressable
      role={isOption ? 'radio' : 'button'}
      aria-label={label}
      aria-checked={selected}
      haptic={isOption}
      disabled={disabled}
      onPress={() => onPress()}
      style={[styles.chip, selected && styles.selected, floating && styles.floating, style]}
    >
      {icon && <Icon name={icon} size={18} color={selected || floating ? 'primary' : 'text'} />}
      <Text
        variant="label"
        color={selected ? 'primary' : 'text'}
        numberOfLines={singleLine ? 1 : undefined}
        style={styles.label}
      >
        {label}
      </Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  chip: {
    minHeight: sizes.target,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: spacing.lg - 2,
    borderWidth: 1.5,
    borderColor: colors.transparent,
    borderRadius: radii.round,
    backgroundColor: colors.muted,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.primaryTint },
  floating: { backgroundColor: colors.surface, boxShadow: shadows.floating },
  label: { flexShrink: 1 },
});
