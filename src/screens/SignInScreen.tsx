import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { GoogleMark } from '@/components/auth/GoogleMark';
import { LegalNote } from '@/components/auth/LegalNote';
import { SignInHero } from '@/components/auth/SignInHero';
import { Button, Notice, Text } from '@/components/ui';
import { colors, COMPACT_FONT_SCALE, spacing } from '@/constants/theme';
import { useChangeLanguage } from '@/hooks/account/useChangeLanguage';
import { useLegalLinks } from '@/hooks/account/useLegalLinks';
import { useProviderSignIn } from '@/hooks/auth/useProviderSignIn';
import type { ScreenProps } from '@/navigation/types';

export function SignInScreen({ navigation }: ScreenProps<'SignIn'>) {
  const { t } = useTranslation();
  const { top, bottom } = useSafeAreaInsets();
  const { signIn, busyProvider, errorMessage } = useProviderSignIn();
  const changeLanguage = useChangeLanguage();
  const legalLinks = useLegalLinks();
  return (
    <View style={[styles.screen, { paddingTop: top }]}>
      <ScrollView bounces={false} contentContainerStyle={[styles.page, { paddingBottom: bottom }]}>
        <SignInHero onChangeLanguage={changeLanguage} />
        <View style={styles.introduction}>
          <Text role="heading" variant="headline" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
            {t('auth.headline')}
          </Text>
          <Text color="textSecondary">{t('auth.tagline')}</Text>
        </View>
        <View style={styles.actions}>
          {errorMessage && <Notice message={errorMessage} />}
          <Button
            icon="call"
            label={t('auth.continueWithPhone')}
            onPress={() => navigation.navigate('Phone')}
          />
          <Button
            variant="black"
            icon="logo-apple"
            label={t('auth.continueWithApple')}
            busy={busyProvider === 'apple'}
            onPress={() => signIn('apple')}
          />
          <Button
            variant="outline"
            icon={<GoogleMark />}
            label={t('auth.continueWithGoogle')}
            busy={busyProvider === 'google'}
            onPress={() => signIn('google')}
          />
          <LegalNote {...legalLinks} />
        </View>
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.primaryTint },
  page: { flexGrow: 1, gap: spacing.lg, backgroundColor: colors.background },
  introduction: { flexGrow: 1, gap: spacing.xs, paddingHorizontal: spacing.xl },
  actions: { gap: 10, paddingHorizontal: spacing.xl },
});
