import type { ReactElement } from 'react';
import { Text, type TextProps, type TextStyle } from 'react-native';

import { colors } from '@/constants/colors';
import { maxFontScale, typography } from '@/constants/typography';

interface AppTextProps extends TextProps {
  variant?: keyof typeof typography;
  color?: string;
  align?: TextStyle['textAlign'];
  /** Limits large text inside a fixed-size control or a chart. */
  isCompact?: boolean;
}

export function AppText({
  variant = 'body',
  color = colors.label,
  align,
  isCompact,
  style,
  ...textProps
}: AppTextProps): ReactElement {
  return (
    <Text
      maxFontSizeMultiplier={isCompact ? maxFontScale.compact : maxFontScale.body}
      style={[typography[variant], { color, textAlign: align }, style]}
      {...textProps}
    />
  );
}
