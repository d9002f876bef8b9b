export const colors = {
  background: '#05222F',
  surface: '#0A3649',
  surfaceElevated: '#0A455E',
  border: '#0D465E',
  outline: '#0D5A73',
  primary: '#33BABA',
  secondary: '#7BC4C4',
  text: '#FFFFFF',
  textMuted: '#9DB8C0',
  success: '#4EC291',
  warning: '#D1A44C',
  error: '#FF7979',
  light: '#DEDEDE',
  scrim: 'rgba(0, 0, 0, 0.6)',
  transparent: 'transparent',
} as const;
export type ColorName = keyof typeof colors;

export const fonts = {
  regular: 'Inter_400Regular',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
} as const;
export type FontWeight = keyof typeof fonts;

/** Line heights by font size. */
export const lineHeights = { 12: 16, 14: 20, 16: 22, 18: 24, 20: 26, 22: 28, 28: 34 } as const;
export type FontSize = keyof typeof lineHeights;

export type Spacing = 0 | 2 | 4 | 8 | 12 | 16 | 20 | 24 | 32;

export const radii = { badge: 4, input: 5, card: 8, weekSelector: 10, sheet: 12 } as const;

export const sizes = {
  pagePadding: 16,
  touchTarget: 44,
  control: 48,
  maxContentWidth: 720,
  maxSheetWidth: 560,
  fabClearance: 88,
} as const;

export const shadows = { floating: '0 4px 12px rgba(0, 0, 0, 0.4)' } as const;
