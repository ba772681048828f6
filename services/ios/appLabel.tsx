import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { NativeAppIcon, NativeAppName } from '@/modules/screen-time/views';
import {
  APP_NAME_LINE_HEIGHT_RATIO,
  type AppIconProps,
  type AppNameProps,
} from '@/services/appLabel';

/** `maxFontScale.compact` in constants/typography.ts. */
const MAX_FONT_SCALE = 1.3;

export function AppIcon({ token, size }: AppIconProps): ReactElement {
  return (
    <NativeAppIcon
      accessibilityElementsHidden
      token={token}
      style={[styles.icon, { width: size, height: size }]}
    />
  );
}

/** Not `accessible`: that would replace the system's label with an element that has no text. */
export function AppName({ token, fontSize, color, align }: AppNameProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  const scaledFontSize = fontSize * Math.min(fontScale, MAX_FONT_SCALE);
  return (
    <NativeAppName
      token={token}
      fontSize={scaledFontSize}
      textColor={color}
      isCentered={align === 'center'}
      style={[styles.name, { height: scaledFontSize * APP_NAME_LINE_HEIGHT_RATIO }]}
    />
  );
}

const styles = StyleSheet.create({
  icon: { pointerEvents: 'none' },
  name: { alignSelf: 'stretch' },
});
