import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { DisplayText } from './DisplayText';

interface TabHeaderProps {
  title: string;
  /** Shown at the trailing edge. */
  children?: ReactNode;
}

export function TabHeader({ title, children }: TabHeaderProps): ReactElement {
  return (
    <View style={styles.row}>
      <DisplayText accessibilityRole="header" size={34} style={styles.title}>
        {title}
      </DisplayText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  title: { letterSpacing: 2 },
});
