import type { ReactElement } from 'react';

import { colors } from '@/constants/colors';
import { getRemainingLives } from '@/domain/dayRecord';
import type { DayRecord } from '@/domain/records';
import { useDateLabel } from '@/hooks/useDateLabel';
import { formatCount } from '@/utils/formatCount';

import { HeartRow } from '../artwork/HeartRow';
import { Card } from '../Card';
import { Row } from '../Row';

interface DayRowProps {
  dayRecord: DayRecord;
}

export function DayRow({ dayRecord }: DayRowProps): ReactElement {
  const { date, livesUsed, cancelledUnlockCount } = dayRecord;
  const dateLabel = useDateLabel(date);
  const remainingLives = getRemainingLives(dayRecord);
  const cancellations =
    cancelledUnlockCount > 0 ? ` · ${formatCount(cancelledUnlockCount, 'urge')} resisted` : '';

  return (
    <Card accessible>
      <Row
        icon={remainingLives > 0 ? 'trending-up' : 'trending-down'}
        iconColor={remainingLives > 0 ? colors.success : undefined}
        title={dateLabel}
        subtitle={`${livesUsed} used${cancellations}`}
      >
        <HeartRow filledCount={remainingLives} heartSize={20} />
      </Row>
    </Card>
  );
}
