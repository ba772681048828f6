import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { colors } from '@/constants/colors';
import { radius, spacing } from '@/constants/spacing';

interface CardProps extends ViewProps {
  isHighlighted?: boolean;
}

export function Card({ isHighlighted, style, ...viewProps }: CardProps): ReactElement {
  return (
    <View
      style={[cardStyles.card, isHighlighted && cardStyles.highlighted, style]}
      {...viewProps}
    />
  );
}

/** Exported for controls that look like a card. */
export const cardStyles = StyleSheet.create({
  card: {
    gap: spacing.medium,
    padding: spacing.cardPadding,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  highlighted: { borderColor: colors.accent, backgroundColor: colors.accentSurface },
});
