import { minutesInHour } from 'date-fns/constants';
import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors } from '@/constants/colors';
import { radius } from '@/constants/spacing';
import { useOverlay } from '@/context/OverlayContext';
import { useRegion } from '@/hooks/useRegion';
import { padNumber } from '@/utils/formatTime';

import { AppText } from '../AppText';
import { Button } from '../Button';
import { Wheel, WHEEL_ROW_HEIGHT } from './Wheel';

const HOURS_12 = Array.from({ length: 12 }, (_, hour) => String(hour || 12));
const HOURS_24 = Array.from({ length: 24 }, (_, hour) => padNumber(hour));
const MINUTES = Array.from({ length: minutesInHour }, (_, minute) => padNumber(minute));
const PERIODS = ['AM', 'PM'];

export interface TimePickerSheetProps {
  title: string;
  minuteOfDay: number;
  onChange: (minuteOfDay: number) => void;
}

export function TimePickerSheet({
  title,
  minuteOfDay,
  onChange,
}: TimePickerSheetProps): ReactElement {
  const { closeSheet } = useOverlay();
  const { uses24HourClock } = useRegion();
  const hours = uses24HourClock ? HOURS_24 : HOURS_12;

  const initialHour = Math.floor(minuteOfDay / minutesInHour);
  const [hourIndex, setHourIndex] = useState(initialHour % hours.length);
  const [periodIndex, setPeriodIndex] = useState(Math.floor(initialHour / hours.length));
  const [minute, setMinute] = useState(minuteOfDay % minutesInHour);

  // Each change applies at once, so dismissing the sheet in any way keeps it.
  const selectedMinuteOfDay = (periodIndex * hours.length + hourIndex) * minutesInHour + minute;
  useEffect(() => {
    onChange(selectedMinuteOfDay);
  }, [onChange, selectedMinuteOfDay]);

  return (
    <>
      <AppText accessibilityRole="header" variant="sheetTitle" align="center">
        {title}
      </AppText>
      <View style={styles.wheels}>
        <View style={styles.selection} />
        <Wheel label="Hour" options={hours} selectedIndex={hourIndex} onChange={setHourIndex} />
        <Wheel label="Minute" options={MINUTES} selectedIndex={minute} onChange={setMinute} />
        {!uses24HourClock && (
          <Wheel
            label="AM or PM"
            options={PERIODS}
            selectedIndex={periodIndex}
            onChange={setPeriodIndex}
          />
        )}
      </View>
      <Button label="Done" onPress={closeSheet} />
    </>
  );
}

const styles = StyleSheet.create({
  wheels: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center' },
  selection: {
    position: 'absolute',
    width: '100%',
    height: WHEEL_ROW_HEIGHT,
    borderRadius: radius.input,
    backgroundColor: colors.fill,
  },
});
