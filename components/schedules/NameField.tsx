import type { ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { StyleSheet, TextInput } from 'react-native';

import { colors } from '@/constants/colors';
import { radius } from '@/constants/spacing';
import { fonts, maxFontScale } from '@/constants/typography';
import {
  getScheduleNameLength,
  MAX_SCHEDULE_NAME_LENGTH,
  type ScheduleValues,
} from '@/domain/scheduleSchema';

import { AppText } from '../AppText';
import { Card } from '../Card';
import { ErrorText } from '../ErrorText';
import { Section } from '../Section';

interface NameFieldProps {
  control: Control<ScheduleValues>;
}

export function NameField({ control }: NameFieldProps): ReactElement {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name: 'name' });

  return (
    <Section title="Name">
      <Card isHighlighted={error !== undefined} style={styles.field}>
        <TextInput
          ref={ref}
          accessibilityLabel="Name"
          value={value}
          onChangeText={onChange}
          onBlur={onBlur}
          placeholder="Study time"
          placeholderTextColor={colors.labelTertiary}
          selectionColor={colors.accentText}
          keyboardAppearance="dark"
          returnKeyType="done"
          maxFontSizeMultiplier={maxFontScale.body}
          style={styles.input}
        />
        <AppText variant="caption" color={colors.labelSecondary} isCompact>
          {`${getScheduleNameLength(value)}/${MAX_SCHEDULE_NAME_LENGTH}`}
        </AppText>
      </Card>
      <ErrorText message={error?.message} />
    </Section>
  );
}

const styles = StyleSheet.create({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: 0,
    borderRadius: radius.input,
  },
  input: { flex: 1, minHeight: 48, color: colors.label, fontFamily: fonts.regular, fontSize: 16 },
});
