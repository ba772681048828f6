import { useEffect, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { FadeInUp, FadeOut } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { applyOpacity, colors } from '@/constants/colors';
import { radius, spacing } from '@/constants/spacing';
import type { ToastTone } from '@/context/OverlayContext';

import { AppText } from '../AppText';
import { Icon, type IconName } from '../Icon';

const TONES: Record<ToastTone, { icon: IconName; color: string; durationMs: number }> = {
  error: { icon: 'alert-circle', color: colors.accentText, durationMs: 6000 },
  success: { icon: 'check-circle', color: colors.success, durationMs: 2500 },
  info: { icon: 'info', color: colors.labelOverGlow, durationMs: 4000 },
};

export interface ToastContent {
  message: string;
  tone: ToastTone;
}

interface ToastProps {
  content: ToastContent;
  onClose: () => void;
}

export function Toast({ content, onClose }: ToastProps): ReactElement {
  const top = useSafeAreaInsets().top + spacing.tiny;
  const { icon, color } = TONES[content.tone];

  useEffect(() => {
    const timeoutId = setTimeout(onClose, TONES[content.tone].durationMs);
    return () => clearTimeout(timeoutId);
  }, [content, onClose]);

  return (
    <Animated.View
      entering={FadeInUp.duration(200)}
      exiting={FadeOut.duration(200)}
      accessibilityRole="alert"
      style={[styles.toast, { top, borderColor: applyOpacity(color, 0.5) }]}
    >
      <Icon name={icon} size={20} color={color} />
      <AppText variant="rowTitle" style={styles.message}>
        {content.message}
      </AppText>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  toast: {
    position: 'absolute',
    left: spacing.medium,
    right: spacing.medium,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.medium,
    padding: spacing.cardPadding,
    borderRadius: radius.card,
    borderWidth: 1,
    backgroundColor: colors.surfaceRaised,
    boxShadow: `0 8px 24px ${colors.backdrop}`,
    pointerEvents: 'none',
  },
  message: { flex: 1 },
});
