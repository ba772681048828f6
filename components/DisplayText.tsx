import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';

import { colors } from '@/constants/colors';
import { fonts } from '@/constants/typography';

interface DisplayTextProps extends TextProps {
  size: number;
  color?: string;
}

/** One line of Bebas Neue. */
export function DisplayText({
  size,
  color = colors.label,
  style,
  ...textProps
}: DisplayTextProps): ReactElement {
  const sizeStyle = {
    color,
    fontFamily: fonts.display,
    fontSize: size,
    letterSpacing: size * 0.02,
    // iOS clips glyphs below the font's own line height of 1.2, so margins trim the line instead.
    lineHeight: size * 1.2,
    marginTop: size * -0.05,
    marginBottom: size * -0.15,
  };
  return <Text allowFontScaling={false} style={[sizeStyle, style]} {...textProps} />;
}
