import { captureRef } from 'react-native-view-shot';

import type { ImageSharingService } from '@/services/types';

/** Downloads the image, in place of the share sheet. */
export const browserImageSharing: ImageSharingService = {
  async shareView(view, title) {
    const link = document.createElement('a');
    link.href = await captureRef(view, { format: 'png', result: 'data-uri' });
    link.download = `${title}.png`;
    link.click();
  },
};
