import { useId, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  ReduceMotion,
  useAnimatedProps,
  withTiming,
} from 'react-native-reanimated';
import { Circle, Defs, G, RadialGradient, Stop, Svg } from 'react-native-svg';

import { colors } from '@/constants/colors';

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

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
  const glowId = useId();
  const radius = (size - strokeWidth) / 2;
  const circumference = 2 * Math.PI * radius;
  const glowSpread = strokeWidth * 1.8;
  const outerRadius = radius + glowSpread;

  const animatedProps = useAnimatedProps(() => ({
    strokeDashoffset: withTiming(circumference * (1 - progress), {
      duration: transitionMs,
      easing: Easing.linear,
      // The arc shows elapsed time; skipping to its end would be wrong.
      reduceMotion: ReduceMotion.Never,
    }),
  }));
  const arcProps = { r: radius, strokeDasharray: [circumference, circumference], animatedProps };

  return (
    <View style={[styles.container, { width: size, height: size }]}>
      {/* On iOS an Svg ignores its own pointerEvents, and the glow overlaps nearby controls. */}
      <View style={styles.ring}>
        <Svg width={outerRadius * 2} height={outerRadius * 2}>
          <Defs>
            <RadialGradient
              id={glowId}
              gradientUnits="userSpaceOnUse"
              cx={0}
              cy={0}
              r={outerRadius}
            >
              <Stop
                offset={(radius - glowSpread) / outerRadius}
                stopColor={color}
                stopOpacity={0}
              />
              <Stop offset={radius / outerRadius} stopColor={color} stopOpacity={0.28} />
              <Stop offset={1} stopColor={color} stopOpacity={0} />
            </RadialGradient>
          </Defs>
          <G fill="none" transform={`translate(${outerRadius} ${outerRadius}) rotate(-90)`}>
            <Circle r={radius} stroke={colors.fill} strokeWidth={strokeWidth} />
            <AnimatedCircle {...arcProps} stroke={`url(#${glowId})`} strokeWidth={glowSpread * 2} />
            <AnimatedCircle
              {...arcProps}
              stroke={color}
              strokeWidth={strokeWidth}
              strokeLinecap="round"
            />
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
