import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Heart } from './Heart';

const HEART_SIZE = 112;

export function HeartPyramid(): ReactElement {
  return (
    <View style={styles.pyramid}>
      <Heart size={HEART_SIZE} isFilled />
      <View style={styles.bottomRow}>
        <Heart size={HEART_SIZE} isFilled />
        <Heart size={HEART_SIZE} isFilled />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  pyramid: { alignItems: 'center' },
  bottomRow: { flexDirection: 'row', gap: 10, marginTop: -12 },
});
