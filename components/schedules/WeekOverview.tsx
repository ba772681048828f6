import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import { colors } from '@/constants/colors';
import { parseDateKey } from '@/domain/dateKey';
import { getEnabledRanges } from '@/domain/schedule';
import { mergeRanges } from '@/domain/weekRanges';
import { useRegion } from '@/hooks/useRegion';
import { selectCurrentDate, selectSchedules } from '@/store/selectors';
import { getOrderedWeekdays, getShortWeekdayName } from '@/utils/formatDate';
import { formatDuration, formatShortDuration } from '@/utils/formatDuration';

import { AppText } from '../AppText';
import { Card } from '../Card';
import { CardHeader } from '../CardHeader';
import { DayTrack } from './DayTrack';
import { HourAxis } from './HourAxis';

const DAY_LABEL_WIDTH = 36;

export function WeekOverview(): ReactElement {
  const region = useRegion();
  const currentDay = parseDateKey(useSelector(selectCurrentDate)).getDay();
  const ranges = mergeRanges(getEnabledRanges(useSelector(selectSchedules)));
  const lockedMin = ranges.reduce((sum, range) => sum + range.end - range.start, 0);

  return (
    <Card
      accessible
      accessibilityRole="image"
      accessibilityLabel={`Your week: ${formatDuration(lockedMin)} locked`}
    >
      <CardHeader
        title="Your week"
        detail={lockedMin > 0 ? `${formatShortDuration(lockedMin)} locked` : 'All schedules off'}
      />
      <View style={styles.days}>
        {getOrderedWeekdays(region).map((day) => (
          <View key={day} style={styles.day}>
            <AppText
              variant="footnote"
              color={day === currentDay ? colors.label : colors.labelTertiary}
              isCompact
              style={styles.dayLabel}
            >
              {getShortWeekdayName(day)}
            </AppText>
            <DayTrack ranges={ranges} day={day} />
          </View>
        ))}
        <View style={styles.axis}>
          <HourAxis />
        </View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  days: { gap: 7 },
  day: { flexDirection: 'row', alignItems: 'center' },
  dayLabel: { width: DAY_LABEL_WIDTH },
  axis: { marginLeft: DAY_LABEL_WIDTH },
});
