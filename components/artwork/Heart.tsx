import type { ReactElement } from 'react';
import { Path, Svg } from 'react-native-svg';

import { colors, heartGradient } from '@/constants/colors';

import { GradientArtwork } from './GradientArtwork';

const HEART_PATH =
  'M24 43C22 43 3 31.5 3 17.5 3 10.5 8.2 6 14 6c4.4 0 8 2.4 10 6 2-3.6 5.6-6 10-6 5.8 0 11 4.5 11 11.5C45 31.5 26 43 24 43Z';
const HIGHLIGHT_PATH = 'M8.5 16c.3-3 2.4-5 5.3-5';

export interface HeartProps {
  size: number;
  isFilled: boolean;
}

export function Heart({ size, isFilled }: HeartProps): ReactElement {
  if (!isFilled) {
    return (
      <Svg width={size} height={size} viewBox="0 0 48 48">
        <Path
          d={HEART_PATH}
          fill={colors.pillBackground}
          stroke={colors.glowNeutral}
          strokeWidth={1.5}
        />
      </Svg>
    );
  }
  return (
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
  );
}
