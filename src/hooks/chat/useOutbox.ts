import { randomUUID } from 'expo-crypto';
import { useMemo } from 'react';

import type { MessageRow } from '@/features/chat/rows';
import { useAppDispatch } from '@/store/hooks';
import { messageDiscarded, messageQueued } from '@/store/slices/chatOutbox';

export function useOutbox(orderId: string) {
  const dispatch = useAppDispatch();
  return useMemo(() => {
    function queueMessage(body: string) {
      const createdAt = new Date().toISOString();
      dispatch(messageQueued({ orderId, clientMessageId: randomUUID(), body, createdAt }));
    }

    function discardMessage(row: MessageRow) {
      dispatch(messageDiscarded({ clientMessageId: row.key }));
    }

    /** The server never stored a refused message, so a new client id cannot duplicate it. */
    function retryMessage(row: MessageRow) {
      discardMessage(row);
      queueMessage(row.body);
    }

    return { queueMessage, discardMessage, retryMessage };
  }, [dispatch, orderId]);
}
