import type { ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { colors } from '@/constants/colors';
import { MIN_TOUCH_SIZE, radius } from '@/constants/spacing';
import type { ScheduleValues } from '@/domain/scheduleSchema';
import { useRegion } from '@/hooks/useRegion';
import { getOrderedWeekdays, getWeekdayName } from '@/utils/formatDate';

import { AppText } from '../AppText';
import { ErrorText } from '../ErrorText';
import { Section } from '../Section';
import { Touchable } from '../Touchable';

interface DaysFieldProps {
  control: Control<ScheduleValues>;
}

export function DaysField({ control }: DaysFieldProps): ReactElement {
  const region = useRegion();
  const {
    field: { value: days, onChange },
    fieldState: { error },
  } = useController({ control, name: 'days' });

  function toggleDay(day: number): void {
    onChange(days.includes(day) ? days.filter((other) => other !== day) : [...days, day].sort());
  }

  return (
    <Section title="Days">
      <View style={styles.row}>
        {getOrderedWeekdays(region).map((day) => (
          <Touchable
            key={day}
            accessibilityRole="checkbox"
            accessibilityLabel={getWeekdayName(day)}
            aria-checked={days.includes(day)}
            onPress={() => toggleDay(day)}
            style={[styles.chip, days.includes(day) && styles.selectedChip]}
          >
            <AppText
              variant="rowTitle"
              color={days.includes(day) ? colors.label : colors.labelTertiary}
              isCompact
            >
              {getWeekdayName(day)[0]}
            </AppText>
          </Touchable>
        ))}
      </View>
      <ErrorText message={error?.message} />
    </Section>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', justifyContent: 'space-between' },
  chip: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
    backgroundColor: colors.surface,
  },
  selectedChip: { backgroundColor: colors.accent },
});
