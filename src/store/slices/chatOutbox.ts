import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { QueuedMessage } from '@/features/chat/queueWorker';

import { chatApi } from '../api/chatApi';
import { messageReceived } from './chatThreads';
import { userDataCleared } from './session';

/** What the customer has written and the server has not stored yet. */
interface ChatOutboxState {
  /** Oldest first. */
  queue: QueuedMessage[];
  draftsByOrderId: Record<string, string>;
}

const initialState: ChatOutboxState = { queue: [], draftsByOrderId: {} };

function removeFromQueue(state: ChatOutboxState, { clientMessageId }: { clientMessageId: string }) {
  const index = state.queue.findIndex((message) => message.clientMessageId === clientMessageId);
  if (index >= 0) state.queue.splice(index, 1);
}

export const chatOutboxSlice = createSlice({
  name: 'chatOutbox',
  initialState,
  reducers: {
    chatDraftChanged(state, { payload }: PayloadAction<{ orderId: string; text: string }>) {
      if (payload.text) state.draftsByOrderId[payload.orderId] = payload.text;
      else delete state.draftsByOrderId[payload.orderId];
    },
    messageQueued(state, { payload }: PayloadAction<Omit<QueuedMessage, 'refusal'>>) {
      state.queue.push({ ...payload, refusal: null });
    },
    messageRefused(state, { payload }: PayloadAction<{ clientMessageId: string; reason: string }>) {
      const message = state.queue.find((item) => item.clientMessageId === payload.clientMessageId);
      if (message) message.refusal = payload.reason;
    },
    messageDiscarded(state, { payload }: PayloadAction<{ clientMessageId: string }>) {
      removeFromQueue(state, payload);
    },
  },
  extraReducers(builder) {
    builder
      .addCase(userDataCleared, () => initialState)
      .addCase(messageReceived, (state, { payload }) => removeFromQueue(state, payload))
      .addMatcher(chatApi.endpoints.listMessages.matchFulfilled, (state, { payload }) => {
        payload.items.forEach((message) => removeFromQueue(state, message));
      });
  },
  selectors: {
    selectQueue: (state) => state.queue,
    selectChatDraft: (state, orderId: string) => state.draftsByOrderId[orderId] ?? '',
  },
});

export const { chatDraftChanged, messageQueued, messageRefused, messageDiscarded } =
  chatOutboxSlice.actions;
export const { selectQueue, selectChatDraft } = chatOutboxSlice.selectors;
