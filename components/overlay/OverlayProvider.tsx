import { useState, type ReactElement, type ReactNode } from 'react';
import { AccessibilityInfo, Keyboard, StyleSheet } from 'react-native';

import { OverlayContext, type Overlay } from '@/context/OverlayContext';
import { playHaptic } from '@/utils/haptics';

import { DoubleTapGuard } from '../DoubleTapGuard';
import { Sheet } from './Sheet';
import { Toast, type ToastContent } from './Toast';

interface OverlayProviderProps {
  children: ReactNode;
}

/** Draws sheets and toasts as plain views, so they never compete with a native modal. */
export function OverlayProvider({ children }: OverlayProviderProps): ReactElement {
  const [sheetContent, setSheetContent] = useState<ReactElement | null>(null);
  const [toastContent, setToastContent] = useState<ToastContent | null>(null);

  const [overlay] = useState<Overlay>({
    showSheet: (content) => {
      Keyboard.dismiss();
      setSheetContent(content);
    },
    closeSheet: () => setSheetContent(null),
    showToast: (message, tone) => {
      if (tone !== 'info') playHaptic(tone);
      AccessibilityInfo.announceForAccessibility(message);
      setToastContent({ message, tone });
    },
    closeToast: () => setToastContent(null),
  });

  return (
    <OverlayContext value={overlay}>
      <DoubleTapGuard
        stepIndex={sheetContent ? 1 : 0}
        aria-hidden={sheetContent !== null}
        style={styles.content}
      >
        {children}
      </DoubleTapGuard>
      {sheetContent && <Sheet onClose={overlay.closeSheet}>{sheetContent}</Sheet>}
      {toastContent && <Toast content={toastContent} onClose={overlay.closeToast} />}
    </OverlayContext>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
});
