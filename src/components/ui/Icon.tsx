import Ionicons from '@expo/vector-icons/Ionicons';

import { type ColorName, colors, sizes } from '@/constants/theme';
import { useLanguage } from '@/i18n/useLanguage';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

const DIRECTIONAL_NAME = /(back|forward|undo|redo|log-out|^send)/;

/** Decorative: the control around it carries the label. Arrows mirror in Arabic. */
export function Icon({ name, size = sizes.icon, color = 'text' }: IconProps) {
  const isMirrored = useLanguage().direction === 'rtl' && DIRECTIONAL_NAME.test(name);
  return (
    <Ionicons
      aria-hidden
      name={name}
      size={size}
      color={colors[color]}
      style={isMirrored && { transform: [{ scaleX: -1 }] }}
    />
  );
}
