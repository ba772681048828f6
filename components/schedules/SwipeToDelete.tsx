import { useRef, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import { colors } from '@/constants/colors';
import { radius, spacing } from '@/constants/spacing';

import { Icon } from '../Icon';
import { Touchable } from '../Touchable';

interface SwipeToDeleteProps {
  itemName: string;
  isDisabled: boolean;
  onDelete: () => void;
  /** Receives whether the row is swiped open, when a press must only close it. */
  children: (isOpen: boolean) => ReactNode;
}

export function SwipeToDelete({
  itemName,
  isDisabled,
  onDelete,
  children,
}: SwipeToDeleteProps): ReactElement {
  const swipeableRef = useRef<SwipeableMethods>(null);
  const [isOpen, setIsOpen] = useState(false);

  function handleDelete(): void {
    // The deletion can be refused or need a challenge, and then the row stays.
    swipeableRef.current?.close();
    onDelete();
  }

  return (
    <Swipeable
      ref={swipeableRef}
      enabled={!isDisabled}
      containerStyle={styles.container}
      overshootRight={false}
      onSwipeableOpenStartDrag={() => setIsOpen(true)}
      onSwipeableWillClose={() => setIsOpen(false)}
      renderRightActions={() => (
        <Touchable
          accessibilityLabel={`Delete ${itemName}`}
          aria-hidden={!isOpen}
          onPress={handleDelete}
          style={[styles.action, !isOpen && styles.hidden]}
        >
          <Icon name="trash-2" size={20} color={colors.label} />
        </Touchable>
      )}
    >
      {children(isOpen)}
    </Swipeable>
  );
}

const styles = StyleSheet.create({
  container: { overflow: 'visible' },
  action: {
    width: 76,
    alignItems: 'center',
    justifyContent: 'center',
    marginLeft: spacing.small,
    borderRadius: radius.card,
    backgroundColor: colors.accent,
  },
  hidden: { opacity: 0 },
});
