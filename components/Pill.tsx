import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors } from '@/constants/colors';
import { MIN_TOUCH_SIZE, radius, spacing } from '@/constants/spacing';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface PillProps {
  label: string;
  detail?: string;
  icon?: IconName;
  artwork?: ReactNode;
  onPress?: () => void;
  accessibilityLabel?: string;
}

export function Pill({
  label,
  detail,
  icon,
  artwork,
  onPress,
  accessibilityLabel,
}: PillProps): ReactElement {
  const content = (
    <View style={styles.pill}>
      {artwork}
      {icon && <Icon name={icon} size={14} color={colors.label} />}
      <AppText variant="captionStrong" isCompact>
        {label}
      </AppText>
      {detail !== undefined && (
        <AppText variant="caption" color={colors.labelOverGlow} isCompact>
          {detail}
        </AppText>
      )}
    </View>
  );
  if (!onPress) return content;
  return (
    <Touchable
      accessibilityLabel={accessibilityLabel ?? label}
      onPress={onPress}
      style={styles.target}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
  pill: {
    minHeight: 32,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: spacing.medium,
    borderRadius: radius.full,
    borderWidth: 1,
    borderColor: colors.fill,
    backgroundColor: colors.pillBackground,
  },
});
