import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, Notice, Screen, Text, TextField } from '@/components/ui';
import { colors } from '@/constants/theme';
import { COUNTRY_CODE } from '@/features/auth/phoneNumber';
import { isolateLeftToRight } from '@/features/text/direction';
import type { usePhoneForm } from '@/hooks/auth/usePhoneForm';

import { StepHeading } from './StepHeading';

interface PhoneFormProps {
  title: string;
  message: string;
  form: ReturnType<typeof usePhoneForm>;
}

export function PhoneForm({ title, message, form }: PhoneFormProps) {
  const { t } = useTranslation();
  return (
    <Screen
      footer={
        <Button label={t('auth.phone.submit')} busy={form.isSending} onPress={form.submitPhone} />
      }
    >
      <StepHeading icon="call" title={title} message={message} />
      <TextField
        label={t('auth.phone.label')}
        placeholder="5X XXX XXXX"
        leftToRight
        leading={
          <>
            <Text variant="bodyStrong">{isolateLeftToRight(COUNTRY_CODE)}</Text>
            <View style={styles.separator} />
          </>
        }
        error={form.fieldError}
        value={form.text}
        onChangeText={form.changeText}
        onSubmitEditing={form.submitPhone}
        autoFocus
        autoComplete="tel"
        inputMode="tel"
      />
      {form.errorMessage && <Notice message={form.errorMessage} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  separator: { width: 1, height: 24, backgroundColor: colors.border },
});
