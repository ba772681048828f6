import Feather from '@expo/vector-icons/Feather';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Touchable } from '@/components/Touchable';
import { colors } from '@/constants/colors';
import { radius, spacing } from '@/constants/spacing';

import { systemColors } from './systemColors';

interface PickerRowProps {
  label: string;
  checkedState: boolean | 'mixed';
  onPress: () => void;
  children: ReactNode;
}

export function PickerRow({
  label,
  checkedState,
  onPress,
  children,
}: PickerRowProps): ReactElement {
  return (
    <Touchable
      role="checkbox"
      aria-label={label}
      aria-checked={checkedState}
      onPress={onPress}
      style={styles.row}
    >
      <View style={[styles.checkbox, checkedState && styles.checked]}>
        {checkedState && (
          <Feather
            name={checkedState === 'mixed' ? 'minus' : 'check'}
            size={15}
            color={colors.label}
          />
        )}
      </View>
      {children}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    height: 50,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.medium,
    paddingHorizontal: spacing.cardPadding,
    backgroundColor: systemColors.card,
  },
  checkbox: {
    width: 23,
    height: 23,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
    borderWidth: 1.5,
    borderColor: systemColors.outline,
  },
  checked: { borderColor: colors.accent, backgroundColor: colors.accent },
});
