import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';

import { colors } from '@/constants/colors';

import { Halo } from './Halo';
import { Heart, type HeartProps } from './Heart';

/** A heart with a halo. It empties with an animation. */
export function GlowingHeart({ size, isFilled }: HeartProps): ReactElement {
  const isMotionReduced = useReducedMotion();
  return (
    <View aria-hidden style={{ width: size, height: size }}>
      {!isFilled && <Heart size={size} isFilled={false} />}
      <Animated.View
        style={[
          StyleSheet.absoluteFill,
          styles.fill,
          {
            opacity: isFilled ? 1 : 0,
            transform: [{ scale: isFilled || isMotionReduced ? 1 : 0.3 }],
            transitionProperty: ['opacity', 'transform'],
            transitionDuration: 600,
            // Waits for the unlock screen to close.
            transitionDelay: 350,
          },
        ]}
      >
        <Halo size={size * 1.6} color={colors.accent} />
        <Heart size={size} isFilled />
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { alignItems: 'center', justifyContent: 'center' },
});
