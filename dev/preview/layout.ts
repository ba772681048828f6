import type { EdgeInsets } from 'react-native-safe-area-context';

export const BEZEL_WIDTH = 10;
export const WINDOW_MARGIN = 12;

const MAX_FULL_SCREEN_WIDTH = 500;
const MIN_SIDE_CONTROLS_WIDTH = 760;
const FRAMED_SCREEN = { width: 393, minHeight: 667, maxHeight: 852 };

export interface PreviewLayout {
  isFramed: boolean;
  hasSideControls: boolean;
  screenWidth: number;
  screenHeight: number;
  insets: EdgeInsets;
}

const HOME_BUTTON_INSETS: EdgeInsets = { top: 20, bottom: 0, left: 0, right: 0 };
const STANDARD_INSETS: EdgeInsets = { top: 59, bottom: 34, left: 0, right: 0 };
const LARGE_INSETS: EdgeInsets = { top: 62, bottom: 34, left: 0, right: 0 };
const MIN_STANDARD_HEIGHT = 740;
const MIN_LARGE_HEIGHT = 956;

export function getPreviewLayout(windowWidth: number, windowHeight: number): PreviewLayout {
  const isFramed = windowWidth > MAX_FULL_SCREEN_WIDTH;
  const screenHeight = isFramed ? getFramedScreenHeight(windowHeight) : windowHeight;
  return {
    isFramed,
    hasSideControls: windowWidth >= MIN_SIDE_CONTROLS_WIDTH,
    screenWidth: isFramed ? FRAMED_SCREEN.width : windowWidth,
    screenHeight,
    insets: getInsets(screenHeight),
  };
}

/** A short window gets a shorter screen, because a scale transform would distort gestures. */
function getFramedScreenHeight(windowHeight: number): number {
  const availableHeight = windowHeight - 2 * (BEZEL_WIDTH + WINDOW_MARGIN);
  return Math.max(FRAMED_SCREEN.minHeight, Math.min(FRAMED_SCREEN.maxHeight, availableHeight));
}

function getInsets(screenHeight: number): EdgeInsets {
  if (screenHeight >= MIN_LARGE_HEIGHT) return LARGE_INSETS;
  return screenHeight >= MIN_STANDARD_HEIGHT ? STANDARD_INSETS : HOME_BUTTON_INSETS;
}
