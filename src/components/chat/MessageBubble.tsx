import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, Icon, Text } from '@/components/ui';
import { colors, radii, spacing } from '@/constants/theme';
import type { MessageRow } from '@/features/chat/rows';
import { formatTime } from '@/features/format/dates';
import { detectDirection } from '@/features/text/direction';
import { useIsOnline } from '@/hooks/app/useIsOnline';
import { useLanguage } from '@/i18n/useLanguage';
import { useServices } from '@/services/context';

const STATUS_ICONS = {
  queued: 'time-outline',
  sent: 'checkmark',
  read: 'checkmark-done',
  failed: 'alert-circle',
} as const;

const TEXT_COLORS = {
  incoming: { body: 'text', details: 'textSecondary' },
  queued: { body: 'text', details: 'textSecondary' },
  sent: { body: 'onPrimary', details: 'onPrimary' },
  read: { body: 'onPrimary', details: 'onPrimary' },
  failed: { body: 'text', details: 'error' },
} as const;

interface MessageBubbleProps {
  row: MessageRow;
  /** Absent while the chat takes no messages. */
  onRetry?: (row: MessageRow) => void;
  onDiscard: (row: MessageRow) => void;
}

/** Writes `text` in its own direction, whatever the app's language. */
function useOwnDirection(text: string) {
  const { direction } = useLanguage();
  const startAlignment = useServices().layout.getStartAlignment(direction);
  const endAlignment = startAlignment === 'left' ? 'right' : 'left';
  const writingDirection = detectDirection(text) ?? direction;
  const textAlign = writingDirection === direction ? startAlignment : endAlignment;
  return { writingDirection, textAlign } as const;
}

export const MessageBubble = memo(function MessageBubble(props: MessageBubbleProps) {
  const { row, onRetry, onDiscard } = props;
  const { status, body } = row;
  const { t } = useTranslation();
  const bodyStyle = useOwnDirection(body);
  const isOnline = useIsOnline();
  const isOwn = status !== 'incoming';
  const time = formatTime(row.time);
  const statusLabel = isOwn ? t(`chat.statuses.${status}`) : undefined;
  // Online, a message is queued only for a moment, and the bubble must not change its width.
  const isStatusSpelledOut = status === 'failed' || (status === 'queued' && !isOnline);
  const summary = [`${t(isOwn ? 'chat.you' : 'driver.title')}: ${body}`, time, statusLabel];

  return (
    <View style={isOwn ? styles.ownRow : styles.incomingRow}>
      <View
        accessible
        role="article"
        aria-label={summary.filter(Boolean).join(', ')}
        style={[styles.bubble, isOwn && styles.own, styles[status]]}
      >
        <Text selectable color={TEXT_COLORS[status].body} style={bodyStyle}>
          {body}
        </Text>
        <View style={styles.details}>
          <Text variant="caption" color={TEXT_COLORS[status].details}>
            {isStatusSpelledOut ? statusLabel : time}
          </Text>
          {isOwn && (
            <Icon name={STATUS_ICONS[status]} size={16} color={TEXT_COLORS[status].details} />
          )}
        </View>
      </View>
      {row.refusal && (
        <>
          <Text role="alert" variant="caption" color="error" style={styles.refusal}>
            {row.refusal}
          </Text>
          <View style={styles.actions}>
            <Button variant="link" label={t('common.delete')} onPress={() => onDiscard(row)} />
            {onRetry && (
              <Button variant="link" label={t('common.retry')} onPress={() => onRetry(row)} />
            )}
          </View>
        </>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  incomingRow: { alignItems: 'flex-start' },
  ownRow: { alignItems: 'flex-end' },
  bubble: {
    maxWidth: '80%',
    paddingHorizontal: spacing.md,
    paddingTop: spacing.sm,
    paddingBottom: 6,
    borderWidth: 1,
    borderRadius: radii.card,
  },
  own: { borderBottomEndRadius: spacing.xs },
  incoming: {
    borderBottomStartRadius: spacing.xs,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  queued: { borderColor: colors.primaryBorder, backgroundColor: colors.primaryTint },
  sent: { borderColor: colors.primary, backgroundColor: colors.primary },
  read: { borderColor: colors.primary, backgroundColor: colors.primary },
  failed: { borderColor: colors.error, backgroundColor: colors.errorTint },
  details: { flexDirection: 'row', alignItems: 'center', alignSelf: 'flex-end', gap: spacing.xs },
  refusal: { maxWidth: '80%', marginTop: spacing.xs },
  actions: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.xl },
});
