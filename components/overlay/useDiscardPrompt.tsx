import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { useStore } from 'react-redux';

import { useOverlay } from '@/context/OverlayContext';
import type { RootState } from '@/store/createAppStore';

import { MessageSheet } from './MessageSheet';

/** Asks before an editor closes with edits, unless a save has changed its stored value. */
export function useDiscardPrompt(
  hasEdits: boolean,
  selectStoredValue: (state: RootState) => unknown,
): void {
  const navigation = useNavigation();
  const { showSheet } = useOverlay();
  const store = useStore<RootState>();
  const [initialValue] = useState(() => selectStoredValue(store.getState()));

  usePreventRemove(hasEdits, ({ data }) => {
    const closeEditor = (): void => navigation.dispatch(data.action);
    if (selectStoredValue(store.getState()) !== initialValue) {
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
