import { useEffect, useState, type ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

const DOUBLE_TAP_INTERVAL_MS = 350;

interface DoubleTapGuardProps extends ViewProps {
  stepIndex: number;
}

/**
 * Ignores touches briefly after it mounts or `stepIndex` changes, so that the second tap of a double
 * tap cannot press the button that replaced the first one.
 */
export function DoubleTapGuard({ stepIndex, ...viewProps }: DoubleTapGuardProps): ReactElement {
  const [enabledStepIndex, setEnabledStepIndex] = useState<number | null>(null);

  useEffect(() => {
    const timeoutId = setTimeout(() => setEnabledStepIndex(stepIndex), DOUBLE_TAP_INTERVAL_MS);
    return () => clearTimeout(timeoutId);
  }, [stepIndex]);

  return (
    <View pointerEvents={enabledStepIndex === stepIndex ? 'auto' : 'box-only'} {...viewProps} />
  );
}
