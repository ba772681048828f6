import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { MIN_TOUCH_SIZE } from '@/constants/spacing';
import { useScreenReaderMessage } from '@/hooks/useScreenReaderMessage';

import { AppText } from './AppText';
import { IconButton } from './IconButton';

interface ScreenHeaderProps {
  title?: string;
  /** Shows the close button of a modal screen. */
  onClose?: () => void;
  /** Shows the back button of a pushed screen. */
  onBack?: () => void;
  /** Shown at the trailing edge. */
  children?: ReactNode;
}

export function ScreenHeader({
  title,
  onClose,
  onBack,
  children,
}: ScreenHeaderProps): ReactElement {
  useScreenReaderMessage(title);
  return (
    <View style={styles.row}>
      <View style={styles.leading}>
        {onClose && <IconButton icon="x" accessibilityLabel="Close" onPress={onClose} />}
        {onBack && <IconButton icon="chevron-left" accessibilityLabel="Back" onPress={onBack} />}
      </View>
      {title !== undefined && (
        <AppText
          accessibilityRole="header"
          variant="button"
          align="center"
          isCompact
          style={styles.title}
        >
          {title}
        </AppText>
      )}
      <View style={styles.trailing}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  leading: { width: MIN_TOUCH_SIZE },
  title: { flex: 1 },
  trailing: { width: MIN_TOUCH_SIZE, alignItems: 'flex-end' },
});
