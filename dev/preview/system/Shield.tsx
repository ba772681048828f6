import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Touchable } from '@/components/Touchable';
import { colors } from '@/constants/colors';
import { radius, spacing } from '@/constants/spacing';
import { typography } from '@/constants/typography';
import { formatCount } from '@/utils/formatCount';

import { ThriceIcon } from './ThriceIcon';
import type { ShieldContent } from '../../screenTime/lockSnapshot';

interface ShieldProps {
  content: ShieldContent;
  canNotify: boolean;
  onOpenThrice: () => void;
  onClose: () => void;
}

/** Simulates the shield that iOS draws over a locked app, with the text of ShieldContent.swift. */
export function Shield({ content, canNotify, onOpenThrice, onClose }: ShieldProps): ReactElement {
  const insets = useSafeAreaInsets();
  const canUnlock = content.kind === 'livesRemaining';

  return (
    <LinearGradient
      role="region"
      aria-label="Shield"
      colors={[colors.accentSurface, colors.background]}
      style={[styles.shield, { paddingBottom: insets.bottom + spacing.medium }]}
    >
      <View style={styles.message}>
        <ThriceIcon size={96} />
        <Text role="heading" style={styles.title}>
          Locked by {content.kind === 'restriction' ? content.name : 'Thrice'}
        </Text>
        <Text style={styles.subtitle}>{getSubtitle(content)}</Text>
      </View>
      {canUnlock && !canNotify && (
        <Text style={styles.note}>
          Preview note: notifications are off, so no banner will appear.
        </Text>
      )}
      {canUnlock && (
        <Touchable onPress={onOpenThrice} style={[styles.button, styles.primaryButton]}>
          <Text style={styles.buttonLabel}>Open Thrice to unlock</Text>
        </Touchable>
      )}
      <Touchable onPress={onClose} style={[styles.button, !canUnlock && styles.primaryButton]}>
        <Text style={styles.buttonLabel}>{canUnlock ? 'Keep it locked' : 'Close'}</Text>
      </Touchable>
    </LinearGradient>
  );
}

function getSubtitle(content: ShieldContent): string {
  if (content.kind === 'restriction') return 'It can’t be unlocked right now.';
  if (content.kind === 'noLives') return 'No unlocks left. Back tomorrow';
  return `${formatCount(content.remainingLives, 'unlock')} left today`;
}

const styles = StyleSheet.create({
  shield: {
    position: 'absolute',
    inset: 0,
    gap: spacing.small,
    paddingHorizontal: spacing.screenMargin,
  },
  message: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.small },
  title: {
    ...typography.title,
    marginTop: spacing.medium,
    textAlign: 'center',
    color: colors.label,
  },
  subtitle: { ...typography.lead, textAlign: 'center', color: colors.labelOverGlow },
  note: { ...typography.footnote, textAlign: 'center', color: colors.labelSecondary },
  button: { height: 54, alignItems: 'center', justifyContent: 'center', borderRadius: radius.card },
  primaryButton: { backgroundColor: colors.accent },
  buttonLabel: { ...typography.button, color: colors.label },
});
