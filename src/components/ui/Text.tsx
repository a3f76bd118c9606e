import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { type ColorName, colors, MAX_FONT_SCALE, typography } from '@/constants/theme';
import { useLanguage } from '@/i18n/useLanguage';
import { useServices } from '@/services/context';

interface TextProps extends NativeTextProps {
  variant?: keyof typeof typography;
  color?: ColorName;
  centered?: boolean;
}

export function Text({ variant = 'body', color = 'text', centered, style, ...props }: TextProps) {
  const { direction } = useLanguage();
  const { layout } = useServices();
  const textAlign = centered ? 'center' : layout.getStartAlignment(direction);
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[typography[variant], { color: colors[color], textAlign }, style]}
      {...props}
    />
  );
}
