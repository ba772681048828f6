import type { ReactElement } from 'react';

import type { ButtonAction } from './Button';
import { ButtonRow } from './ButtonRow';
import { Card } from './Card';
import { Row } from './Row';

interface BannerProps {
  title: string;
  message: string;
  actions: ButtonAction[];
}

/** Reports an error, with the actions that resolve it. */
export function Banner({ title, message, actions }: BannerProps): ReactElement {
  return (
    <Card isHighlighted accessibilityRole="alert">
      <Row icon="alert-triangle" title={title} subtitle={message} />
      <ButtonRow actions={actions} />
    </Card>
  );
}
