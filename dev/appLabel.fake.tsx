import Feather from '@expo/vector-icons/Feather';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet, Text } from 'react-native';

import { fonts } from '@/constants/typography';
import {
  APP_NAME_LINE_HEIGHT_RATIO,
  type AppIconProps,
  type AppNameProps,
} from '@/services/appLabel';

import { getSampleApp } from './sampleApps';
import { parseToken } from './screenTime/sampleTokens';

export const ICON_CORNER_RADIUS_RATIO = 0.225;
const GLYPH_SIZE_RATIO = 0.5;

export function AppIcon({ token, size }: AppIconProps): ReactElement {
  const { gradient, glyph } = getSampleApp(parseToken(token).sampleAppId);
  return (
    <LinearGradient
      aria-hidden
      colors={gradient}
      start={{ x: 0.2, y: 0 }}
      end={{ x: 0.8, y: 1 }}
      style={[
        styles.icon,
        { width: size, height: size, borderRadius: size * ICON_CORNER_RADIUS_RATIO },
      ]}
    >
      <Feather name={glyph} size={size * GLYPH_SIZE_RATIO} color="#FFFFFF" />
    </LinearGradient>
  );
}

export function AppName({ token, fontSize, color, align }: AppNameProps): ReactElement {
  const lineHeight = fontSize * APP_NAME_LINE_HEIGHT_RATIO;
  return (
    <Text
      numberOfLines={1}
      style={[styles.name, { fontSize, lineHeight, color, textAlign: align }]}
    >
      {getSampleApp(parseToken(token).sampleAppId).name}
    </Text>
  );
}

const styles = StyleSheet.create({
  icon: { alignItems: 'center', justifyContent: 'center', pointerEvents: 'none' },
  name: { alignSelf: 'stretch', fontFamily: fonts.medium },
});
