import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';

import { colors } from '@/constants/colors';
import { MIN_TOUCH_SIZE, radius } from '@/constants/spacing';

import { Touchable } from './Touchable';

interface ToggleProps {
  accessibilityLabel: string;
  isOn: boolean;
  isDisabled: boolean;
  onChange: (isOn: boolean) => void;
}

/** Unlike the system switch, it moves only after `isOn` changes, which a rule can refuse. */
export function Toggle({
  accessibilityLabel,
  isOn,
  isDisabled,
  onChange,
}: ToggleProps): ReactElement {
  return (
    <Touchable
      accessibilityRole="switch"
      accessibilityLabel={accessibilityLabel}
      aria-checked={isOn}
      disabled={isDisabled}
      onPress={() => onChange(!isOn)}
      style={styles.target}
    >
      <View style={[styles.track, isOn && styles.trackOn]}>
        <Animated.View
          style={[
            styles.thumb,
            {
              transform: [{ translateX: isOn ? 20 : 0 }],
              transitionProperty: 'transform',
              transitionDuration: 180,
            },
          ]}
        />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
  track: { width: 51, padding: 2, borderRadius: radius.full, backgroundColor: colors.fillStrong },
  trackOn: { backgroundColor: colors.accent },
  thumb: { width: 27, height: 27, borderRadius: radius.full, backgroundColor: colors.label },
});
