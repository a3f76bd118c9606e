import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Pressable, Text } from '@/components/ui';
import { COMPACT_FONT_SCALE, sizes, spacing } from '@/constants/theme';

interface LegalNoteProps {
  openTerms: () => void;
  openPrivacy: () => void;
}

export function LegalNote({ openTerms, openPrivacy }: LegalNoteProps) {
  const { t } = useTranslation();
  return (
    <View>
      <Text
        variant="caption"
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        color="textSecondary"
        centered
      >
        {t('auth.agreement')}
      </Text>
      <View style={styles.links}>
        <LegalLink label={t('account.terms')} onPress={openTerms} />
        <Text variant="caption" maxFontSizeMultiplier={COMPACT_FONT_SCALE} color="textSecondary">
          {t('auth.and')}
        </Text>
        <LegalLink label={t('account.privacy')} onPress={openPrivacy} />
      </View>
    </View>
  );
}

function LegalLink({ label, onPress }: { label: string; onPress: () => void }) {
  return (
    <Pressable role="link" style={styles.link} onPress={onPress}>
      <Text variant="captionStrong" maxFontSizeMultiplier={COMPACT_FONT_SCALE} color="primary">
        {label}
      </Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  // The links' touch targets overlap the sentence above them.
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    alignItems: 'center',

    marginTop: -spacing.sm,
  },
  link: { minHeight: sizes.target, justifyContent: 'center' },
});
