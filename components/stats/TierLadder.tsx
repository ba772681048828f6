import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors } from '@/constants/colors';
import { radius, spacing } from '@/constants/spacing';
import { TIER_NAMES } from '@/domain/focusFire';

import { AppText } from '../AppText';
import { Flame } from '../artwork/Flame';
import { Card } from '../Card';

interface TierLadderProps {
  level: number;
}

export function TierLadder({ level }: TierLadderProps): ReactElement {
  return (
    <Card style={styles.card}>
      <View style={styles.tiers}>
        {TIER_NAMES.map((tierName, tierLevel) => (
          <View
            key={tierName}
            accessible
            accessibilityLabel={`${tierName}, level ${tierLevel}${tierLevel === level ? ', current' : ''}`}
            style={[styles.tier, tierLevel === level && styles.currentTier]}
          >
            <View style={tierLevel > level && styles.unreached}>
              <Flame tierName={tierName} size={32} />
            </View>
            <AppText
              variant="footnote"
              color={tierLevel === level ? colors.label : colors.labelTertiary}
              isCompact
            >
              {tierName}
            </AppText>
          </View>
        ))}
      </View>
      <AppText variant="caption" color={colors.labelSecondary} align="center" style={styles.rule}>
        Your fire rises a level each day you keep a heart, and drops one when you spend all three.
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignSelf: 'stretch', gap: 0, padding: spacing.small },
  tiers: { flexDirection: 'row', flexWrap: 'wrap' },
  tier: {
    width: '25%',
    alignItems: 'center',
    gap: 2,
    paddingVertical: 6,
    borderRadius: radius.input,
  },
  currentTier: { backgroundColor: colors.fill },
  unreached: { opacity: 0.4 },
  rule: { padding: 6 },
});
