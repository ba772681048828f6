import type { ReactElement } from 'react';
import { useSelector } from 'react-redux';

import { FocusSessionRow } from '@/components/focus/FocusSessionRow';
import { HistoryList } from '@/components/HistoryList';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { StateMessage } from '@/components/StateMessage';
import { selectFocusSessions } from '@/store/selectors';

import type { RootScreenProps } from './routes';

export function FocusHistoryScreen({ navigation }: RootScreenProps<'FocusHistory'>): ReactElement {
  const sessions = useSelector(selectFocusSessions);
  const isEmpty = sessions.length === 0;

  return (
    <Screen
      header={<ScreenHeader title="Focus history" onBack={navigation.goBack} />}
      isScrollable={isEmpty}
    >
      {isEmpty ? (
        <StateMessage
          icon="crosshair"
          title="No sessions yet"
          message="Fifteen minutes is enough to begin. Every session you run shows up here."
          action={{ label: 'Set up a session', onPress: navigation.goBack }}
        />
      ) : (
        <HistoryList
          rowCount={sessions.length}
          renderRow={(index) => {
            const session = sessions.at(-1 - index);
            return session && <FocusSessionRow session={session} />;
          }}
        />
      )}
    </Screen>
  );
}
