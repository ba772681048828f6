import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SafeAreaFrameContext, SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { colors } from '@/constants/colors';

import { BEZEL_WIDTH, type PreviewLayout } from './layout';

const CORNER_RADIUS = 50;
/** Without a bottom inset, a larger radius would clip the tab bar. */
const HOME_BUTTON_CORNER_RADIUS = 16;

interface PhoneFrameProps {
  layout: PreviewLayout;
  children: ReactNode;
}

/** Gives `children` an iPhone's size and safe area, inside a bezel in a desktop window. */
export function PhoneFrame({ layout, children }: PhoneFrameProps): ReactElement {
  const { isFramed, screenWidth: width, screenHeight: height, insets } = layout;
  const borderRadius = insets.bottom > 0 ? CORNER_RADIUS : HOME_BUTTON_CORNER_RADIUS;

  return (
    <View style={isFramed && [styles.bezel, { borderRadius: borderRadius + BEZEL_WIDTH }]}>
      <View
        testID="phone-screen"
        style={[styles.screen, { width, height }, isFramed && { borderRadius }]}
      >
        <SafeAreaFrameContext value={{ x: 0, y: 0, width, height }}>
          <SafeAreaInsetsContext value={insets}>{children}</SafeAreaInsetsContext>
        </SafeAreaFrameContext>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bezel: {
    padding: BEZEL_WIDTH,
    backgroundColor: '#000000',
    boxShadow: '0 0 0 2px #3A3A3C, 0 24px 80px rgba(0, 0, 0, 0.7)',
  },
  screen: { overflow: 'hidden', backgroundColor: colors.background },
});
