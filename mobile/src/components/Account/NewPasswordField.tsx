import { MIN_PASSWORD_LENGTH } from '@throughline/domain/limits';
import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import type { InputProps } from '../Common';
import { type FieldProps, PasswordField } from '../Form';

export function NewPasswordField<Values extends FieldValues>(
  props: Pick<FieldProps<Values>, 'control' | 'name'> & Pick<InputProps, 'onSubmitEditing'>,
): ReactNode {
  return (
    <PasswordField
      label="New password"
      autoComplete="new-password"
      hint={`At least ${MIN_PASSWORD_LENGTH} characters. Your other devices will be signed out.`}
      {...props}
    />
  );
}
