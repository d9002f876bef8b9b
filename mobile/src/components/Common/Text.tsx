import type { ReactNode } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { type ColorName, colors, fonts, type FontSize, type FontWeight, lineHeights } from '../../theme';

export const MAX_FONT_SCALE = 1.5;

export interface TextProps extends NativeTextProps {
  size?: FontSize;
  weight?: FontWeight;
  color?: ColorName;
  align?: 'left' | 'center' | 'right';
  /** Takes the remaining width of a row. */
  grow?: boolean;
}

export function Text({
  size = 16,
  weight = 'regular',
  color = 'text',
  align,
  grow,
  style,
  ...props
}: TextProps): ReactNode {
  const textStyle = {
    fontSize: size,
    // With a line height, a rounding error on iOS shrinks fitted text to 4 points (react-native issue 52642).
    lineHeight: props.adjustsFontSizeToFit ? undefined : lineHeights[size],
    includeFontPadding: false,
    fontFamily: fonts[weight],
    color: colors[color],
    textAlign: align,
    flexShrink: 1,
    minWidth: 0,
  };
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      // Unlike View, the native Text does not map `aria-live`.
      accessibilityLiveRegion={props['aria-live'] === 'polite' ? 'polite' : undefined}
      {...props}
      style={[textStyle, grow && { flex: 1 }, style]}
    />
  );
}
