import logo from '@assets/brand/logo.png';
import { Image } from 'expo-image';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon, Pressable, Text } from '@/components/ui';
import { colors, COMPACT_FONT_SCALE, radii, sizes, spacing } from '@/constants/theme';
import { useLanguage } from '@/i18n/useLanguage';
import type { Language } from '@/store/api/generated';

import { Skyline } from './Skyline';

/** The height that the brand row, the headline, the buttons and the legal links need. */
const RESERVED_HEIGHT = 500;
const MIN_SKYLINE_HEIGHT = 90;
const MAX_SKYLINE_ASPECT = 0.59;

export function SignInHero({ onChangeLanguage }: { onChangeLanguage: (to: Language) => void }) {
  const { t } = useTranslation();
  const { width, height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const otherLanguage = useLanguage().language === 'ar' ? 'en' : 'ar';
  const freeHeight = height - insets.top - insets.bottom - RESERVED_HEIGHT;
  const skylineHeight = Math.min(
    Math.max(freeHeight, MIN_SKYLINE_HEIGHT),
    width * MAX_SKYLINE_ASPECT,
  );
  return (
    <View style={styles.hero}>
      <View style={styles.brandRow}>
        <Image source={logo} alt="" style={styles.logo} />
        <Text variant="headline" color="primary" allowFontScaling={false} style={styles.name}>
          {t('common.appName')}
        </Text>
        <Pressable haptic style={styles.language} onPress={() => onChangeLanguage(otherLanguage)}>
          <Icon name="globe-outline" size={16} />
          <Text variant="label" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
            {t(`account.languageNames.${otherLanguage}`)}
          </Text>
        </Pressable>
      </View>
      <Skyline height={skylineHeight} />
    </View>
  );
}

const styles = StyleSheet.create({
  hero: {
    flexGrow: 2,
    paddingTop: spacing.md,
    justifyContent: 'space-between',
    overflow: 'hidden',
    borderBottomStartRadius: radii.sheet,
    borderBottomEndRadius: radii.sheet,
    backgroundColor: colors.primaryTint,
  },
  brandRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.xl,
  },
  logo: { width: 40, height: 40 },
  name: { flexGrow: 1 },
  language: {
    minHeight: sizes.target,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: spacing.md,
    borderRadius: radii.round,
    backgroundColor: colors.surface,
  },
});
