import { createContext, use, type ReactElement } from 'react';

export type ToastTone = 'error' | 'success' | 'info';

export interface Overlay {
  /** Shows `content` in a bottom sheet, in place of any open one. */
  showSheet(content: ReactElement): void;
  closeSheet(): void;
  showToast(message: string, tone: ToastTone): void;
  closeToast(): void;
}

export const OverlayContext = createContext<Overlay | null>(null);

export function useOverlay(): Overlay {
  const overlay = use(OverlayContext);
  if (!overlay) throw new Error('useOverlay requires an OverlayProvider');
  return overlay;
}
