import { notificationAsync, NotificationFeedbackType, selectionAsync } from 'expo-haptics';

import type { HapticsService } from '../types';

const PLAYERS = {
  selection: selectionAsync,
  success: () => notificationAsync(NotificationFeedbackType.Success),
  error: () => notificationAsync(NotificationFeedbackType.Error),
};

export const nativeHaptics: HapticsService = {
  play: (feedback) => void PLAYERS[feedback](),
};
