import type { AppConfig } from '../config';
import { createSocketService } from '../socket';
import type { Services } from '../types';
import { nativeHaptics } from './haptics';
import { nativeLayout } from './layout';
import { nativeLocation } from './location';
import { nativeMap } from './map';
import { nativeNetwork } from './network';
import { nativePhotos } from './photos';
import { nativeSecureStorage } from './secureStorage';
import { nativeTextSharing } from './textSharing';
import { nativeSignInBrowser } from './signInBrowser';

export function createNativeServices(config: AppConfig): Services {
  const socket = createSocketService(config.apiUrl);
  return {
    config,
    haptics: nativeHaptics,
    layout: nativeLayout,
    location: nativeLocation,
    map: nativeMap,
    network: nativeNetwork,
    photos: nativePhotos,
    secureStorage: nativeSecureStorage,
    signInBrowser: nativeSignInBrowser,
    socket,
    textSharing: nativeTextSharing,
  };
}
