import { millisecondsInSecond } from 'date-fns/constants';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { colors, holdButtonGradient } from '@/constants/colors';
import { radius, spacing } from '@/constants/spacing';
import { HOLD_DURATION_SEC } from '@/domain/challenge';

import { AppText } from '../AppText';
import { CenteredContent } from '../CenteredContent';
import { DisplayText } from '../DisplayText';
import { ProgressRing } from '../ProgressRing';
import { useHoldTimer } from './useHoldTimer';

interface HoldChallengeProps {
  onPass: () => void;
}

export function HoldChallenge({ onPass }: HoldChallengeProps): ReactElement {
  const { isHolding, remainingSec, startHold, cancelHold } = useHoldTimer(onPass);
  return (
    <>
      <View style={styles.instructions}>
        <AppText accessibilityRole="header" variant="title" align="center" isCompact>
          Hold for {HOLD_DURATION_SEC} seconds
        </AppText>
        <AppText color={colors.labelOverGlow} align="center" isCompact>
          Breathe out. Do you still want it?
        </AppText>
      </View>
      <CenteredContent>
        <ProgressRing
          size={270}
          strokeWidth={10}
          progress={isHolding ? 1 : 0}
          transitionMs={isHolding ? HOLD_DURATION_SEC * millisecondsInSecond : 0}
        >
          <Pressable
            accessibilityRole="button"
            accessibilityLabel="Press and hold"
            pressRetentionOffset={60}
            onPressIn={startHold}
            onPressOut={cancelHold}
            style={isHolding && styles.pressed}
          >
            <LinearGradient colors={holdButtonGradient} style={styles.button}>
              <DisplayText size={104}>{remainingSec}</DisplayText>
              <AppText variant="rowTitle" isCompact>
                {isHolding ? 'Keep holding' : 'Press and hold'}
              </AppText>
            </LinearGradient>
          </Pressable>
        </ProgressRing>
      </CenteredContent>
    </>
  );
}

const styles = StyleSheet.create({
  instructions: { gap: spacing.tiny, marginTop: spacing.large },
  button: {
    width: 210,
    height: 210,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
  },
  pressed: { transform: [{ scale: 0.96 }] },
});
