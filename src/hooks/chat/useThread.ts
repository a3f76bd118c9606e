import {
  MESSAGE_PAGE_SIZE,
  useLazyListMessagesQuery,
  useListMessagesQuery,
} from '@/store/api/chatApi';
import { useAppSelector } from '@/store/hooks';
import { selectThread } from '@/store/slices/chatThreads';

/** Loads the newest page of an order's chat, and older pages on request. */
export function useThread(orderId: string) {
  const thread = useAppSelector((state) => selectThread(state, orderId));
  const newestPage = useListMessagesQuery({ orderId, limit: MESSAGE_PAGE_SIZE });
  const [fetchOlderPage, olderPage] = useLazyListMessagesQuery();

  function loadOlderMessages() {
    if (!thread.olderCursor || olderPage.isFetching) return;
    void fetchOlderPage({ orderId, limit: MESSAGE_PAGE_SIZE, cursor: thread.olderCursor });
  }

  const olderPageError = thread.olderCursor ? olderPage.error : undefined;
  return {
    thread,
    error: newestPage.error ?? olderPageError,
    reloadMessages: newestPage.error ? () => void newestPage.refetch() : loadOlderMessages,
    isLoadingOlder: olderPage.isFetching,
    loadOlderMessages,
  };
}
