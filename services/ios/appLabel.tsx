import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { NativeAppIcon, NativeAppName } from '@/modules/screen-time/views';
import {
  APP_NAME_LINE_HEIGHT_RATIO,
  type AppIconProps,
  type AppNameProps,
} from '@/services/appLabel';

export function AppIcon({ token, size }: AppIconProps): ReactElement {
  return (
    <NativeAppIcon
      accessibilityElementsHidden
      token={token}
      style={[styles.icon, { width: size, height: size }]}
    />
  );
}

export function AppName({
  token,
  fontSize,
  color,
  align,
  isBold = false,
}: AppNameProps): ReactElement {
  return (
    <NativeAppName
      token={token}
      fontSize={fontSize}
      textColor={color}
      isCentered={align === 'center'}
      isBold={isBold}
      style={[styles.name, { height: fontSize * APP_NAME_LINE_HEIGHT_RATIO }]}
    />
  );
}

const styles = StyleSheet.create({
  icon: { pointerEvents: 'none' },
  name: { alignSelf: 'stretch', pointerEvents: 'none' },
});
