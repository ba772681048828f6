import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors } from '@/constants/colors';
import { spacing } from '@/constants/spacing';
import { getTierName, MAX_LEVEL } from '@/domain/focusFire';

import { AppText } from '../AppText';
import { AnimatedFlame } from '../artwork/AnimatedFlame';
import { DisplayText } from '../DisplayText';

interface CurrentTierProps {
  level: number;
  hasLives: boolean;
}

function describeNextTier(level: number, hasLives: boolean): string {
  if (hasLives) {
    return level === MAX_LEVEL ? 'the highest tier' : `next up, ${getTierName(level + 1)}`;
  }
  return level === 0 ? 'a fresh start tomorrow' : `drops to ${getTierName(level - 1)} tonight`;
}

export function CurrentTier({ level, hasLives }: CurrentTierProps): ReactElement {
  return (
    <View accessible style={styles.container}>
      <AnimatedFlame tierName={getTierName(level)} size={96} />
      <DisplayText size={48} style={styles.name}>
        {getTierName(level)}
      </DisplayText>
      <AppText variant="caption" color={colors.labelOverGlow} align="center">
        {`Focus Fire level ${level} · ${describeNextTier(level, hasLives)}`}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', paddingBottom: spacing.tiny },
  name: { marginTop: spacing.small },
});
