import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';

import { FLAME_CORE_COLOR, TIER_ARTWORK } from '@/constants/tierArtwork';
import type { TierName } from '@/domain/focusFire';

import { GradientArtwork } from './GradientArtwork';

export interface FlameProps {
  tierName: TierName;
  size: number;
}

export function Flame({ tierName, size }: FlameProps): ReactElement {
  const { gradient, backdropPath, bodyPath, innerPath, corePath } = TIER_ARTWORK[tierName];
  return (
    <GradientArtwork size={size} gradient={gradient}>
      {backdropPath !== undefined && <Path d={backdropPath} opacity={0.55} />}
      <Path d={bodyPath} />
      {innerPath !== undefined && <Path d={innerPath} fill={FLAME_CORE_COLOR} opacity={0.35} />}
      <Path d={corePath} fill={FLAME_CORE_COLOR} />
    </GradientArtwork>
  );
}
