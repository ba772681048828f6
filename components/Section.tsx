import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors } from '@/constants/colors';
import { spacing } from '@/constants/spacing';

import { AppText } from './AppText';

interface SectionProps {
  title: string;
  children: ReactNode;
}

export function Section({ title, children }: SectionProps): ReactElement {
  return (
    <View style={styles.section}>
      <AppText accessibilityRole="header" variant="overline" color={colors.labelOverGlow}>
        {title}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.small, marginTop: spacing.small },
});
