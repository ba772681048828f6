import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors } from '@/constants/colors';
import { spacing } from '@/constants/spacing';

import { AppText } from './AppText';
import { Button, type ButtonAction } from './Button';
import { CenteredContent } from './CenteredContent';
import type { IconName } from './Icon';
import { IconBadge } from './IconBadge';

export interface StateMessageProps {
  icon?: IconName;
  artwork?: ReactNode;
  title: string;
  message: string;
  action?: ButtonAction;
}

/** An empty, denied or error state, or the body of a sheet. */
export function StateMessage({
  icon,
  artwork,
  title,
  message,
  action,
}: StateMessageProps): ReactElement {
  return (
    <CenteredContent gap={spacing.small}>
      {artwork}
      {icon && <IconBadge name={icon} shape="circle" />}
      <AppText accessibilityRole="header" variant="sheetTitle" align="center" style={styles.title}>
        {title}
      </AppText>
      <AppText color={colors.labelSecondary} align="center" style={styles.message}>
        {message}
      </AppText>
      {action && (
        <View style={styles.action}>
          <Button {...action} />
        </View>
      )}
    </CenteredContent>
  );
}

const styles = StyleSheet.create({
  title: { maxWidth: '100%', marginTop: spacing.small },
  message: { maxWidth: 310 },
  action: { minWidth: 220, marginVertical: spacing.medium },
});
