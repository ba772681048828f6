import type { ReactElement } from 'react';

import { QUESTION_COUNT } from '@/domain/cookedCheck';
import { getDateKey } from '@/domain/dateKey';
import type { CookedCheck } from '@/domain/records';
import { useDateLabel } from '@/hooks/useDateLabel';
import { useRegion } from '@/hooks/useRegion';
import { formatTime } from '@/utils/formatTime';

import { Card } from '../Card';
import { DisplayText } from '../DisplayText';
import { Row } from '../Row';
import { VERDICT_DESCRIPTIONS } from './verdicts';

interface CookedCheckRowProps {
  check: CookedCheck;
}

export function CookedCheckRow({ check }: CookedCheckRowProps): ReactElement {
  const time = new Date(check.date);
  const subtitle = `${useDateLabel(getDateKey(time))} · ${formatTime(time, useRegion())}`;
  const { label, icon, color } = VERDICT_DESCRIPTIONS[check.verdict];

  return (
    <Card accessible>
      <Row icon={icon} iconColor={color} title={label} subtitle={subtitle}>
        <DisplayText accessibilityLabel={`Score ${check.score} of ${QUESTION_COUNT}`} size={26}>
          {`${check.score}/${QUESTION_COUNT}`}
        </DisplayText>
      </Row>
    </Card>
  );
}
