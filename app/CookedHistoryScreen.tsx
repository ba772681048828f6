import type { ReactElement } from 'react';
import { useSelector } from 'react-redux';

import { CookedCheckRow } from '@/components/cookedCheck/CookedCheckRow';
import { TrendChart } from '@/components/cookedCheck/TrendChart';
import { HistoryList } from '@/components/HistoryList';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { StateMessage } from '@/components/StateMessage';
import { selectCookedChecks } from '@/store/selectors';

import type { RootScreenProps } from './routes';

export function CookedHistoryScreen({
  navigation,
}: RootScreenProps<'CookedHistory'>): ReactElement {
  const checks = useSelector(selectCookedChecks);
  const isEmpty = checks.length === 0;

  return (
    <Screen
      header={<ScreenHeader title="Your checks" onBack={navigation.goBack} />}
      isScrollable={isEmpty}
    >
      {isEmpty ? (
        <StateMessage
          icon="thermometer"
          title="No checks yet"
          message="Answer five questions now and then, and your trend appears here."
          action={{ label: 'Take the check', onPress: () => navigation.popTo('CookedCheck') }}
        />
      ) : (
        <HistoryList
          header={<TrendChart checks={checks} />}
          rowCount={checks.length}
          renderRow={(index) => {
            const check = checks.at(-1 - index);
            return check && <CookedCheckRow check={check} />;
          }}
        />
      )}
    </Screen>
  );
}
