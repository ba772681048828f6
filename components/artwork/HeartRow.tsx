import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { LIVES_PER_DAY } from '@/domain/dayRecord';

import { GlowingHeart } from './GlowingHeart';
import { Heart } from './Heart';

interface HeartRowProps {
  filledCount: number;
  heartSize: number;
  isGlowing?: boolean;
}

export function HeartRow({ filledCount, heartSize, isGlowing }: HeartRowProps): ReactElement {
  const HeartComponent = isGlowing ? GlowingHeart : Heart;
  return (
    <View
      accessible
      accessibilityRole="image"
      accessibilityLabel={`${filledCount} of ${LIVES_PER_DAY} hearts`}
      style={[styles.row, { gap: heartSize / 5 }]}
    >
      {Array.from({ length: LIVES_PER_DAY }, (_, index) => (
        <HeartComponent key={index} size={heartSize} isFilled={index < filledCount} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
});
