import { useEffect, useMemo, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, FlatList, StyleSheet, View } from 'react-native';

import { Badge, Notice, SkeletonBlock, SkeletonGroup } from '@/components/ui';
import { colors, spacing } from '@/constants/theme';
import type { ChatRow, MessageRow } from '@/features/chat/rows';
import { countDaysAgo, formatDate } from '@/features/format/dates';
import { useLanguage } from '@/i18n/useLanguage';

import { MessageBubble } from './MessageBubble';

// A new message scrolls into view only if the customer is not reading older ones.
const SCROLL_ANCHOR = { minIndexForVisible: 0, autoscrollToTopThreshold: 120 };

interface MessageListProps {
  /** Oldest first. */
  rows: ChatRow[];
  isLoadingOlder: boolean;
  onOldestReached: () => void;
  onRetry?: (row: MessageRow) => void;
  onDiscard: (row: MessageRow) => void;
}

/** Inverted, so the newest message stays above the keyboard as the list shrinks. */
export function MessageList(props: MessageListProps) {
  const { rows, isLoadingOlder, onOldestReached, onRetry, onDiscard } = props;
  const { t } = useTranslation();
  const newestFirst = useMemo(() => [...rows].reverse(), [rows]);
  const list = useRef<FlatList<ChatRow>>(null);
  const queuedKey = newestFirst.find(
    (row) => row.kind === 'message' && row.status === 'queued',
  )?.key;
  // Shows the customer the message that they have just written.
  useEffect(() => {
    if (queuedKey) list.current?.scrollToOffset({ offset: 0 });
  }, [queuedKey]);

  function renderRow({ item: row }: { item: ChatRow }) {
    if (row.kind === 'day') return <DaySeparator time={row.time} />;
    if (row.kind === 'driverChange') {
      return <Notice tone="info" icon="swap-horizontal" message={t('chat.driverChanged')} />;
    }
    return <MessageBubble row={row} onRetry={onRetry} onDiscard={onDiscard} />;
  }

  return (
    <FlatList
      ref={list}
      testID="message-list"
      inverted
      data={newestFirst}
      renderItem={renderRow}
      initialNumToRender={20}
      // On Android, text in a clipped list cannot be selected.
      removeClippedSubviews={false}
      onEndReached={onOldestReached}
      maintainVisibleContentPosition={SCROLL_ANCHOR}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
      ListFooterComponent={
        isLoadingOlder ? (
          <ActivityIndicator aria-label={t('common.loading')} color={colors.primary} />
        ) : null
      }
    />
  );
}

export function MessageListSkeleton() {
  return (
    <View style={styles.skeleton}>
      <SkeletonGroup>
        <View style={styles.content}>
          <SkeletonBlock height={58} width="56%" />
          <View style={styles.skeletonOwnRow}>
            <SkeletonBlock height={58} width="40%" />
          </View>
          <SkeletonBlock height={82} width="68%" />
        </View>
      </SkeletonGroup>
    </View>
  );
}

function DaySeparator({ time }: { time: string }) {
  const { t } = useTranslation();
  const { language } = useLanguage();
  const recentDayNames = [t('common.today'), t('common.yesterday')];
  return (
    <View style={styles.day}>
      <Badge label={recentDayNames[countDaysAgo(time)] ?? formatDate(time, language)} />
    </View>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.sm, padding: spacing.gutter },
  day: { alignItems: 'center', paddingTop: spacing.xs },
  skeleton: { flex: 1, justifyContent: 'flex-end' },
  skeletonOwnRow: { alignItems: 'flex-end' },
});
