import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';
import { Path, Svg } from 'react-native-svg';

import { colors, heartGradient } from '@/constants/colors';

import { GradientArtwork } from './GradientArtwork';
import { Halo } from './Halo';

const HEART_PATH =
  'M24 43C22 43 3 31.5 3 17.5 3 10.5 8.2 6 14 6c4.4 0 8 2.4 10 6 2-3.6 5.6-6 10-6 5.8 0 11 4.5 11 11.5C45 31.5 26 43 24 43Z';
const HIGHLIGHT_PATH = 'M8.5 16c.3-3 2.4-5 5.3-5';

interface HeartProps {
  size: number;
  isFilled: boolean;
}

export function Heart({ size, isFilled }: HeartProps): ReactElement {
  const isMotionReduced = useReducedMotion();
  return (
    <View aria-hidden style={{ width: size, height: size }}>
      {!isFilled && (
        <Svg width={size} height={size} viewBox="0 0 48 48">
          <Path
            d={HEART_PATH}
            fill={colors.pillBackground}
            stroke={colors.glowNeutral}
            strokeWidth={1.5}
          />
        </Svg>
      )}
      <Animated.View
        style={[
          StyleSheet.absoluteFill,
          styles.fill,
          {
            opacity: isFilled ? 1 : 0,
            transform: [{ scale: isFilled || isMotionReduced ? 1 : 0.3 }],
            transitionProperty: ['opacity', 'transform'],
            transitionDuration: 600,
            // Waits for the unlock screen to slide away.
            transitionDelay: 350,
          },
        ]}
      >
        <Halo size={size * 1.6} color={colors.accent} />
        <GradientArtwork size={size} gradient={heartGradient}>
          <Path d={HEART_PATH} />
          <Path
            d={HIGHLIGHT_PATH}
            fill="none"
            stroke={colors.label}
            strokeOpacity={0.55}
            strokeWidth={2}
            strokeLinecap="round"
          />
        </GradientArtwork>
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { alignItems: 'center', justifyContent: 'center' },
});
