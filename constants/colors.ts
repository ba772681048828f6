export const colors = {
  background: '#0A0A0A',
  navigationBackground: '#111111',
  surface: '#1A1A1A',
  surfaceRaised: '#222222',
  border: '#2A2A2A',
  /** Translucent, so that a control reads the same on a card, a sheet and the glow. */
  fill: 'rgba(255, 255, 255, 0.1)',
  fillStrong: 'rgba(255, 255, 255, 0.2)',
  pillBackground: 'rgba(10, 10, 10, 0.5)',
  backdrop: 'rgba(0, 0, 0, 0.6)',
  accent: '#E03131',
  accentText: '#FF6B6B',
  /** 12% of `accent` over `background`. Opaque, because a row can slide over other content. */
  accentSurface: '#240F0F',
  label: '#FFFFFF',
  labelOverGlow: '#C9C9C9',
  labelSecondary: '#A0A0A0',
  labelTertiary: '#8C8C8C',
  success: '#40C057',
  warning: '#FD7E14',
  livesUsed: '#FFA94D',
  glowNeutral: '#6B6B6B',
} as const;

/** Top and bottom colors of a vertical gradient. */
export type Gradient = readonly [string, string];

export const heartGradient: Gradient = ['#FF8080', '#D62626'];
export const holdButtonGradient: Gradient = ['#E83C3C', '#AE1F1F'];

/** Returns the `#RRGGBB` color with `opacity` (0 to 1). */
export function applyOpacity(color: string, opacity: number): string {
  const alpha = Math.round(opacity * 255);
  return color + alpha.toString(16).padStart(2, '0');
}
