import type { ReactNode } from 'react';
import type { Control, FieldValues, Path } from 'react-hook-form';
import { Keyboard } from 'react-native';
import { colors } from '../../theme';
import type { IconName } from '../../theme/appearances';
import { Icon, IconButton, Inline, inputStyles, Stack, Text, Touchable } from '../Common';

export interface FieldProps<Values extends FieldValues> {
  control: Control<Values>;
  name: Path<Values>;
  label: string;
  /** For a field whose placeholder or icon names it. Screen readers still read the label. */
  isLabelHidden?: boolean;
  hint?: string;
}

interface FieldFrameProps extends Pick<FieldProps<FieldValues>, 'label' | 'isLabelHidden' | 'hint'> {
  errorMessage?: string;
  children: ReactNode;
}

export function FieldFrame({
  label,
  isLabelHidden,
  hint,
  errorMessage,
  children,
}: FieldFrameProps): ReactNode {
  return (
    <Stack gap={4}>
      {!isLabelHidden && (
        <Text aria-hidden size={14} color="textMuted">
          {label}
        </Text>
      )}
      {children}
      {errorMessage ? (
        <Text role="alert" aria-live="polite" size={14} color="error">
          {errorMessage}
        </Text>
      ) : null}
      {hint && !errorMessage ? (
        <Text size={12} color="textMuted">
          {hint}
        </Text>
      ) : null}
    </Stack>
  );
}

interface FieldButtonProps {
  label: string;
  text: string | undefined;
  placeholder: string;
  icon?: IconName;
  hasError?: boolean;
  onPress(): void;
  onClear?(): void;
}

/** Looks like an input and opens a picker. */
export function FieldButton({
  label,
  text,
  placeholder,
  icon,
  hasError,
  onPress,
  onClear,
}: FieldButtonProps): ReactNode {
  function openPicker(): void {
    Keyboard.dismiss();
    onPress();
  }
  return (
    <Inline
      style={[
        inputStyles.frame,
        { backgroundColor: colors.background, borderColor: hasError ? colors.error : colors.background },
      ]}
    >
      <Touchable
        aria-label={`${label}: ${text ?? placeholder}`}
        onPress={openPicker}
        style={{ flex: 1, alignSelf: 'stretch', justifyContent: 'center' }}
      >
        <Inline style={{ paddingVertical: 8, paddingRight: onClear ? 0 : 12 }}>
          {icon && <Icon name={icon} />}
          <Text color={text ? 'text' : 'textMuted'} numberOfLines={2} grow>
            {text ?? placeholder}
          </Text>
          {!icon && <Icon name="menu-down" />}
        </Inline>
      </Touchable>
      {onClear && (
        <IconButton icon="close" label={`Clear ${label}`} color="textMuted" size={20} onPress={onClear} />
      )}
    </Inline>
  );
}
