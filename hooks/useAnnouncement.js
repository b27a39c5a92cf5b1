import { useEffect } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

/**
 * Reads `message` to VoiceOver whenever it changes. Android and the web need a live region instead.
 * On Android, a Text needs `accessibilityLiveRegion` because it ignores `aria-live`, and a View
 * needs `collapsable={false}` because view flattening would remove it.
 */
export function useAnnouncement(message) {
  useEffect(() => {
    if (message && Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
}
