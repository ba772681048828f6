import Feather from '@expo/vector-icons/Feather';
import type { ReactElement } from 'react';
import { StyleSheet, Text } from 'react-native';

import { Touchable } from '@/components/Touchable';
import { colors } from '@/constants/colors';
import { typography } from '@/constants/typography';

interface ControlsButtonProps {
  isOpen: boolean;
  onPress: () => void;
}

export function ControlsButton({ isOpen, onPress }: ControlsButtonProps): ReactElement {
  return (
    <Touchable
      aria-label="Preview controls"
      aria-expanded={isOpen}
      onPress={onPress}
      style={styles.button}
    >
      <Feather name={isOpen ? 'x' : 'sliders'} size={12} color={colors.labelOverGlow} />
      <Text style={styles.label}>Controls</Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { flex: 1, flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 6 },
  label: { ...typography.footnote, color: colors.labelOverGlow },
});
