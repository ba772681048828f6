import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

const DOUBLE_TAP_INTERVAL_MS = 350;

interface DoubleTapGuardProps extends ViewProps {
  stepIndex?: number;
  durationMs?: number;
}

/**
 * Intercepts touches briefly after it mounts or `stepIndex` changes, so that the second tap of a
 * double tap cannot press the button that replaced the first one.
 */
export function DoubleTapGuard({
  stepIndex = 0,
  durationMs = DOUBLE_TAP_INTERVAL_MS,
  children,
  ...viewProps
}: DoubleTapGuardProps): ReactElement {
  const [enabledStepIndex, setEnabledStepIndex] = useState<number | null>(null);

  useEffect(() => {
    const timeoutId = setTimeout(() => setEnabledStepIndex(stepIndex), durationMs);
    return () => clearTimeout(timeoutId);
  }, [durationMs, stepIndex]);

  return (
    <View collapsable={false} {...viewProps}>
      {children}
      {enabledStepIndex !== stepIndex && (
        <View collapsable={false} style={StyleSheet.absoluteFill} />
      )}
    </View>
  );
}
