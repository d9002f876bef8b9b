import { type ReactNode, useState } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import { IconButton, Input, type InputProps } from '../Common';
import { FieldFrame, type FieldProps } from './FieldFrame';

type TextFieldProps<Values extends FieldValues> = FieldProps<Values> & InputProps;

export function TextField<Values extends FieldValues>({
  control,
  name,
  isLabelHidden,
  hint,
  ...inputProps
}: TextFieldProps<Values>): ReactNode {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name });
  return (
    <FieldFrame
      label={inputProps.label}
      isLabelHidden={isLabelHidden}
      hint={hint}
      errorMessage={error?.message}
    >
      <Input
        {...inputProps}
        ref={ref}
        value={value ?? ''}
        onChangeText={onChange}
        onBlur={onBlur}
        hasError={Boolean(error)}
      />
    </FieldFrame>
  );
}

export function EmailField<Values extends FieldValues>(props: TextFieldProps<Values>): ReactNode {
  return (
    <TextField
      keyboardType="email-address"
      autoComplete="email"
      autoCapitalize="none"
      autoCorrect={false}
      {...props}
    />
  );
}

export function PasswordField<Values extends FieldValues>(
  props: TextFieldProps<Values> & { autoComplete: 'current-password' | 'new-password' },
): ReactNode {
  const [isVisible, setIsVisible] = useState(false);
  const toggle = (
    <IconButton
      icon={isVisible ? 'eye-off-outline' : 'eye-outline'}
      label={isVisible ? 'Hide characters' : 'Show characters'}
      color="textMuted"
      onPress={() => setIsVisible(!isVisible)}
    />
  );
  return (
    <TextField
      secureTextEntry={!isVisible}
      autoCapitalize="none"
      autoCorrect={false}
      trailing={toggle}
      {...props}
    />
  );
}
