/** The app's one socket. It reconnects with backoff for as long as it has a token. */
import { io } from 'socket.io-client';

import { REQUEST_TIMEOUT_MS } from '@/constants/network';
import type { Language, ServerEvents } from '@/store/api/generated';

import type { Unsubscribe } from './types';

const MAX_RECONNECT_DELAY_MS = 10_000;

export interface SocketService {
  /** Connects now, replacing any earlier connection. */
  connect(token: string, language: Language): void;
  disconnect(): void;
  isConnected(): boolean;
  onConnect(listener: () => void): Unsubscribe;
  onTokenRefused(listener: () => void): Unsubscribe;
  onEvent<Name extends keyof ServerEvents>(
    name: Name,
    listener: (payload: ServerEvents[Name]) => void,
  ): Unsubscribe;
  /** Resolves to the acknowledgement. Rejects when disconnected or on timeout; buffers nothing. */
  request<Acknowledgement>(name: string, payload: object): Promise<Acknowledgement>;
}

export function createSocketService(apiUrl: string): SocketService {
  const socket = io(apiUrl, {
    autoConnect: false,
    transports: ['websocket'],
    timeout: REQUEST_TIMEOUT_MS,
    reconnectionDelayMax: MAX_RECONNECT_DELAY_MS,
  });
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  // Socket.IO retries lost connections, but not those that the server refused or closed.
  function scheduleRetry() {
    clearTimeout(retryTimer);
    retryTimer = setTimeout(() => socket.connect(), Math.random() * MAX_RECONNECT_DELAY_MS);
  }
  socket.on('connect_error', () => !socket.active && scheduleRetry());
  socket.on('disconnect', (reason) => reason === 'io server disconnect' && scheduleRetry());

  function subscribe<Payload>(name: string, listener: (payload: Payload) => void): Unsubscribe {
    socket.on(name, listener);
    return () => socket.off(name, listener);
  }

  function disconnect() {
    clearTimeout(retryTimer);
    socket.disconnect();
    // An unsent event must never go out under the next token.
    socket.sendBuffer = [];
  }

  return {
    connect(token, language) {
      disconnect();
      socket.auth = { token };
      socket.io.opts.extraHeaders = { 'Accept-Language': language };
      socket.connect();
    },
    disconnect,
    isConnected: () => socket.connected,
    onConnect: (listener) => subscribe('connect', listener),
    onTokenRefused: (listener) =>
      subscribe<{ data?: { code?: string } }>('connect_error', (error) => {
        if (error.data?.code === 'invalid_token') listener();
      }),
    onEvent: subscribe,
    async request(name, payload) {
      if (!socket.connected) throw new Error(`Cannot emit ${name}: the socket is disconnected`);
      return socket.timeout(REQUEST_TIMEOUT_MS).emitWithAck(name, payload);
    },
  };
}
