import { yupResolver } from '@hookform/resolvers/yup';
import { nanoid } from '@reduxjs/toolkit';
import { useState, type ReactElement } from 'react';
import { useForm, useFormState } from 'react-hook-form';
import { useSelector } from 'react-redux';

import { Button } from '@/components/Button';
import { useDiscardPrompt } from '@/components/overlay/useDiscardPrompt';
import { AppsField } from '@/components/schedules/AppsField';
import { DaysField } from '@/components/schedules/DaysField';
import { NameField } from '@/components/schedules/NameField';
import { TemplateOptions } from '@/components/schedules/TemplateOptions';
import { TimeRangeField } from '@/components/schedules/TimeRangeField';
import { useScheduleChange } from '@/components/schedules/useScheduleChange';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { WORKDAYS } from '@/domain/schedule';
import { scheduleSchema, type ScheduleValues } from '@/domain/scheduleSchema';
import type { ScheduleTemplate } from '@/domain/scheduleTemplates';
import { useCloseScreen } from '@/hooks/useCloseScreen';
import { selectSchedules } from '@/store/selectors';
import { playHaptic } from '@/utils/haptics';

import type { RootScreenProps } from './routes';

const NEW_SCHEDULE_VALUES: ScheduleValues = {
  name: '',
  days: WORKDAYS,
  startMin: 18 * 60,
  endMin: 20 * 60,
  appSelectionToken: null,
};

export function ScheduleEditorScreen({
  navigation,
  route,
}: RootScreenProps<'ScheduleEditor'>): ReactElement {
  const closeScreen = useCloseScreen();
  const isNew = route.params === undefined;
  const [id] = useState(() => route.params?.scheduleId ?? nanoid());
  const schedule = useSelector(selectSchedules).find((candidate) => candidate.id === id);
  const [template, setTemplate] = useState<ScheduleTemplate | null>(null);

  const { control, handleSubmit, getValues, reset } = useForm<ScheduleValues>({
    resolver: yupResolver(scheduleSchema),
    defaultValues: schedule ?? NEW_SCHEDULE_VALUES,
    mode: 'onChange',
  });
  const { isDirty } = useFormState({ control });
  useDiscardPrompt(isDirty, selectSchedules);
  const applyChange = useScheduleChange((change) =>
    navigation.navigate('ScheduleChallenge', { change }),
  );

  function applyTemplate(nextTemplate: ScheduleTemplate): void {
    const { days, startMin, endMin } = nextTemplate;
    const currentName = getValues('name');
    const hasTypedName = currentName.trim() !== '' && currentName !== template?.name;
    const name = hasTypedName ? currentName : nextTemplate.name;
    setTemplate(nextTemplate);
    reset({ ...getValues(), name, days, startMin, endMin }, { keepDefaultValues: true });
  }

  async function saveSchedule(values: ScheduleValues): Promise<void> {
    const isUnchanged = !isNew && !isDirty;
    if (isUnchanged || (await applyChange({ type: 'save', id, values }))) closeScreen();
  }

  return (
    <Screen
      header={
        <ScreenHeader
          title={isNew ? 'New schedule' : 'Edit schedule'}
          onClose={navigation.goBack}
        />
      }
      footer={
        <Button
          label="Save schedule"
          onPress={handleSubmit(saveSchedule, () => playHaptic('error'))}
        />
      }
    >
      {isNew && <TemplateOptions selectedTemplate={template} onSelect={applyTemplate} />}
      <NameField control={control} />
      <DaysField control={control} />
      <TimeRangeField control={control} />
      <AppsField control={control} prompt={template?.selectionPrompt} />
    </Screen>
  );
}
