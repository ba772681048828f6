import type { ViewStyle } from 'react-native';
import {
  ReduceMotion,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
  type AnimatedStyle,
} from 'react-native-reanimated';

import { playHaptic } from '@/utils/haptics';

const AMPLITUDE = 10;
const CYCLE_COUNT = 3;

interface Shake {
  shakeStyle: AnimatedStyle<ViewStyle>;
  startShake: () => void;
}

/** Signals a wrong answer: a horizontal shake, or a fade with Reduce Motion. */
export function useShake(): Shake {
  const isMotionReduced = useReducedMotion();
  const intensity = useSharedValue(0);

  const shakeStyle = useAnimatedStyle(() => {
    const value = intensity.get();
    const translateX = AMPLITUDE * value * Math.sin(value * CYCLE_COUNT * 2 * Math.PI);
    return isMotionReduced ? { opacity: 1 - value } : { transform: [{ translateX }] };
  });

  function startShake(): void {
    playHaptic('error');
    intensity.set(1);
    intensity.set(withTiming(0, { duration: 450, reduceMotion: ReduceMotion.Never }));
  }

  return { shakeStyle, startShake };
}
