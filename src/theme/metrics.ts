export const SPACE = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 } as const;
export const RADIUS = {
  inner: 8,
  card: 12,
  button: 16,
  sheet: 20,
  pill: 999
} as const;
export const MIN_TOUCH_SIZE = 48;
export const MAX_CONTENT_WIDTH = 600;
export const DISABLED_OPACITY = 0.4;
export const FLOATING_SHADOW = '0 6px 20px rgba(0, 0, 0, 0.22)';

/** Fills a phone's width, and is a centered column on a tablet. */
export const CONTENT_COLUMN = {
  width: '100%',
  maxWidth: MAX_CONTENT_WIDTH,
  alignSelf: 'center'
} as const;
