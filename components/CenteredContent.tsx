import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/constants/spacing';

interface CenteredContentProps {
  children: ReactNode;
  gap?: number;
}

/** Takes the free height of a screen and centers its children in it. */
export function CenteredContent({
  children,
  gap = spacing.large,
}: CenteredContentProps): ReactElement {
  return <View style={[styles.container, { gap }]}>{children}</View>;
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
});
