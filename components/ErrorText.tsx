import type { ReactElement } from 'react';

import { colors } from '@/constants/colors';
import { useScreenReaderMessage } from '@/hooks/useScreenReaderMessage';

import { AppText } from './AppText';

interface ErrorTextProps {
  message: string | null | undefined;
  align?: 'left' | 'center';
}

export function ErrorText({ message, align }: ErrorTextProps): ReactElement | null {
  useScreenReaderMessage(message);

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
