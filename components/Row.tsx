import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors } from '@/constants/colors';
import { spacing } from '@/constants/spacing';

import { AppText } from './AppText';
import type { IconName } from './Icon';
import { IconBadge } from './IconBadge';

export interface RowProps {
  icon: IconName;
  iconColor?: string;
  title: string;
  subtitle: string;
  /** Shown at the trailing edge. */
  children?: ReactNode;
}

export function Row({ icon, iconColor, title, subtitle, children }: RowProps): ReactElement {
  return (
    <View style={styles.row}>
      <IconBadge name={icon} shape="square" color={iconColor} />
      <View style={styles.text}>
        <AppText variant="rowTitle">{title}</AppText>
        <AppText variant="caption" color={colors.labelSecondary}>
          {subtitle}
        </AppText>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.medium },
  text: { flex: 1 },
});
