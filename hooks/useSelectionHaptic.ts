import { useEffect, useRef } from 'react';

import { playHaptic } from '@/utils/haptics';

/** Plays the selection haptic each time `value` changes. */
export function useSelectionHaptic(value: number): void {
  const previousValueRef = useRef(value);
  useEffect(() => {
    if (value !== previousValueRef.current) playHaptic('selection');
    previousValueRef.current = value;
  }, [value]);
}
