import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { GlowingHeart } from './GlowingHeart';

const HEART_SIZE = 112;

export function HeartPyramid(): ReactElement {
  return (
    <View style={styles.pyramid}>
      <GlowingHeart size={HEART_SIZE} isFilled />
      <View style={styles.bottomRow}>
        <GlowingHeart size={HEART_SIZE} isFilled />
        <GlowingHeart size={HEART_SIZE} isFilled />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  pyramid: { alignItems: 'center' },
  bottomRow: { flexDirection: 'row', gap: 10, marginTop: -12 },
});
