import type { ReactElement } from 'react';

import { colors } from '@/constants/colors';

import { cardStyles } from './Card';
import { Icon } from './Icon';
import { Row, type RowProps } from './Row';
import { Touchable } from './Touchable';

interface LinkRowProps extends RowProps {
  onPress: () => void;
  isDisabled?: boolean;
  isHighlighted?: boolean;
}

export function LinkRow({
  onPress,
  isDisabled,
  isHighlighted,
  children,
  ...rowProps
}: LinkRowProps): ReactElement {
  return (
    <Touchable
      accessibilityLabel={`${rowProps.title}, ${rowProps.subtitle}`}
      disabled={isDisabled}
      onPress={onPress}
      style={[cardStyles.card, isHighlighted && cardStyles.highlighted]}
    >
      <Row {...rowProps}>
        {children || <Icon name="chevron-right" size={18} color={colors.labelTertiary} />}
      </Row>
    </Touchable>
  );
}
