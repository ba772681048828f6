import type { ReactElement } from 'react';
import { useSelector } from 'react-redux';

import { colors } from '@/constants/colors';
import type { ScheduleChange } from '@/domain/scheduleChange';
import { selectActiveSchedules, selectIsAuthorized, selectSchedules } from '@/store/selectors';

import { AppText } from '../AppText';
import { Section } from '../Section';
import { ScheduleRow } from './ScheduleRow';

interface ScheduleListProps {
  onEdit: (scheduleId: string) => void;
  onChange: (change: ScheduleChange) => void;
}

export function ScheduleList({ onEdit, onChange }: ScheduleListProps): ReactElement {
  const isAuthorized = useSelector(selectIsAuthorized);
  const activeSchedules = useSelector(selectActiveSchedules);
  const otherSchedules = useSelector(selectSchedules).filter(
    (schedule) => !activeSchedules.includes(schedule),
  );
  const otherTitle = activeSchedules.length > 0 ? 'Other schedules' : 'Your schedules';
  const sections = [
    { title: 'Active now', schedules: activeSchedules, isActive: true },
    { title: otherTitle, schedules: otherSchedules, isActive: false },
  ].filter((section) => section.schedules.length > 0);

  return (
    <>
      {sections.map(({ title, schedules, isActive }) => (
        <Section key={String(isActive)} title={title}>
          {schedules.map((schedule) => (
            <ScheduleRow
              key={schedule.id}
              schedule={schedule}
              isActive={isActive}
              isDisabled={!isAuthorized}
              onEdit={onEdit}
              onChange={onChange}
            />
          ))}
        </Section>
      ))}
      {isAuthorized && (
        <AppText variant="caption" color={colors.labelTertiary} align="center">
          Tap to edit. Swipe left to delete.
        </AppText>
      )}
    </>
  );
}
