import type { ReactElement } from 'react';

import { colors } from '@/constants/colors';

import type { ButtonAction } from '../Button';
import { ButtonRow } from '../ButtonRow';
import { Card } from '../Card';
import { Row } from '../Row';

export interface Diagnosis {
  isHealthy: boolean;
  title: string;
  subtitle: string;
}

interface DiagnosticCardProps extends Diagnosis {
  remedies?: ButtonAction[];
}

export function DiagnosticCard({
  isHealthy,
  remedies,
  ...text
}: DiagnosticCardProps): ReactElement {
  return (
    <Card>
      <Row
        icon={isHealthy ? 'check' : 'alert-triangle'}
        iconColor={isHealthy ? colors.success : colors.warning}
        {...text}
      />
      {remedies && <ButtonRow actions={remedies} />}
    </Card>
  );
}
