import type { ReactElement } from 'react';
import { useSelector } from 'react-redux';

import { AuthorizationBanner } from '@/components/AuthorizationBanner';
import { IconButton } from '@/components/IconButton';
import { ScheduleList } from '@/components/schedules/ScheduleList';
import { useScheduleChange } from '@/components/schedules/useScheduleChange';
import { WeekOverview } from '@/components/schedules/WeekOverview';
import { Screen } from '@/components/Screen';
import { StateMessage } from '@/components/StateMessage';
import { TabHeader } from '@/components/TabHeader';
import {
  selectCanAddSchedule,
  selectHasLockedApps,
  selectIsAuthorized,
  selectSchedules,
} from '@/store/selectors';

import type { TabScreenProps } from './routes';

export function SchedulesScreen({ navigation }: TabScreenProps<'Schedules'>): ReactElement {
  const hasSchedules = useSelector(selectSchedules).length > 0;
  const hasLockedApps = useSelector(selectHasLockedApps);
  const canAddSchedule = useSelector(selectCanAddSchedule);
  const isAuthorized = useSelector(selectIsAuthorized);
  const applyChange = useScheduleChange((change) =>
    navigation.navigate('ScheduleChallenge', { change }),
  );

  function addSchedule(): void {
    if (!hasLockedApps) navigation.navigate('AppPicker');
    else if (!canAddSchedule) navigation.navigate('Upgrade', { nextRoute: 'ScheduleEditor' });
    else navigation.navigate('ScheduleEditor');
  }

  const addLabel = hasLockedApps ? 'Create a schedule' : 'Choose apps to lock first';
  return (
    <Screen
      header={
        <TabHeader title="Schedules">
          <IconButton
            icon="plus"
            accessibilityLabel="Add schedule"
            isPrimary
            isDisabled={!isAuthorized}
            onPress={addSchedule}
          />
        </TabHeader>
      }
    >
      <AuthorizationBanner onGranted={() => navigation.navigate('AppPicker')} />
      {hasSchedules ? (
        <>
          <WeekOverview />
          <ScheduleList
            onEdit={(scheduleId) => navigation.navigate('ScheduleEditor', { scheduleId })}
            onChange={applyChange}
          />
        </>
      ) : (
        <StateMessage
          icon="calendar"
          title="No schedules yet"
          message="Protect the same hours every week, with no unlocks until they’re over."
          action={isAuthorized ? { label: addLabel, onPress: addSchedule } : undefined}
        />
      )}
    </Screen>
  );
}
