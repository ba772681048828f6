import type { ReactElement } from 'react';
import { StyleSheet, Text } from 'react-native';

import { Touchable } from '@/components/Touchable';
import { colors } from '@/constants/colors';
import { radius } from '@/constants/spacing';
import { fonts } from '@/constants/typography';

interface ChipProps {
  label: string;
  role?: 'button' | 'radio' | 'switch';
  isChecked?: boolean;
  isDisabled?: boolean;
  onPress: () => void;
}

/** A filled button, or an outlined option when `role` is `radio` or `switch`. */
export function Chip({
  label,
  role = 'button',
  isChecked,
  isDisabled,
  onPress,
}: ChipProps): ReactElement {
  return (
    <Touchable
      role={role}
      aria-checked={isChecked}
      disabled={isDisabled}
      onPress={onPress}
      style={[
        styles.chip,
        role === 'button' ? styles.button : styles.option,
        isChecked && styles.checked,
      ]}
    >
      <Text style={[styles.label, isChecked && styles.checkedLabel]}>{label}</Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: { height: 30, justifyContent: 'center', paddingHorizontal: 10 },
  button: { borderRadius: 8, backgroundColor: colors.fill },
  option: { borderRadius: radius.full, borderWidth: 1, borderColor: colors.fillStrong },
  checked: { borderColor: colors.accent, backgroundColor: colors.accentSurface },
  label: { fontFamily: fonts.medium, fontSize: 12, color: colors.label },
  checkedLabel: { color: colors.accentText },
});
