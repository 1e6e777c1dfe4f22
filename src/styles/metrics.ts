export const SPACING = {
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 24,
  xxl: 32,
} as const;

export const RADII = {
  field: 12,
  card: 16,
  chip: 18,
  sheet: 20,
  button: 30,
} as const;

export const CONTROL_HEIGHT = 52;
export const MIN_TOUCH_SIZE = 48;
export const BORDER_WIDTH = 1;

/** The horizontal margin of every screen and sheet. */
export const SCREEN_MARGIN = SPACING.lg;

/** Between the margins of a 390 pt phone. */
export const REGULAR_CONTENT_WIDTH = 358;
