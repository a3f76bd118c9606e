/** What the app needs from the device. The entry point passes the implementations to App. */
import type { ComponentType, PropsWithChildren, RefObject } from 'react';
import type { View } from 'react-native';

import type { Coordinates } from '@/features/map/coordinates';

import type { AppConfig } from './config';
import type { MapService } from './map';
import type { NotificationService } from './notifications';
import type { ApplePayService, CardTokenizer, VerificationBrowser } from './payments';
import type { PhotoService } from './photos';
import type { PushService } from './push';
import type { SocketService } from './socket';

export interface Services {
  applePay: ApplePayService;
  cardTokenizer: CardTokenizer;
  config: AppConfig;
  haptics: HapticsService;
  imageSharing: ImageSharingService;
  layout: LayoutService;
  location: LocationService;
  map: MapService;
  network: NetworkService;
  notifications: NotificationService;
  photos: PhotoService;
  push: PushService;
  secureStorage: SecureStorage;
  signInBrowser: SignInBrowser;
  socket: SocketService;
  textSharing: TextSharingService;
  verificationBrowser: VerificationBrowser;
}

export type Direction = 'ltr' | 'rtl';
export type PermissionState = 'granted' | 'denied' | 'undetermined';
export type Unsubscribe = () => void;

export interface HapticsService {
  play(feedback: 'selection' | 'success' | 'error'): void;
}

export interface ImageSharingService {
  /** Offers a picture of the view in the share sheet. */
  shareView(view: RefObject<View | null>, title: string): Promise<void>;
}

export interface LayoutService {
  /** Lays out its children in `direction`. */
  Root: ComponentType<PropsWithChildren<{ direction: Direction }>>;
  /** Returns the `textAlign` that puts a Text at the start edge. */
  getStartAlignment(direction: Direction): 'left' | 'right';
}

export interface LocationService {
  getPermission(): Promise<PermissionState>;
  requestPermission(): Promise<PermissionState>;
  /** Resolves to null if no position arrives in time. */
  getPosition(): Promise<Coordinates | null>;
}

export interface NetworkService {
  isConnected(): Promise<boolean>;
  onChange(listener: (isConnected: boolean) => void): Unsubscribe;
}

export interface SecureStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export interface SignInBrowser {
  /** Resolves to the URL that returned to the app, or to null if the customer closed the page. */
  openSession(url: string): Promise<string | null>;
}

export interface TextSharingService {
  /** Opens the system's share sheet. Closing it without sharing is not an error. */
  shareText(message: string): Promise<void>;
}
