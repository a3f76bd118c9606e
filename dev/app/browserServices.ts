import { httpCardTokenizer } from '@/services/cardTokenizer';
import { createSocketService } from '@/services/socket';
import type { Services } from '@/services/types';

import { browserLayout } from './browserLayout';
import { browserLocation } from './browserLocation';
import { browserNetwork } from './browserNetwork';
import { browserPhotos } from './browserPhotos';
import { browserApplePay, browserVerification } from './browserPayments';
import { browserSecureStorage } from './browserSecureStorage';
import { devConfig } from './config';
import { popupSignInBrowser } from './popupSignInBrowser';
import { previewMap } from './previewMap';

export function createBrowserServices(): Services {
  const socket = createSocketService(devConfig.apiUrl);
  return {
    applePay: browserApplePay,
    cardTokenizer: httpCardTokenizer,
    config: devConfig,
    haptics: { play: () => undefined },
    layout: browserLayout,
    location: browserLocation,
    map: previewMap,
    network: browserNetwork,
    photos: browserPhotos,
    secureStorage: browserSecureStorage,
    signInBrowser: popupSignInBrowser,
    socket,
    textSharing: { shareText: (message) => navigator.clipboard.writeText(message) },
    verificationBrowser: browserVerification,
  };
}
