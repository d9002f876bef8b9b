import type { ReactNode } from 'react';
import { type Control, type FieldValues, useFormState } from 'react-hook-form';
import { Notice } from '../Common';

/** Shows a refusal that concerns the whole form. */
export function FormError<Values extends FieldValues>({ control }: { control: Control<Values> }): ReactNode {
  const message = useFormState({ control }).errors.root?.message;
  return message ? <Notice icon="alert-circle-outline" color="error" text={message} /> : null;
}
