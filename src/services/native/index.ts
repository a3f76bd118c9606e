import { httpCardTokenizer } from '../cardTokenizer';
import type { AppConfig } from '../config';
import { createSocketPushService } from '../push';
import { createSocketService } from '../socket';
import type { Services } from '../types';
import { nativeApplePay } from './applePay';
import { nativeHaptics } from './haptics';
import { nativeImageSharing } from './imageSharing';
import { nativeLayout } from './layout';
import { nativeLocation } from './location';
import { nativeMap } from './map';
import { nativeNetwork } from './network';
import { createNotifeeService } from './notifications';
import { nativePhotos } from './photos';
import { nativeSecureStorage } from './secureStorage';
import { nativeTextSharing } from './textSharing';
import { nativeVerificationBrowser } from './verificationBrowser';
import { nativeSignInBrowser } from './signInBrowser';

export function createNativeServices(config: AppConfig): Services {
  const socket = createSocketService(config.apiUrl);
  return {
    applePay: nativeApplePay,
    cardTokenizer: httpCardTokenizer,
    config,
    haptics: nativeHaptics,
    imageSharing: nativeImageSharing,
    layout: nativeLayout,
    location: nativeLocation,
    map: nativeMap,
    network: nativeNetwork,
    notifications: createNotifeeService(),
    photos: nativePhotos,
    push: createSocketPushService(socket),
    secureStorage: nativeSecureStorage,
    signInBrowser: nativeSignInBrowser,
    socket,
    textSharing: nativeTextSharing,
    verificationBrowser: nativeVerificationBrowser,
  };
}
