import type { ReactElement } from 'react';
import { useSelector } from 'react-redux';

import { colors } from '@/constants/colors';
import { getNextLockChange, type LockChange } from '@/domain/lockChange';
import { useRegion } from '@/hooks/useRegion';
import { selectCurrentDate, selectData } from '@/store/selectors';
import { formatUpcomingTime } from '@/utils/formatTime';

import { Card } from '../Card';
import { Row } from '../Row';

function describeChange(change: LockChange): string {
  switch (change.type) {
    case 'midnight':
      return 'Your hearts refill';
    case 'relock':
      return 'Your open app locks again';
    case 'focusSessionEnd':
      return 'Your focus session ends';
    case 'scheduleStart':
      return `${change.scheduleName} starts`;
    case 'scheduleEnd':
      return `${change.scheduleName} ends`;
  }
}

export function NextChangeCard(): ReactElement {
  const { collections, nowMs } = useSelector(selectData);
  const change = getNextLockChange(collections, new Date(nowMs));
  const time = formatUpcomingTime(change.time, useSelector(selectCurrentDate), useRegion());
  return (
    <Card>
      <Row
        icon="clock"
        iconColor={colors.labelSecondary}
        title="Next change"
        subtitle={`${describeChange(change)} at ${time}.`}
      />
    </Card>
  );
}
