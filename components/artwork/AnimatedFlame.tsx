import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useReducedMotion, type CSSAnimationProperties } from 'react-native-reanimated';

import { getTierColor } from '@/constants/tierArtwork';

import { Flame, type FlameProps } from './Flame';
import { Halo } from './Halo';

const FLICKER_ANIMATION: CSSAnimationProperties = {
  animationName: {
    from: { transform: [{ scaleY: 0.98 }, { rotate: '-1.5deg' }] },
    to: { transform: [{ scaleY: 1.04 }, { rotate: '1.5deg' }] },
  },
  animationDuration: 1700,
  animationDirection: 'alternate',
  animationIterationCount: 'infinite',
  animationTimingFunction: 'ease-in-out',
};

export function AnimatedFlame({ tierName, size }: FlameProps): ReactElement {
  const isFocused = useIsFocused();
  const isMotionReduced = useReducedMotion();
  return (
    <View aria-hidden style={styles.container}>
      <Halo size={size * 1.5} color={getTierColor(tierName)} />
      <Animated.View style={[styles.flame, isFocused && !isMotionReduced && FLICKER_ANIMATION]}>
        <Flame tierName={tierName} size={size} />
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', justifyContent: 'center' },
  flame: { transformOrigin: 'bottom' },
});
