import { useEffect, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useReducedMotion, type CSSAnimationProperties } from 'react-native-reanimated';

import { colors } from '@/constants/colors';
import { radius } from '@/constants/spacing';
import { playHaptic } from '@/utils/haptics';

const PARTICLE_COUNT = 18;

const FADE_ANIMATION: CSSAnimationProperties = {
  animationName: { from: { opacity: 0 } },
  animationDuration: 600,
};

const SCALE_ANIMATION: CSSAnimationProperties = {
  animationName: {
    from: { opacity: 0, transform: [{ scale: 0.5 }] },
    '60%': { opacity: 1, transform: [{ scale: 1.08 }] },
    to: { opacity: 1, transform: [{ scale: 1 }] },
  },
  animationDuration: 700,
  animationTimingFunction: 'ease-out',
};

const PARTICLE_ANIMATIONS = Array.from(
  { length: PARTICLE_COUNT },
  (_, index): CSSAnimationProperties => {
    const rotate = `${(index * 360) / PARTICLE_COUNT}deg`;
    return {
      animationName: {
        from: { opacity: 1, transform: [{ rotate }, { translateY: -50 }] },
        to: { opacity: 0, transform: [{ rotate }, { translateY: -100 - (index % 3) * 9 }] },
      },
      animationDelay: 300,
      animationDuration: 1100,
      animationTimingFunction: 'ease-out',
    };
  },
);

interface CelebrationProps {
  color: string;
  children: ReactNode;
}

/** Reveals its children once with a burst of particles, or with a fade under Reduce Motion. */
export function Celebration({ color, children }: CelebrationProps): ReactElement {
  const isMotionReduced = useReducedMotion();
  useEffect(() => playHaptic('success'), []);

  return (
    <View style={styles.container}>
      {!isMotionReduced &&
        PARTICLE_ANIMATIONS.map((animation, index) => (
          <Animated.View
            key={index}
            style={[
              styles.particle,
              { backgroundColor: index % 2 ? colors.label : color },
              animation,
            ]}
          />
        ))}
      <Animated.View style={isMotionReduced ? FADE_ANIMATION : SCALE_ANIMATION}>
        {children}
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', justifyContent: 'center' },
  particle: { position: 'absolute', width: 5, height: 12, borderRadius: radius.full, opacity: 0 },
});
