import { type ReactNode, type Ref, useState } from 'react';
import { Platform, StyleSheet, TextInput, type TextInputProps, View } from 'react-native';
import { colors, fonts, radii, sizes } from '../../theme';
import type { IconName } from '../../theme/appearances';
import { IconButton } from './Button';
import { Icon } from './Icon';
import { MAX_FONT_SCALE } from './Text';

export interface InputProps extends TextInputProps {
  /** Read by screen readers. */
  label: string;
  icon?: IconName;
  trailing?: ReactNode;
  hasError?: boolean;
  /** Use `surface` directly on a page. */
  fillColor?: 'background' | 'surface';
  grow?: boolean;
  ref?: Ref<TextInput>;
}

/** A text input outside a form. In a form, use TextField. */
export function Input({
  label,
  icon,
  trailing,
  hasError,
  fillColor = 'background',
  grow,
  style,
  onFocus,
  onBlur,
  ...props
}: InputProps): ReactNode {
  const [isFocused, setIsFocused] = useState(false);
  const borderColor = colors[hasError ? 'error' : isFocused ? 'primary' : fillColor];
  return (
    <View
      style={[inputStyles.frame, { backgroundColor: colors[fillColor], borderColor }, grow && { flex: 1 }]}
    >
      {icon && <Icon name={icon} />}
      <TextInput
        aria-label={label}
        placeholderTextColor={colors.textMuted}
        // Android draws `selectionColor` opaque behind the selected text.
        selectionColor={Platform.OS === 'android' ? colors.outline : colors.primary}
        selectionHandleColor={colors.primary}
        cursorColor={colors.primary}
        keyboardAppearance="dark"
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        {...props}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[inputStyles.input, props.multiline && inputStyles.multiline, style]}
      />
      {trailing}
    </View>
  );
}

export function SearchInput({
  value,
  onChangeText,
  ...props
}: InputProps & { value: string; onChangeText(text: string): void }): ReactNode {
  // In a sheet, `value` arrives through the portal one commit late, and the native input would undo each keystroke.
  const [typed, setTyped] = useState({ text: value, value });
  if (typed.value !== value) setTyped({ text: value, value });

  function changeText(text: string): void {
    setTyped({ text, value });
    onChangeText(text);
  }

  const clearButton = typed.text !== '' && (
    <IconButton
      icon="close"
      label="Clear search"
      color="textMuted"
      size={20}
      onPress={() => changeText('')}
    />
  );
  return (
    <Input
      icon="magnify"
      placeholder={props.label}
      autoCorrect={false}
      returnKeyType="search"
      trailing={clearButton}
      {...props}
      value={typed.text}
      onChangeText={changeText}
    />
  );
}

export const inputStyles = StyleSheet.create({
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    minHeight: sizes.control,
    paddingLeft: 12,
    borderWidth: 1,
    borderRadius: radii.input,
  },
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    paddingVertical: 12,
    paddingLeft: 0,
    paddingRight: 12,
    fontSize: 16,
    fontFamily: fonts.regular,
    color: colors.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: 104, textAlignVertical: 'top' },
});
