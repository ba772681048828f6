import type { ReactElement } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { playHaptic } from '@/utils/haptics';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'onPress'> {
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: a button role, a pressed state and a light haptic. */
export function Touchable({ onPress, style, ...pressableProps }: TouchableProps): ReactElement {
  return (
    <Pressable
      accessibilityRole="button"
      onPress={() => {
        playHaptic('press');
        onPress();
      }}
      style={({ pressed }) => [
        style,
        pressed && styles.pressed,
        pressableProps.disabled && styles.disabled,
      ]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.75 },
  disabled: { opacity: 0.4 },
});
