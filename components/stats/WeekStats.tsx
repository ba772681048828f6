import type { ReactElement } from 'react';
import { useSelector } from 'react-redux';

import { colors } from '@/constants/colors';
import { selectWeekSummary } from '@/store/selectors';
import { pluralizeNoun } from '@/utils/formatCount';
import { formatDuration, formatShortDuration } from '@/utils/formatDuration';

import { Card } from '../Card';
import { Row } from '../Row';
import { StatTiles } from '../StatTiles';
import { WeekChart } from './WeekChart';

export function WeekStats(): ReactElement {
  const { days, unusedLivesCount, focusedMin, cancelledUnlockCount } =
    useSelector(selectWeekSummary);
  const isFirstDay = days.filter((day) => day.livesUsed !== null).length === 1;

  return (
    <>
      <StatTiles
        stats={[
          { label: `${pluralizeNoun(unusedLivesCount, 'heart')} kept`, value: unusedLivesCount },
          {
            label: 'in focus',
            value: formatShortDuration(focusedMin),
            accessibilityValue: formatDuration(focusedMin),
          },
          {
            label: `${pluralizeNoun(cancelledUnlockCount, 'urge')} resisted`,
            value: cancelledUnlockCount,
          },
        ]}
      />
      {isFirstDay ? (
        <Card>
          <Row
            icon="sunrise"
            iconColor={colors.livesUsed}
            title="Day one"
            subtitle="Your week starts filling in here tomorrow, one column for each day."
          />
        </Card>
      ) : (
        <WeekChart days={days} />
      )}
    </>
  );
}
