import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface AdjustableProps extends ViewProps {
  accessibilityLabel: string;
  valueText: string;
  onStep: (direction: 1 | -1) => void;
}

/** Presents a draggable control to VoiceOver as one value that vertical swipes change. */
export function Adjustable({ valueText, onStep, ...viewProps }: AdjustableProps): ReactElement {
  return (
    <View
      accessible
      accessibilityRole="adjustable"
      aria-valuetext={valueText}
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={(event) =>
        onStep(event.nativeEvent.actionName === 'increment' ? 1 : -1)
      }
      {...viewProps}
    />
  );
}
