import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';

import { listUnreadMessages, type Thread } from '@/features/chat/thread';
import { getChatNotificationId } from '@/features/notifications/content';
import { useIsForeground } from '@/hooks/app/useIsForeground';
import { useServices } from '@/services/context';
import type { ReadMessagesRequest } from '@/store/api/generated';

/** Tells the server which messages the customer has had in front of them. */
export function useReadReceipts(orderId: string, thread: Thread) {
  const { notifications, socket } = useServices();
  const isFocused = useIsFocused();
  const isForeground = useIsForeground();
  const lastMessageId = listUnreadMessages(thread).at(-1)?.id;

  useEffect(() => {
    if (!isFocused || !isForeground || !lastMessageId) return;
    const receipt: ReadMessagesRequest = { orderId, lastMessageId };
    // A receipt that fails is sent again at the next connection.
    const sendReceipt = () => void socket.request('chat:read', receipt).catch(() => undefined);
    sendReceipt();
    void notifications.dismiss(getChatNotificationId(orderId));
    return socket.onConnect(sendReceipt);
  }, [isFocused, isForeground, lastMessageId, notifications, orderId, socket]);
}
