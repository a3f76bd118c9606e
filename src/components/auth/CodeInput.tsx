import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';
import OtpTextInput from 'react-native-otp-textinput';

import { colors, COMPACT_FONT_SCALE, fonts, radii, spacing } from '@/constants/theme';
import { CODE_LENGTH } from '@/features/auth/code';
import { useLanguage } from '@/i18n/useLanguage';

interface CodeInputProps {
  code: string;
  isInvalid: boolean;
  onChangeText: (text: string) => void;
}

/**
 * The library's cells cut a pasted or autofilled code to one digit and drop Arabic digits. So they
 * only display the code, and one field over them takes the input and the screen reader's focus.
 */
export function CodeInput({ code, isInvalid, onChangeText }: CodeInputProps) {
  const { t } = useTranslation();
  const isMirrored = useLanguage().direction === 'rtl';
  const borderColors = Array.from({ length: CODE_LENGTH }, (_, index) => {
    if (isInvalid) return colors.error;
    return index <= code.length ? colors.primary : colors.inputBorder;
  });
  return (
    <View>
      <View aria-hidden style={styles.cells}>
        <OtpTextInput
          key={code}
          defaultValue={code}
          inputCount={CODE_LENGTH}
          disabled
          tabIndex={-1}
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          tintColor={borderColors}
          offTintColor={borderColors}
          containerStyle={{ flexDirection: isMirrored ? 'row-reverse' : 'row', gap: spacing.sm }}
          textInputStyle={styles.cell}
        />
      </View>
      <TextInput
        aria-label={t('auth.code.label')}
        value={code}
        onChangeText={onChangeText}
        selection={{ start: code.length, end: code.length }}
        autoFocus
        autoComplete="one-time-code"
        inputMode="numeric"
        selectionColor={colors.transparent}
        style={styles.field}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  cells: { pointerEvents: 'none' },
  cell: {
    flex: 1,
    width: 0,
    height: 60,
    margin: 0,
    padding: 0,
    borderWidth: 1.5,
    borderBottomWidth: 1.5,
    borderRadius: radii.input,
    backgroundColor: colors.surface,
    color: colors.text,
    fontFamily: fonts.bold,
    fontSize: 24,
    fontWeight: 'normal',
  },
  // iOS sends no touch to a view whose opacity is 0.01 or less.
  field: { ...StyleSheet.absoluteFill, width: '100%', opacity: 0.02, color: colors.surface },
});
