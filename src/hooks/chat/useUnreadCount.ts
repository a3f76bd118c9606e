import { skipToken } from '@reduxjs/toolkit/query';

import { listUnreadMessages } from '@/features/chat/thread';
import { MESSAGE_PAGE_SIZE, useListMessagesQuery } from '@/store/api/chatApi';
import { useAppSelector } from '@/store/hooks';
import { selectThread } from '@/store/slices/chatThreads';

/** Counts the driver's unread messages, those that arrived while the app was away included. */
export function useUnreadCount(orderId: string | undefined): number {
  useListMessagesQuery(orderId ? { orderId, limit: MESSAGE_PAGE_SIZE } : skipToken);
  return useAppSelector((state) =>
    orderId ? listUnreadMessages(selectThread(state, orderId)).length : 0,
  );
}
