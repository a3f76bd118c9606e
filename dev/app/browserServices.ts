import { httpCardTokenizer } from '@/services/cardTokenizer';
import { createSocketPushService } from '@/services/push';
import { createSocketService } from '@/services/socket';
import type { Services } from '@/services/types';

import { browserImageSharing } from './browserImageSharing';
import { browserLayout } from './browserLayout';
import { browserLocation } from './browserLocation';
import { browserNetwork } from './browserNetwork';
import { createBrowserNotifications } from './browserNotifications';
import { browserApplePay, browserVerification } from './browserPayments';
import { browserPhotos } from './browserPhotos';
import { browserSecureStorage } from './browserSecureStorage';
import { devConfig } from './config';
import { createFakePushService } from './fakePushService';
import { popupSignInBrowser } from './popupSignInBrowser';
import { previewMap } from './previewMap';

export function createBrowserServices(): Services {
  const socket = createSocketService(devConfig.apiUrl);
  return {
    applePay: browserApplePay,
    cardTokenizer: httpCardTokenizer,
    config: devConfig,
    haptics: { play: () => undefined },
    imageSharing: browserImageSharing,
    layout: browserLayout,
    location: browserLocation,
    map: previewMap,
    network: browserNetwork,
    notifications: createBrowserNotifications(),
    photos: browserPhotos,
    push: createFakePushService(createSocketPushService(socket)),
    secureStorage: browserSecureStorage,
    signInBrowser: popupSignInBrowser,
    socket,
    textSharing: { shareText: (message) => navigator.clipboard.writeText(message) },
    verificationBrowser: browserVerification,
  };
}
