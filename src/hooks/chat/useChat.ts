import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { listQuickReplies } from '@/features/chat/quickReplies';
import { buildChatRows } from '@/features/chat/rows';
import { useOrder } from '@/hooks/orders/useOrder';
import { useAppSelector } from '@/store/hooks';
import { selectQueue } from '@/store/slices/chatOutbox';

import { useOutbox } from './useOutbox';
import { useReadReceipts } from './useReadReceipts';
import { useThread } from './useThread';

export function useChat(orderId: string) {
  const { t } = useTranslation();
  const { order } = useOrder(orderId);
  const { thread, ...loading } = useThread(orderId);
  const outbox = useOutbox(orderId);
  const queue = useAppSelector(selectQueue);
  useReadReceipts(orderId, thread);

  const driverId = order?.driver?.id;
  const rows = useMemo(() => {
    const ownQueue = queue.filter((message) => message.orderId === orderId);
    return buildChatRows(thread.messages, ownQueue, driverId);
  }, [driverId, orderId, queue, thread.messages]);

  const quickReplyKeys = order ? listQuickReplies(order.status) : [];
  return {
    ...loading,
    ...outbox,
    order,
    rows,
    isLoaded: thread.state !== null,
    // Until the state is known the customer can write: the server has the last word.
    readOnlyReason:
      thread.state && thread.state !== 'open' ? t(`chat.states.${thread.state}`) : null,
    quickReplies: quickReplyKeys.map((key) => t(`chat.quickReplies.${key}`)),
  };
}
