import type { ReactElement } from 'react';
import { useSelector } from 'react-redux';

import { HistoryList } from '@/components/HistoryList';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { DayRow } from '@/components/stats/DayRow';
import { addDaysToDateKey, countDaysBetween } from '@/domain/dateKey';
import { getDayRecord } from '@/domain/dayRecord';
import { selectCurrentDate, selectDayRecords, selectSettings } from '@/store/selectors';

import type { RootScreenProps } from './routes';

export function DailyHistoryScreen({ navigation }: RootScreenProps<'DailyHistory'>): ReactElement {
  const dayRecords = useSelector(selectDayRecords);
  const currentDate = useSelector(selectCurrentDate);
  const { startDate } = useSelector(selectSettings);
  const pastDayCount = Math.max(countDaysBetween(startDate, currentDate), 0);

  return (
    <Screen
      header={<ScreenHeader title="Daily history" onBack={navigation.goBack} />}
      isScrollable={false}
    >
      <HistoryList
        rowCount={pastDayCount + 1}
        renderRow={(index) => (
          <DayRow
            dayRecord={getDayRecord(dayRecords, addDaysToDateKey(currentDate, -index))}
            isToday={index === 0}
          />
        )}
      />
    </Screen>
  );
}
