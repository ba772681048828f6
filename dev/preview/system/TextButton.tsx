import type { ReactElement } from 'react';
import { StyleSheet, Text } from 'react-native';

import { Touchable } from '@/components/Touchable';
import { colors } from '@/constants/colors';
import { MIN_TOUCH_SIZE } from '@/constants/spacing';
import { fonts, typography } from '@/constants/typography';

interface TextButtonProps {
  label: string;
  isBold?: boolean;
  onPress: () => void;
}

export function TextButton({ label, isBold, onPress }: TextButtonProps): ReactElement {
  return (
    <Touchable onPress={onPress} style={styles.button}>
      <Text style={[styles.label, isBold && styles.bold]}>{label}</Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minWidth: 56,
    minHeight: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  label: { ...typography.lead, color: colors.accentText },
  bold: { fontFamily: fonts.semibold },
});
