import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Pressable, RadioMark, Text } from '@/components/ui';
import { colors, radii, sizes, spacing } from '@/constants/theme';
import { useLanguage } from '@/i18n/useLanguage';
import type { Language } from '@/store/api/generated';

const LANGUAGES: Language[] = ['ar', 'en'];

export function LanguageChoice({ onChange }: { onChange: (language: Language) => void }) {
  const { t } = useTranslation();
  const currentLanguage = useLanguage().language;
  return (
    <View role="radiogroup" aria-label={t('account.language')} style={styles.options}>
      {LANGUAGES.map((language) => {
        const isSelected = language === currentLanguage;
        return (
          <Pressable
            key={language}
            role="radio"
            aria-checked={isSelected}
            haptic
            onPress={() => onChange(language)}
            style={[styles.option, isSelected && styles.selected]}
          >
            <RadioMark checked={isSelected} />
            <Text variant="bodyStrong">{t(`account.languageNames.${language}`)}</Text>
          </Pressable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  options: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  option: {
    flexGrow: 1,
    minWidth: '45%',
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    borderWidth: 1.5,
    borderColor: colors.border,
    borderRadius: radii.input,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.primaryTint },
});
