import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors } from '@/constants/colors';
import { MIN_TOUCH_SIZE, radius } from '@/constants/spacing';

import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconName;
  accessibilityLabel: string;
  onPress: () => void;
  isPrimary?: boolean;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  isPrimary,
  isDisabled,
  ...touchableProps
}: IconButtonProps): ReactElement {
  return (
    <Touchable disabled={isDisabled} style={styles.target} {...touchableProps}>
      <View style={[styles.square, isPrimary && styles.primary]}>
        <Icon name={icon} size={20} color={colors.label} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { width: MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE, padding: 3, marginHorizontal: -3 },
  square: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.iconButton,
    backgroundColor: colors.fill,
  },
  primary: { backgroundColor: colors.accent },
});
