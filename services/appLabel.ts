import type { Token } from '@/domain/records';

/**
 * Draws the icon of `token` in a square of `size` points. It takes no touches and is hidden from
 * screen readers.
 */
export interface AppIconProps {
  token: Token;
  size: number;
}

/**
 * Draws the name of `token` on one line that stretches to the parent's width. JavaScript never has
 * the name, so a screen reader can read it only as its own element: keep it outside buttons and
 * other accessible parents.
 */
export interface AppNameProps {
  token: Token;
  /** Scaled by the user's text size, up to 1.3 times. */
  fontSize: number;
  color: string;
  /** iOS hides the name's width, so `center` is exact only for a name of typical length. */
  align: 'left' | 'center';
}

/** The height of an app name, as a multiple of its `fontSize`. */
export const APP_NAME_LINE_HEIGHT_RATIO = 1.35;
