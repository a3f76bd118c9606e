import { Share } from 'react-native';

import type { TextSharingService } from '../types';

export const nativeTextSharing: TextSharingService = {
  async shareText(message) {
    // Android ignores the `url` field, so a link has to be part of the message.
    await Share.share({ message });
  },
};
