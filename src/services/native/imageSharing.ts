import { shareAsync } from 'expo-sharing';
import { captureRef } from 'react-native-view-shot';

import type { ImageSharingService } from '../types';

export const nativeImageSharing: ImageSharingService = {
  async shareView(view, title) {
    const location = await captureRef(view, { format: 'png' });
    // iOS returns a path and Android a URL; the share sheet takes only a URL.
    const url = location.startsWith('file://') ? location : `file://${location}`;
    await shareAsync(url, { mimeType: 'image/png', UTI: 'public.png', dialogTitle: title });
  },
};
