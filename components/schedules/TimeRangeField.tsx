import type { ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { colors } from '@/constants/colors';
import { spacing } from '@/constants/spacing';
import { useOverlay } from '@/context/OverlayContext';
import { ALL_DAYS, getScheduleRanges } from '@/domain/schedule';
import type { ScheduleValues } from '@/domain/scheduleSchema';
import { useRegion } from '@/hooks/useRegion';
import { formatMinuteOfDay } from '@/utils/formatTime';

import { AppText } from '../AppText';
import { Card } from '../Card';
import { DisplayText } from '../DisplayText';
import { ErrorText } from '../ErrorText';
import { Icon } from '../Icon';
import { Section } from '../Section';
import { Touchable } from '../Touchable';
import { DayTrack } from './DayTrack';
import { HourAxis } from './HourAxis';
import { TimePickerSheet, type TimePickerSheetProps } from './TimePickerSheet';

interface TimeRangeFieldProps {
  control: Control<ScheduleValues>;
}

export function TimeRangeField({ control }: TimeRangeFieldProps): ReactElement {
  const {
    field: { value: startMin, onChange: setStartMin },
  } = useController({ control, name: 'startMin', rules: { deps: 'endMin' } });
  const {
    field: { value: endMin, onChange: setEndMin },
    fieldState: { error },
  } = useController({ control, name: 'endMin' });

  return (
    <Section title="Time">
      <Card isHighlighted={error !== undefined} style={styles.card}>
        <View style={styles.times}>
          <TimeButton
            title="Start time"
            label="Starts"
            minuteOfDay={startMin}
            onChange={setStartMin}
          />
          <Icon name="arrow-right" size={18} color={colors.labelTertiary} />
          <TimeButton
            title="End time"
            label={endMin < startMin && endMin > 0 ? 'Ends next day' : 'Ends'}
            minuteOfDay={endMin}
            onChange={setEndMin}
            isTrailing
          />
        </View>
        <ErrorText message={error?.message} />
        <DayTrack ranges={getScheduleRanges({ days: ALL_DAYS, startMin, endMin })} day={0} />
        <HourAxis />
      </Card>
    </Section>
  );
}

interface TimeButtonProps extends TimePickerSheetProps {
  label: string;
  isTrailing?: boolean;
}

function TimeButton({ label, isTrailing, ...pickerProps }: TimeButtonProps): ReactElement {
  const { showSheet } = useOverlay();
  const time = formatMinuteOfDay(pickerProps.minuteOfDay, useRegion());
  return (
    <Touchable
      accessibilityLabel={`${label} ${time}`}
      onPress={() => showSheet(<TimePickerSheet {...pickerProps} />)}
      style={[styles.time, isTrailing && styles.trailingTime]}
    >
      <AppText variant="caption" color={colors.labelSecondary} isCompact>
        {label}
      </AppText>
      <DisplayText size={38}>{time}</DisplayText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.small },
  times: { flexDirection: 'row', alignItems: 'center' },
  time: { flex: 1 },
  trailingTime: { alignItems: 'flex-end' },
});
