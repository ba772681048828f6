import { type ReactElement, useEffect } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Touchable } from '@/components/Touchable';
import { colors } from '@/constants/colors';
import { radius, spacing } from '@/constants/spacing';
import { typography } from '@/constants/typography';
import type { ScheduledNotification } from '@/services/notifications';

import { systemColors } from './systemColors';
import { ThriceIcon } from './ThriceIcon';

const BANNER_DURATION_MS = 6000;

interface NotificationBannerProps {
  notification: ScheduledNotification;
  onOpen: () => void;
  onDismiss: () => void;
}

export function NotificationBanner({
  notification,
  onOpen,
  onDismiss,
}: NotificationBannerProps): ReactElement {
  const insets = useSafeAreaInsets();

  useEffect(() => {
    const timeoutId = setTimeout(onDismiss, BANNER_DURATION_MS);
    return () => clearTimeout(timeoutId);
  }, [notification, onDismiss]);

  return (
    <Touchable
      aria-label={`Notification: ${notification.title}`}
      onPress={onOpen}
      style={[styles.banner, { top: insets.top + spacing.tiny }]}
    >
      <ThriceIcon size={38} />
      <View style={styles.text}>
        <Text style={styles.title}>{notification.title}</Text>
        <Text style={styles.body}>{notification.body}</Text>
      </View>
      <Text style={styles.time}>now</Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  banner: {
    position: 'absolute',
    left: spacing.small,
    right: spacing.small,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.medium,
    padding: spacing.cardPadding,
    borderRadius: radius.sheet,
    backgroundColor: systemColors.card,
    boxShadow: '0 8px 32px rgba(0, 0, 0, 0.6)',
  },
  text: { flex: 1 },
  title: { ...typography.rowTitle, color: colors.label },
  body: { ...typography.caption, color: colors.labelOverGlow },
  time: { ...typography.caption, alignSelf: 'flex-start', color: colors.labelSecondary },
});
