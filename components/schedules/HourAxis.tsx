import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors } from '@/constants/colors';
import { useRegion } from '@/hooks/useRegion';

import { AppText } from '../AppText';

const LABELS_12_HOUR = ['12 AM', '6 AM', '12 PM', '6 PM', '12 AM'];
const LABELS_24_HOUR = ['00:00', '06:00', '12:00', '18:00', '24:00'];

export function HourAxis(): ReactElement {
  const labels = useRegion().uses24HourClock ? LABELS_24_HOUR : LABELS_12_HOUR;
  return (
    <View aria-hidden style={styles.axis}>
      {labels.map((label, index) => (
        <AppText key={index} variant="footnote" color={colors.labelTertiary} isCompact>
          {label}
        </AppText>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  axis: { flexDirection: 'row', justifyContent: 'space-between' },
});
