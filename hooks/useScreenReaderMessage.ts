import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Has VoiceOver read `message` each time it changes; iOS has no live regions. */
export function useScreenReaderMessage(message: string | null | undefined): void {
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
}
