import type { ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';

import { colors } from '@/constants/colors';
import { spacing } from '@/constants/spacing';
import { fonts, typography } from '@/constants/typography';

import { BillingControls } from './BillingControls';
import { ClockControls } from './ClockControls';
import type { ControlsProps } from './controlsProps';
import { DeviceControls } from './DeviceControls';
import { FaultControls } from './FaultControls';
import { PermissionControls } from './PermissionControls';
import { SampleAppControls } from './SampleAppControls';

export function Controls(props: ControlsProps): ReactElement {
  return (
    <View role="complementary" aria-label="Preview controls" style={styles.controls}>
      <View style={styles.header}>
        <Text style={styles.title}>Preview controls</Text>
        <Text style={styles.subtitle}>Simulated iPhone</Text>
      </View>
      <SampleAppControls {...props} />
      <ClockControls {...props} />
      <DeviceControls {...props} />
      <PermissionControls {...props} />
      <FaultControls {...props} />
      <BillingControls {...props} />
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { gap: spacing.small },
  header: {
    flexDirection: 'row',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    paddingHorizontal: spacing.tiny,
  },
  title: { fontFamily: fonts.display, fontSize: 26, letterSpacing: 1, color: colors.label },
  subtitle: { ...typography.caption, color: colors.labelSecondary },
});
