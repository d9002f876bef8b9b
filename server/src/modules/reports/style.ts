/** Print colours: each text colour has a contrast of 4.5 or more on white and on `panel`. */
export const COLORS = {
  text: '#05222F',
  textMuted: '#566C75',
  primary: '#0B7A7F',
  accent: '#33BABA',
  border: '#D9E3E6',
  panel: '#F2F6F7',
  white: '#FFFFFF',
  success: '#1B7A50',
  warning: '#A35F00',
  error: '#C0332E',
} as const;
export type ColorName = keyof typeof COLORS;

export const HEALTH_COLORS = {
  green: 'success',
  amber: 'warning',
  red: 'error',
  closed: 'textMuted',
} as const;

// A4, in points.
export const PAGE_HEIGHT = 841.89;
export const PAGE_MARGIN = 44;
export const FOOTER_HEIGHT = 60;
export const CONTENT_WIDTH = 595.28 - 2 * PAGE_MARGIN;
export const GAP = 12;
