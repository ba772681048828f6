import { useId, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { Defs, G, LinearGradient, Stop, Svg } from 'react-native-svg';

import type { Gradient } from '@/constants/colors';

interface GradientArtworkProps {
  size: number;
  gradient: Gradient;
  /** Paths in a 48 x 48 view box. One without its own fill gets the gradient. */
  children: ReactNode;
}

export function GradientArtwork({ size, gradient, children }: GradientArtworkProps): ReactElement {
  const gradientId = useId();
  return (
    <View>
      <Svg width={size} height={size} viewBox="0 0 48 48">
        <Defs>
          <LinearGradient id={gradientId} x1={0} y1={0} x2={0} y2={1}>
            <Stop offset={0} stopColor={gradient[0]} />
            <Stop offset={1} stopColor={gradient[1]} />
          </LinearGradient>
        </Defs>
        <G fill={`url(#${gradientId})`}>{children}</G>
      </Svg>
    </View>
  );
}
