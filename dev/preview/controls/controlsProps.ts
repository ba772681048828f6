import type { PreviewController } from '../previewController';
import type { PreviewState } from '../previewState';

export interface ControlsProps {
  controller: PreviewController;
  state: PreviewState;
}
