import { MAX_MESSAGE_LENGTH } from '@/constants/textLimits';
import { cleanMessageBody } from '@/features/chat/messageBody';
import { countCharacters } from '@/features/text/length';
import { useIsOnline } from '@/hooks/app/useIsOnline';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { chatDraftChanged, selectChatDraft } from '@/store/slices/chatOutbox';

/** The draft is stored, so leaving the screen does not lose it. */
export function useComposer(orderId: string, onSend: (body: string) => void) {
  const dispatch = useAppDispatch();
  const isOnline = useIsOnline();
  const draft = useAppSelector((state) => selectChatDraft(state, orderId));
  const body = cleanMessageBody(draft);
  const characterCount = countCharacters(body);
  const changeDraft = (text: string) => void dispatch(chatDraftChanged({ orderId, text }));

  function sendDraft() {
    changeDraft('');
    onSend(body);
  }

  return {
    draft,
    characterCount,
    isOnline,
    isSendable: characterCount > 0 && characterCount <= MAX_MESSAGE_LENGTH,
    changeDraft,
    sendDraft,
    // Offline, only "Send when online" queues a message.
    chooseQuickReply: isOnline ? onSend : changeDraft,
  };
}
