import { minutesInDay } from 'date-fns/constants';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors } from '@/constants/colors';
import { radius } from '@/constants/spacing';
import type { MinuteRange } from '@/domain/weekRanges';

interface DayTrackProps {
  /** Minute-of-week ranges that do not overlap. */
  ranges: MinuteRange[];
  day: number;
}

/** A 24-hour bar that marks the parts of `ranges` on `day`. */
export function DayTrack({ ranges, day }: DayTrackProps): ReactElement {
  const getPercent = (minute: number): number =>
    Math.min(Math.max(minute / minutesInDay - day, 0), 1) * 100;
  const segments = ranges
    .map((range) => ({ left: getPercent(range.start), right: getPercent(range.end) }))
    .filter(({ left, right }) => left < right);

  return (
    <View style={styles.track}>
      {segments.map(({ left, right }) => (
        <View
          key={left}
          style={[styles.segment, { left: `${left}%`, width: `${right - left}%` }]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexGrow: 1, height: 10, borderRadius: radius.full, backgroundColor: colors.border },
  segment: {
    position: 'absolute',
    height: '100%',
    minWidth: 3,
    borderRadius: radius.full,
    backgroundColor: colors.accent,
  },
});
