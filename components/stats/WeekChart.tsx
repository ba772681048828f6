import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors } from '@/constants/colors';
import { spacing } from '@/constants/spacing';
import { parseDateKey } from '@/domain/dateKey';
import { LIVES_PER_DAY } from '@/domain/dayRecord';
import type { WeekSummary } from '@/domain/weekSummary';
import { getShortWeekdayName, getWeekdayName } from '@/utils/formatDate';

import { AppText } from '../AppText';
import { Card } from '../Card';
import { CardHeader } from '../CardHeader';

interface WeekChartProps {
  days: WeekSummary['days'];
}

export function WeekChart({ days }: WeekChartProps): ReactElement {
  return (
    <Card>
      <CardHeader title="Unlocks used" detail="Last 7 days" />
      <View style={styles.columns}>
        {days.map(({ date, livesUsed }, index) => (
          <DayColumn
            key={date}
            day={parseDateKey(date).getDay()}
            livesUsed={livesUsed}
            isToday={index === days.length - 1}
          />
        ))}
      </View>
    </Card>
  );
}

interface DayColumnProps {
  day: number;
  livesUsed: number | null;
  isToday: boolean;
}

function DayColumn({ day, livesUsed, isToday }: DayColumnProps): ReactElement {
  const usage = livesUsed === null ? 'before you started' : `${livesUsed} of ${LIVES_PER_DAY} used`;
  const usedStyle = livesUsed === LIVES_PER_DAY ? styles.exhaustedCell : styles.usedCell;
  return (
    <View
      accessible
      accessibilityLabel={`${isToday ? 'Today' : getWeekdayName(day)}: ${usage}`}
      style={styles.column}
    >
      {Array.from({ length: LIVES_PER_DAY }, (_, index) => (
        <View
          key={index}
          style={[
            styles.cell,
            livesUsed === null && styles.uncountedCell,
            LIVES_PER_DAY - index <= (livesUsed ?? 0) && usedStyle,
          ]}
        />
      ))}
      <AppText
        variant="footnote"
        color={isToday ? colors.label : colors.labelTertiary}
        align="center"
        isCompact
      >
        {isToday ? 'Today' : getShortWeekdayName(day)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: 'row', marginHorizontal: -spacing.tiny },
  column: { flex: 1, gap: spacing.tiny },
  cell: {
    height: 22,
    marginHorizontal: spacing.tiny,
    borderRadius: 7,
    backgroundColor: colors.border,
  },
  uncountedCell: { opacity: 0.35 },
  usedCell: { backgroundColor: colors.livesUsed },
  exhaustedCell: { backgroundColor: colors.accent },
});
