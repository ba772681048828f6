import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, Text, View } from 'react-native';

import { colors } from '@/constants/colors';
import { radius, spacing } from '@/constants/spacing';
import { typography } from '@/constants/typography';

interface ControlGroupProps {
  title: string;
  status?: string;
  children: ReactNode;
}

export function ControlGroup({ title, status, children }: ControlGroupProps): ReactElement {
  return (
    <View role="group" aria-label={title} style={styles.card}>
      <View style={styles.header}>
        <Text style={styles.title}>{title}</Text>
        <Text style={styles.status}>{status}</Text>
      </View>
      <View style={styles.content}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: spacing.small,
    padding: spacing.medium,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  header: { flexDirection: 'row', justifyContent: 'space-between' },
  title: { ...typography.overline, color: colors.labelTertiary },
  status: { ...typography.footnote, color: colors.labelOverGlow },
  content: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
});
