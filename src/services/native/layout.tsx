import { View } from 'react-native';

import type { LayoutService } from '../types';

export const nativeLayout: LayoutService = {
  // Unlike I18nManager.forceRTL, the style switches without a restart.
  Root: ({ direction, children }) => <View style={{ flex: 1, direction }}>{children}</View>,
  // React Native swaps left and right for a Text inside a right-to-left layout.
  getStartAlignment: () => 'left',
};
