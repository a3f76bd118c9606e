import { EventEmitter } from 'node:events';

import { act } from '@testing-library/react-native';
import { View } from 'react-native';

import { nativeLayout } from '@/services/native/layout';
import { createSocketPushService } from '@/services/push';

import { API_URL } from './fakeServer';

function subscribe(emitter, name, listener) {
  emitter.on(name, listener);
  return () => emitter.off(name, listener);
}

function createFakeSocket() {
  const emitter = new EventEmitter();
  let isConnected = false;
  return {
    connect: jest.fn(() => {
      isConnected = true;
      emitter.emit('connect');
    }),
    disconnect: () => void (isConnected = false),
    isConnected: () => isConnected,
    onConnect: (listener) => subscribe(emitter, 'connect', listener),
    onTokenRefused: (listener) => subscribe(emitter, 'tokenRefused', listener),
    onEvent: (name, listener) => subscribe(emitter, name, listener),
    request: jest.fn(async () => ({})),
    /** Delivers an event from the server. */
    receiveEvent: (name, payload) => act(async () => void emitter.emit(name, payload)),
  };
}

function createFakeNetwork() {
  const emitter = new EventEmitter();
  return {
    isConnected: async () => true,
    onChange: (listener) => subscribe(emitter, 'change', listener),
    setConnected: (isConnected) => act(async () => void emitter.emit('change', isConnected)),
  };
}

function createFakeNotifications() {
  const emitter = new EventEmitter();
  return {
    isPermitted: jest.fn(async () => false),
    requestPermission: jest.fn(async () => true),
    show: jest.fn(async () => undefined),
    dismiss: jest.fn(async () => undefined),
    dismissAll: jest.fn(async () => undefined),
    onPress: (listener) => subscribe(emitter, 'press', listener),
    press: (target) => act(async () => void emitter.emit('press', target)),
  };
}

function createFakeSecureStorage(token) {
  const items = new Map(token ? [['accessToken', token]] : []);
  return {
    getItem: async (key) => items.get(key) ?? null,
    setItem: async (key, value) => void items.set(key, value),
    removeItem: async (key) => void items.delete(key),
  };
}

export function createFakeServices({ token }) {
  const socket = createFakeSocket();
  return {
    applePay: { isAvailable: async () => false, requestPayment: jest.fn() },
    cardTokenizer: { tokenizeCard: jest.fn(async () => 'tok_1') },
    config: {
      apiUrl: API_URL,
      termsUrl: 'https://example.com/terms',
      privacyUrl: 'https://example.com/privacy',
    },
    haptics: { play: jest.fn() },
    imageSharing: { shareView: jest.fn(async () => undefined) },
    layout: nativeLayout,
    location: {
      getPermission: async () => 'granted',
      requestPermission: async () => 'granted',
      getPosition: async () => ({ lat: 24.6951, lng: 46.6802 }),
    },
    map: {
      Canvas: (props) => <View testID="map" {...props} />,
      Marker: (props) => <View testID={`marker-${props.kind}`} {...props} />,
      Line: (props) => <View testID="route-line" {...props} />,
    },
    network: createFakeNetwork(),
    notifications: createFakeNotifications(),
    photos: {
      pickPhotos: jest.fn(async () => [{ uri: 'file:///sofa.heic', width: 4032, height: 3024 }]),
      shrinkPhoto: async ({ uri }) => `${uri}.jpg`,
      sendFile: jest.fn((request) => fetch(request)),
    },
    push: createSocketPushService(socket),
    secureStorage: createFakeSecureStorage(token),
    signInBrowser: { openSession: async () => null },
    socket,
    textSharing: { shareText: jest.fn(async () => undefined) },
    verificationBrowser: { open: jest.fn(async () => undefined) },
  };
}
