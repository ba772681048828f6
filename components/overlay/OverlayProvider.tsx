import { useState, type ReactElement, type ReactNode } from 'react';
import { AccessibilityInfo, Keyboard, StyleSheet, View } from 'react-native';

import { OverlayContext, type Overlay } from '@/context/OverlayContext';
import { playHaptic } from '@/utils/haptics';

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
  });

  return (
    <OverlayContext value={overlay}>
      <View aria-hidden={sheetContent !== null} collapsable={false} style={styles.content}>
        {children}
      </View>
      {sheetContent && <Sheet onClose={overlay.closeSheet}>{sheetContent}</Sheet>}
      {toastContent && <Toast content={toastContent} onClose={() => setToastContent(null)} />}
    </OverlayContext>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
});
