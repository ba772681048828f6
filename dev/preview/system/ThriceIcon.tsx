import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Heart } from '@/components/artwork/Heart';
import { colors } from '@/constants/colors';

import { ICON_CORNER_RADIUS_RATIO } from '../../appLabel.fake';

const HEART_SIZE_RATIO = 0.38;

interface ThriceIconProps {
  size: number;
}

export function ThriceIcon({ size }: ThriceIconProps): ReactElement {
  const heartSize = size * HEART_SIZE_RATIO;
  return (
    <LinearGradient
      colors={['#5C1717', colors.background]}
      style={[
        styles.icon,
        { width: size, height: size, borderRadius: size * ICON_CORNER_RADIUS_RATIO },
      ]}
    >
      <Heart size={heartSize} isFilled />
      <View style={styles.bottomRow}>
        <Heart size={heartSize} isFilled />
        <Heart size={heartSize} isFilled />
      </View>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  icon: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    boxShadow: `0 0 0 1px ${colors.fill}`,
  },
  bottomRow: { flexDirection: 'row', marginTop: '-5%' },
});
