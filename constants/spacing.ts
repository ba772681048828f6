export const spacing = {
  tiny: 4,
  small: 8,
  medium: 12,
  cardPadding: 14,
  screenMargin: 20,
  large: 24,
} as const;

export const radius = {
  iconButton: 11,
  input: 12,
  card: 16,
  sheet: 24,
  full: 999,
} as const;

export const MIN_TOUCH_SIZE = 44;
