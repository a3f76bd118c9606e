import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { ChatHeader } from '@/components/chat/ChatHeader';
import { Composer } from '@/components/chat/Composer';
import { KeyboardSpacer } from '@/components/chat/KeyboardSpacer';
import { MessageList, MessageListSkeleton } from '@/components/chat/MessageList';
import { EmptyState, ErrorState, Footer, Notice } from '@/components/ui';
import { colors, spacing } from '@/constants/theme';
import { useIsOnline } from '@/hooks/app/useIsOnline';
import { useChat } from '@/hooks/chat/useChat';
import type { ScreenProps } from '@/navigation/types';

export function ChatScreen({ route }: ScreenProps<'Chat'>) {
  const { orderId } = route.params;
  const chat = useChat(orderId);
  return (
    <View style={styles.screen}>
      <ChatHeader order={chat.order} />
      {chat.rows.length > 0 ? <Messages chat={chat} /> : <Placeholder chat={chat} />}
      {chat.readOnlyReason ? (
        <Footer>
          <Notice tone="neutral" icon="lock-closed" message={chat.readOnlyReason} />
        </Footer>
      ) : (
        <Composer orderId={orderId} quickReplies={chat.quickReplies} onSend={chat.queueMessage} />
      )}
      <KeyboardSpacer />
    </View>
  );
}

type ChatProps = { chat: ReturnType<typeof useChat> };

function Messages({ chat }: ChatProps) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  return (
    <>
      {chat.error && isOnline && (
        <View style={styles.notice}>
          <Notice
            message={t('chat.loadFailed')}
            action={{ label: t('common.retry'), onPress: chat.reloadMessages }}
          />
        </View>
      )}
      <MessageList
        rows={chat.rows}
        isLoadingOlder={chat.isLoadingOlder}
        onOldestReached={chat.loadOlderMessages}
        onRetry={chat.readOnlyReason ? undefined : chat.retryMessage}
        onDiscard={chat.discardMessage}
      />
    </>
  );
}

function Placeholder({ chat }: ChatProps) {
  const { t } = useTranslation();
  if (!chat.isLoaded && !chat.error) return <MessageListSkeleton />;
  const text = chat.readOnlyReason
    ? { title: t('chat.emptyClosedTitle') }
    : { title: t('chat.emptyTitle'), message: t('chat.emptyMessage') };
  return (
    <ScrollView contentContainerStyle={styles.placeholder}>
      {chat.isLoaded ? (
        <EmptyState icon="chatbubbles-outline" {...text} />
      ) : (
        <ErrorState error={chat.error} onRetry={chat.reloadMessages} />
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
  notice: { paddingHorizontal: spacing.gutter, paddingTop: spacing.sm },
  placeholder: { flexGrow: 1 },
});
