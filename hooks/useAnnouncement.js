import { useEffect } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

// Every mounted screen shows the same offline banner, and one announcement is enough.
const REPEAT_INTERVAL_MS = 500;

let lastAnnouncement = { message: null, timeMs: 0 };

function announceMessage(message) {
  const timeMs = Date.now();
  const isRecent = timeMs - lastAnnouncement.timeMs < REPEAT_INTERVAL_MS;
  if (isRecent && message === lastAnnouncement.message) return;
  lastAnnouncement = { message, timeMs };

  // Without `queue`, each message interrupts the previous one on iOS.
  if (Platform.OS === 'ios') {
    AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true });
  } else {
    AccessibilityInfo.announceForAccessibility(message);
  }
}

/** Has the screen reader speak `message` whenever it changes. */
export function useAnnouncement(message) {
  useEffect(() => {
    if (message) announceMessage(message);
  }, [message]);
}
