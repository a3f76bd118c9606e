import { type ReactNode, type Ref, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, type TextInputProps, View } from 'react-native';

import { colors, MAX_FONT_SCALE, radii, sizes, spacing, typography } from '@/constants/theme';
import { countCharacters } from '@/features/text/length';
import { useLanguage } from '@/i18n/useLanguage';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

interface TextFieldProps extends Omit<TextInputProps, 'style'> {
  label: string;
  value: string;
  /** Leaves the label to screen readers, and uses it as the default placeholder. */
  hideLabel?: boolean;
  /** `filled` is the grey field for search and chat. */
  variant?: 'outlined' | 'filled';
  icon?: IconName;
  leading?: ReactNode;
  trailing?: ReactNode;
  error?: string;
  hint?: string;
  /** A longer text shows an error. It is never cut, so the form must refuse to send it. */
  maxLength?: number;
  /** Shows the length out of `maxLength`. */
  showCounter?: boolean;
  /** For phone numbers, card numbers and amounts, which never mirror. */
  leftToRight?: boolean;
  /** Large bold text, for the one value that a screen is about. */
  prominent?: boolean;
  /** The height of a multiline field before it grows. */
  minHeight?: number;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  hideLabel,
  variant = 'outlined',
  icon,
  leading,
  trailing,
  error: formError,
  hint,
  maxLength = Infinity,
  showCounter,
  leftToRight,
  prominent,
  minHeight = sizes.button - 2,
  ...inputProps
}: TextFieldProps) {
  const { t } = useTranslation();
  const [isFocused, setIsFocused] = useState(false);
  const isLayoutMirrored = useLanguage().direction === 'rtl';
  const direction = isLayoutMirrored && !leftToRight ? 'rtl' : 'ltr';
  const characterCount = countCharacters(inputProps.value);
  const error = characterCount > maxLength ? t('common.tooLong', { maxLength }) : formError;
  const note = error ?? hint;
  useAnnouncement(error);
  const counter = showCounter && (
    <Text variant="caption" color="textSecondary" style={inputProps.multiline && styles.counter}>
      {`${characterCount}/${maxLength}`}
    </Text>
  );
  return (
    <View style={styles.container}>
      {!hideLabel && <Text variant="label">{label}</Text>}
      <View
        style={[
          styles.box,
          styles[variant],
          isLayoutMirrored && leftToRight && styles.reversed,
          isFocused && styles.focused,
          error !== undefined && styles.invalid,
        ]}
      >
        {icon && <Icon name={icon} size={20} color="textSecondary" />}
        {leading}
        <TextInput
          aria-label={label}
          placeholder={hideLabel ? label : undefined}
          placeholderTextColor={colors.textSecondary}
          selectionColor={colors.accent}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          {...inputProps}
          style={[
            styles.input,
            prominent && styles.prominent,
            inputProps.multiline && styles.multiline,
            // Unlike Text, TextInput takes a physical alignment.
            { minHeight, textAlign: direction === 'rtl' ? 'right' : 'left' },
            leftToRight && { writingDirection: 'ltr' },
          ]}
          onFocus={(event) => {
            setIsFocused(true);
            inputProps.onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            inputProps.onBlur?.(event);
          }}
        />
        {!inputProps.multiline && characterCount > 0 && counter}
        {trailing}
      </View>
      {inputProps.multiline && counter}
      {note && (
        <Text variant="caption" color={error ? 'error' : 'textSecondary'}>
          {note}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.xs },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    borderWidth: 1,
    borderRadius: radii.input,
  },
  outlined: { borderColor: colors.inputBorder, backgroundColor: colors.surface },
  filled: { borderColor: colors.muted, backgroundColor: colors.muted },
  reversed: { flexDirection: 'row-reverse' },
  focused: { borderColor: colors.primary, backgroundColor: colors.surface },
  invalid: { borderColor: colors.error },
  input: {
    flex: 1,
    fontFamily: typography.body.fontFamily,
    fontSize: typography.body.fontSize,
    color: colors.text,
  },
  prominent: { fontFamily: typography.headline.fontFamily, fontSize: typography.headline.fontSize },
  multiline: { maxHeight: 160, paddingVertical: spacing.md, textAlignVertical: 'top' },
  counter: { alignSelf: 'flex-end' },
});
