import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo } from 'react-native';

import { colors } from '@/constants/colors';

import { AppText } from './AppText';

interface ErrorTextProps {
  message: string | null | undefined;
  align?: 'left' | 'center';
}

export function ErrorText({ message, align }: ErrorTextProps): ReactElement | null {
  // iOS has no live regions, so VoiceOver needs an explicit announcement.
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);

  if (!message) return null;
  return (
    <AppText
      accessibilityRole="alert"
      variant="captionStrong"
      color={colors.accentText}
      align={align}
    >
      {message}
    </AppText>
  );
}
