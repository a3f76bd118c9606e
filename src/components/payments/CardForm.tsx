import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type TextInput, useWindowDimensions, View } from 'react-native';

import { Icon, SwitchRow, Text, TextField } from '@/components/ui';
import { COMPACT_FONT_SCALE, spacing } from '@/constants/theme';
import type { CardField } from '@/features/payments/cardInput';
import type { CardFormState } from '@/hooks/payments/useCardForm';

const MIN_COLUMN_WIDTH = 110;

export function CardForm({ form, disabled }: { form: CardFormState; disabled?: boolean }) {
  const { t } = useTranslation();
  // With large text the two columns stack, so that neither label wraps.
  const columnStyle = {
    flexGrow: 1,
    flexBasis: MIN_COLUMN_WIDTH * useWindowDimensions().fontScale,
  };
  const numberRef = useRef<TextInput>(null);
  const expiryRef = useRef<TextInput>(null);
  const cvcRef = useRef<TextInput>(null);
  const { focusRequest } = form;
  useEffect(() => {
    const refs = { number: numberRef, expiry: expiryRef, cvc: cvcRef };
    if (focusRequest) refs[focusRequest.field].current?.focus();
  }, [focusRequest]);

  const getFieldProps = (field: CardField) =>
    ({
      label: t(`payments.card.${field}`),
      value: form.input[field],
      error: form.getError(field),
      onChangeText: (text: string) => form.changeField(field, text),
      onBlur: () => form.finishField(field),
      inputMode: 'numeric',
      leftToRight: true,
      readOnly: disabled,
    }) as const;

  return (
    <View style={styles.form}>
      <TextField
        {...getFieldProps('number')}
        ref={numberRef}
        autoComplete="cc-number"
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        placeholder="0000 0000 0000 0000"
        trailing={
          form.brand && (
            <Text variant="label" color="info" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
              {form.brand}
            </Text>
          )
        }
      />
      <View style={styles.row}>
        <View style={columnStyle}>
          <TextField
            {...getFieldProps('expiry')}
            ref={expiryRef}
            autoComplete="cc-exp"
            placeholder="MM/YY"
          />
        </View>
        <View style={columnStyle}>
          <TextField
            {...getFieldProps('cvc')}
            ref={cvcRef}
            autoComplete="cc-csc"
            placeholder="000"
          />
        </View>
      </View>
      <SwitchRow
        title={t('payments.card.save')}
        value={form.shouldSave}
        onChange={form.setShouldSave}
        disabled={disabled}
      />
      <View style={styles.privacy}>
        <Icon name="lock-closed-outline" size={16} color="textSecondary" />
        <Text variant="caption" color="textSecondary" style={styles.privacyText}>
          {t('payments.card.privacy')}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  form: { paddingBottom: spacing.md },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md, paddingTop: spacing.md },
  privacy: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  privacyText: { flex: 1 },
});
