import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors } from '@/constants/colors';
import { radius } from '@/constants/spacing';

interface StepIndicatorProps {
  stepIndex: number;
  stepCount: number;
}

export function StepIndicator({ stepIndex, stepCount }: StepIndicatorProps): ReactElement {
  return (
    <View
      accessible
      accessibilityRole="progressbar"
      accessibilityLabel={`Step ${stepIndex + 1} of ${stepCount}`}
      style={styles.row}
    >
      {Array.from({ length: stepCount }, (_, index) => (
        <View key={index} style={[styles.segment, index <= stepIndex && styles.reached]} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 6 },
  segment: { flex: 1, height: 4, borderRadius: radius.full, backgroundColor: colors.fillStrong },
  reached: { backgroundColor: colors.label },
});
