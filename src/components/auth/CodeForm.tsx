import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { Button, Notice, Screen, Text } from '@/components/ui';
import { colors, sizes, spacing } from '@/constants/theme';
import { formatPhoneNumber } from '@/features/auth/phoneNumber';
import type { useCodeForm } from '@/hooks/auth/useCodeForm';

import { CodeInput } from './CodeInput';
import { StepHeading } from './StepHeading';

type CodeFormProps = { form: ReturnType<typeof useCodeForm> };

export function CodeForm({ form }: CodeFormProps) {
  const { t } = useTranslation();
  const retryAction = form.retryVerification && {
    label: t('common.retry'),
    onPress: form.retryVerification,
  };
  return (
    <Screen>
      <StepHeading
        icon="chatbubble-ellipses"
        title={t('auth.code.title')}
        message={t('auth.code.message', { phone: formatPhoneNumber(form.phone) })}
      />
      <CodeInput code={form.code} isInvalid={form.isRefused} onChangeText={form.changeText} />
      {form.errorMessage && <Notice message={form.errorMessage} action={retryAction} />}
      <View style={styles.status}>
        <CodeStatus form={form} />
      </View>
    </Screen>
  );
}

function CodeStatus({ form }: CodeFormProps) {
  const { t } = useTranslation();
  if (form.isVerifying) {
    return (
      <>
        <ActivityIndicator aria-hidden color={colors.primary} />
        <Text color="textSecondary">{t('auth.code.verifying')}</Text>
      </>
    );
  }
  if (form.resendSeconds > 0) {
    return (
      <Text color="textSecondary" centered style={styles.countdown}>
        {t('auth.code.resendIn', { count: form.resendSeconds })}
      </Text>
    );
  }
  return (
    <Button
      variant="link"
      icon="refresh"
      label={t('auth.code.resend')}
      busy={form.isSending}
      onPress={form.resendCode}
    />
  );
}

const styles = StyleSheet.create({
  status: {
    minHeight: sizes.target,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
  },
  countdown: { flexShrink: 1 },
});
