import type { ReactElement } from 'react';

import { colors } from '@/constants/colors';
import { getRemainingLives } from '@/domain/dayRecord';
import type { DayRecord } from '@/domain/records';
import { useDateLabel } from '@/hooks/useDateLabel';
import { formatCount } from '@/utils/formatCount';

import { HeartRow } from '../artwork/HeartRow';
import { Card } from '../Card';
import { Row } from '../Row';

/** The effect of a day on Focus Fire. */
const OUTCOME_ICONS = {
  open: { icon: 'clock', iconColor: colors.labelSecondary },
  raised: { icon: 'trending-up', iconColor: colors.success },
  lowered: { icon: 'trending-down' },
} as const;

interface DayRowProps {
  dayRecord: DayRecord;
  isToday: boolean;
}

export function DayRow({ dayRecord, isToday }: DayRowProps): ReactElement {
  const { date, livesUsed, cancelledUnlockCount } = dayRecord;
  const dateLabel = useDateLabel(date);
  const remainingLives = getRemainingLives(dayRecord);
  const closedIcon = remainingLives > 0 ? OUTCOME_ICONS.raised : OUTCOME_ICONS.lowered;
  const cancellations =
    cancelledUnlockCount > 0 ? ` · ${formatCount(cancelledUnlockCount, 'urge')} resisted` : '';

  return (
    <Card accessible>
      <Row
        {...(isToday ? OUTCOME_ICONS.open : closedIcon)}
        title={dateLabel}
        subtitle={`${livesUsed} used${cancellations}`}
      >
        <HeartRow filledCount={remainingLives} heartSize={20} />
      </Row>
    </Card>
  );
}
