import type { ReactElement } from 'react';

import { colors } from '@/constants/colors';

import type { ButtonAction } from '../Button';
import { ButtonRow } from '../ButtonRow';
import { Card } from '../Card';
import { Row } from '../Row';

export interface DiagnosticResult {
  isHealthy: boolean;
  title: string;
  subtitle: string;
}

interface DiagnosticCardProps extends DiagnosticResult {
  actions?: ButtonAction[];
}

export function DiagnosticCard({ isHealthy, actions, ...text }: DiagnosticCardProps): ReactElement {
  return (
    <Card>
      <Row
        icon={isHealthy ? 'check' : 'alert-triangle'}
        iconColor={isHealthy ? colors.success : colors.warning}
        {...text}
      />
      {actions && <ButtonRow actions={actions} />}
    </Card>
  );
}
