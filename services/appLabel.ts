import type { Token } from '@/domain/records';

/** Draws the icon of `token` in a square of `size` points. It takes no touches. */
export interface AppIconProps {
  token: Token;
  size: number;
}

/**
 * Draws the name of `token` on one line that stretches to the parent's width. JavaScript never has
 * the name: a parent without its own accessibility label lets a screen reader read it.
 */
export interface AppNameProps {
  token: Token;
  fontSize: number;
  color: string;
  align: 'left' | 'center';
  isBold?: boolean;
}

/** The height of an app name, as a multiple of its `fontSize`. */
export const APP_NAME_LINE_HEIGHT_RATIO = 1.35;
