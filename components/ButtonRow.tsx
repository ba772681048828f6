import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/constants/spacing';

import { Button, type ButtonAction } from './Button';

interface ButtonRowProps {
  actions: ButtonAction[];
  variant?: 'compact' | 'secondary';
}

/** Buttons of equal width. */
export function ButtonRow({ actions, variant = 'compact' }: ButtonRowProps): ReactElement {
  return (
    <View style={styles.row}>
      {actions.map((action, index) => (
        <View key={index} style={styles.cell}>
          <Button variant={variant} {...action} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.small },
  cell: { flex: 1 },
});
