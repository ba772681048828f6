import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useOverlay } from '@/context/OverlayContext';
import { useScreenReaderMessage } from '@/hooks/useScreenReaderMessage';

import { Button, type ButtonAction } from '../Button';
import { StateMessage, type StateMessageProps } from '../StateMessage';

interface MessageSheetProps extends Omit<StateMessageProps, 'action'> {
  /** Omitted for a notice that only informs. */
  confirmAction?: ButtonAction;
  dismissLabel?: string;
}

export function MessageSheet({
  confirmAction,
  dismissLabel = 'OK',
  ...messageProps
}: MessageSheetProps): ReactElement {
  const { closeSheet } = useOverlay();
  useScreenReaderMessage(`${messageProps.title}\n${messageProps.message}`);

  return (
    <>
      <StateMessage {...messageProps} />
      <View style={styles.buttons}>
        {confirmAction && (
          <Button
            label={confirmAction.label}
            onPress={() => {
              closeSheet();
              return confirmAction.onPress();
            }}
          />
        )}
        <Button variant="secondary" label={dismissLabel} onPress={closeSheet} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  buttons: { gap: 10 },
});
