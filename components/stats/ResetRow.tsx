import type { ReactElement } from 'react';
import { useSelector } from 'react-redux';

import { useOverlay } from '@/context/OverlayContext';
import { selectIsFocusRunning } from '@/store/selectors';

import { LinkRow } from '../LinkRow';
import { MessageSheet } from '../overlay/MessageSheet';

interface ResetRowProps {
  onConfirm: () => void;
}

export function ResetRow({ onConfirm }: ResetRowProps): ReactElement {
  const { showSheet } = useOverlay();
  const isFocusRunning = useSelector(selectIsFocusRunning);

  function confirmReset(): void {
    showSheet(
      <MessageSheet
        icon="trash-2"
        title="Erase everything?"
        message="Your Focus Fire, history, schedules and locks will be gone for good. A Premium purchase stays yours."
        confirmAction={{ label: 'Continue', onPress: onConfirm }}
        dismissLabel="Keep my data"
      />,
    );
  }

  return (
    <LinkRow
      icon="trash-2"
      title="Reset all data"
      subtitle={isFocusRunning ? 'Not during a focus session' : 'Erase everything and start over'}
      isDisabled={isFocusRunning}
      onPress={confirmReset}
    />
  );
}
