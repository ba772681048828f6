import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { applyOpacity, colors } from '@/constants/colors';
import { radius } from '@/constants/spacing';

import { Icon, type IconName } from './Icon';

interface IconBadgeProps {
  name: IconName;
  /** `square` leads a row; `circle` heads an empty, denied or error state. */
  shape: 'square' | 'circle';
  color?: string;
}

export function IconBadge({ name, shape, color }: IconBadgeProps): ReactElement {
  const tint = {
    backgroundColor: applyOpacity(color ?? colors.accent, 0.12),
    borderColor: applyOpacity(color ?? colors.accent, 0.3),
  };
  return (
    <View style={[styles.badge, styles[shape], tint]}>
      <Icon name={name} size={shape === 'circle' ? 38 : 18} color={color ?? colors.accentText} />
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { alignItems: 'center', justifyContent: 'center' },
  square: { width: 38, height: 38, borderRadius: radius.iconButton },
  circle: { width: 88, height: 88, borderRadius: radius.full, borderWidth: 1 },
});
