import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { useStore } from 'react-redux';

import { useOverlay } from '@/context/OverlayContext';
import type { Schedule } from '@/domain/records';
import type { RootState } from '@/store/createAppStore';
import { selectSchedules } from '@/store/selectors';

import { MessageSheet } from '../overlay/MessageSheet';

/** Asks before the editor closes with edits, unless the schedule was saved since it opened. */
export function useDiscardPrompt(scheduleId: string, hasEdits: boolean): void {
  const navigation = useNavigation();
  const { showSheet } = useOverlay();
  const store = useStore<RootState>();

  function findStoredSchedule(): Schedule | undefined {
    return selectSchedules(store.getState()).find((schedule) => schedule.id === scheduleId);
  }
  const [initialSchedule] = useState(findStoredSchedule);

  usePreventRemove(hasEdits, ({ data }) => {
    const closeEditor = (): void => navigation.dispatch(data.action);
    if (findStoredSchedule() !== initialSchedule) {
      closeEditor();
      return;
    }
    showSheet(
      <MessageSheet
        icon="edit-3"
        title="Discard your changes?"
        message="They haven’t been saved yet."
        confirmAction={{ label: 'Discard', onPress: closeEditor }}
        dismissLabel="Keep editing"
      />,
    );
  });
}
