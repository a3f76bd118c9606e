import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { createTransform } from 'redux-persist';

import {
  addMessages,
  applyNewestPage,
  applyOlderPage,
  applyReadReceipt,
  EMPTY_THREAD,
  keepLatestThreads,
  type Thread,
} from '@/features/chat/thread';

import { chatApi } from '../api/chatApi';
import type { Message, MessagesReadEvent } from '../api/generated';
import { userDataCleared } from './session';

interface ChatThreadsState {
  byOrderId: Record<string, Thread>;
}

const initialState: ChatThreadsState = { byOrderId: {} };

const getThread = (state: ChatThreadsState, orderId: string) =>
  state.byOrderId[orderId] ?? EMPTY_THREAD;

export const chatThreadsSlice = createSlice({
  name: 'chatThreads',
  initialState,
  reducers: {
    messageReceived(state, { payload }: PayloadAction<Message>) {
      state.byOrderId[payload.orderId] = addMessages(getThread(state, payload.orderId), [payload]);
    },
    receiptReceived(state, { payload }: PayloadAction<MessagesReadEvent>) {
      state.byOrderId[payload.orderId] = applyReadReceipt(
        getThread(state, payload.orderId),
        payload,
      );
    },
  },
  extraReducers(builder) {
    builder
      .addCase(userDataCleared, () => initialState)
      .addMatcher(chatApi.endpoints.listMessages.matchFulfilled, (state, { payload, meta }) => {
        const { orderId, cursor } = meta.arg.originalArgs;
        const thread = getThread(state, orderId);
        state.byOrderId[orderId] = cursor
          ? applyOlderPage(thread, cursor, payload)
          : applyNewestPage(thread, payload);
      });
  },
  selectors: { selectThread: getThread },
});

/** Bounds what is stored for reading offline. */
export const latestThreadsTransform = createTransform(keepLatestThreads, keepLatestThreads, {
  whitelist: ['byOrderId'],
});

export const { messageReceived, receiptReceived } = chatThreadsSlice.actions;
export const { selectThread } = chatThreadsSlice.selectors;
