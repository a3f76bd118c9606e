import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { LanguageChoice } from '@/components/account/LanguageChoice';
import { NameField } from '@/components/account/NameField';
import { StepHeading } from '@/components/auth/StepHeading';
import { Button, Screen, Text } from '@/components/ui';
import { spacing } from '@/constants/theme';
import { useChangeLanguage } from '@/hooks/account/useChangeLanguage';
import { useNameForm } from '@/hooks/account/useNameForm';
import { useSignOut } from '@/hooks/account/useSignOut';

export function ProfileSetupScreen() {
  const { t } = useTranslation();
  const form = useNameForm('');
  const changeLanguage = useChangeLanguage();
  const signOut = useSignOut();
  return (
    <Screen
      variant="bare"
      footer={
        <Button label={t('auth.setup.submit')} busy={form.isSaving} onPress={form.submitName} />
      }
    >
      <Button variant="link" label={t('account.signOut')} onPress={signOut} style={styles.exit} />
      <StepHeading icon="person" title={t('auth.setup.title')} message={t('auth.setup.message')} />
      <NameField form={form} />
      <View style={styles.language}>
        <Text variant="label">{t('auth.setup.language')}</Text>
        <LanguageChoice onChange={changeLanguage} />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  exit: { alignSelf: 'flex-end' },
  language: { gap: spacing.xs, marginTop: spacing.sm },
});
