import type { ReactElement } from 'react';

import { cardStyles } from './Card';
import { Touchable, type TouchableProps } from './Touchable';

interface OptionCardProps extends TouchableProps {
  accessibilityLabel: string;
  isSelected: boolean;
}

/** One option of a radio group. */
export function OptionCard({ isSelected, style, ...props }: OptionCardProps): ReactElement {
  return (
    <Touchable
      accessibilityRole="radio"
      aria-checked={isSelected}
      style={[cardStyles.card, isSelected && cardStyles.highlighted, style]}
      {...props}
    />
  );
}
