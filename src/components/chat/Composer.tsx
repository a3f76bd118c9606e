import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, TextInput, View } from 'react-native';

import { Button, Chip, Footer, IconButton, Text } from '@/components/ui';
import { MAX_MESSAGE_LENGTH } from '@/constants/textLimits';
import { colors, MAX_FONT_SCALE, sizes, spacing, typography } from '@/constants/theme';
import { detectDirection } from '@/features/text/direction';
import { useComposer } from '@/hooks/chat/useComposer';
import { useLanguage } from '@/i18n/useLanguage';

const COUNTER_THRESHOLD = 900;

interface ComposerProps {
  orderId: string;
  quickReplies: string[];
  onSend: (body: string) => void;
}

/** Reads the draft itself, so that typing does not render the message list again. */
export function Composer({ orderId, quickReplies, onSend }: ComposerProps) {
  const { t } = useTranslation();
  const { direction } = useLanguage();
  const composer = useComposer(orderId, onSend);
  const writingDirection = detectDirection(composer.draft) ?? direction;

  return (
    <Footer>
      {!composer.draft && quickReplies.length > 0 && (
        <QuickReplies replies={quickReplies} onChoose={composer.chooseQuickReply} />
      )}
      {composer.characterCount >= COUNTER_THRESHOLD && (
        <LengthCounter characterCount={composer.characterCount} />
      )}
      <View style={styles.inputRow}>
        <TextInput
          multiline
          aria-label={t('chat.message')}
          placeholder={t('chat.message')}
          placeholderTextColor={colors.textSecondary}
          selectionColor={colors.accent}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          value={composer.draft}
          onChangeText={composer.changeDraft}
          style={[
            styles.input,
            { writingDirection, textAlign: writingDirection === 'rtl' ? 'right' : 'left' },
          ]}
        />
        <IconButton
          icon="arrow-up"
          variant="primary"
          label={t('chat.send')}
          disabled={!composer.isSendable || !composer.isOnline}
          onPress={composer.sendDraft}
        />
      </View>
      {!composer.isOnline && (
        <Button
          icon="time-outline"
          label={t('chat.sendWhenOnline')}
          disabled={!composer.isSendable}
          onPress={composer.sendDraft}
        />
      )}
    </Footer>
  );
}

function QuickReplies(props: { replies: string[]; onChoose: (reply: string) => void }) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.replies}
      contentContainerStyle={styles.repliesContent}
    >
      {props.replies.map((reply) => (
        <Chip key={reply} label={reply} onPress={() => props.onChoose(reply)} />
      ))}
    </ScrollView>
  );
}

function LengthCounter({ characterCount }: { characterCount: number }) {
  const { t } = useTranslation();
  const isTooLong = characterCount > MAX_MESSAGE_LENGTH;
  return (
    <View style={styles.counter}>
      <Text variant="caption" color="error" aria-live="polite" style={styles.counterMessage}>
        {isTooLong && t('chat.tooLong')}
      </Text>
      <Text variant="caption" color={isTooLong ? 'error' : 'textSecondary'}>
        {`${characterCount}/${MAX_MESSAGE_LENGTH}`}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  replies: { marginHorizontal: -spacing.gutter },
  repliesContent: { flexGrow: 1, gap: spacing.sm, paddingHorizontal: spacing.gutter },
  counter: { flexDirection: 'row', gap: spacing.sm },
  counterMessage: { flex: 1 },
  inputRow: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm },
  input: {
    flex: 1,
    minHeight: sizes.target,
    maxHeight: 120,
    paddingHorizontal: spacing.lg,
    paddingVertical: 10,
    borderRadius: sizes.target / 2,
    backgroundColor: colors.muted,
    fontFamily: typography.body.fontFamily,
    fontSize: typography.body.fontSize,
    color: colors.text,
  },
});
