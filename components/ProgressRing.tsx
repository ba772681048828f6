import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  ReduceMotion,
  useAnimatedProps,
  withTiming,
} from 'react-native-reanimated';
import { Circle, G, Svg } from 'react-native-svg';

import { colors } from '@/constants/colors';

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

/** Wider translucent arcs form the glow; a blur filter would be recomputed on every frame. */
const GLOW_WIDTH_RATIOS = [1.4, 1.8, 2.3, 2.9, 3.6];

interface ProgressRingProps {
  size: number;
  strokeWidth: number;
  /** 0 to 1, clockwise from the top. */
  progress: number;
  color?: string;
  /** The time in which the arc moves to a new `progress`. */
  transitionMs?: number;
  children?: ReactNode;
}

export function ProgressRing({
  size,
  strokeWidth,
  progress,
  color = colors.accent,
  transitionMs = 0,
  children,
}: ProgressRingProps): ReactElement {
  const radius = (size - strokeWidth) / 2;
  const circumference = 2 * Math.PI * radius;
  const outerRadius = radius + (strokeWidth * Math.max(...GLOW_WIDTH_RATIOS)) / 2;

  const animatedProps = useAnimatedProps(() => ({
    strokeDashoffset: withTiming(circumference * (1 - progress), {
      duration: transitionMs,
      easing: Easing.linear,
      // The arc shows elapsed time; skipping to its end would be wrong.
      reduceMotion: ReduceMotion.Never,
    }),
  }));
  const arcProps = {
    r: radius,
    stroke: color,
    strokeDasharray: [circumference, circumference],
    animatedProps,
  };

  return (
    <View style={[styles.container, { width: size, height: size }]}>
      {/* On iOS an Svg ignores its own pointerEvents, and the glow overlaps nearby controls. */}
      <View style={styles.ring}>
        <Svg width={outerRadius * 2} height={outerRadius * 2}>
          <G
            fill="none"
            strokeLinecap="round"
            transform={`translate(${outerRadius} ${outerRadius}) rotate(-90)`}
          >
            <Circle r={radius} stroke={colors.fill} strokeWidth={strokeWidth} />
            {GLOW_WIDTH_RATIOS.map((ratio) => (
              <AnimatedCircle
                key={ratio}
                {...arcProps}
                strokeWidth={strokeWidth * ratio}
                strokeOpacity={0.03}
              />
            ))}
            <AnimatedCircle {...arcProps} strokeWidth={strokeWidth} />
          </G>
        </Svg>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', justifyContent: 'center' },
  ring: { position: 'absolute', pointerEvents: 'none' },
});
