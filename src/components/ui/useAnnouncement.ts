import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Reads out each new `message`. `aria-live` does nothing on iOS. */
export function useAnnouncement(message: string | undefined) {
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
}
