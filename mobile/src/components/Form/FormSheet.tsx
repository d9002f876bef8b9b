import type { ReactNode } from 'react';
import { type FieldValues, useFormState } from 'react-hook-form';
import { DISCARD_CONFIRMATION, useConfirm } from '../../hooks/useConfirm';
import type { ZodForm } from '../../hooks/useZodForm';
import { Button, Sheet, type SheetProps } from '../Common';
import { FormError } from './FormError';

interface FormSheetProps<Values extends FieldValues> extends Pick<
  SheetProps,
  'title' | 'subtitle' | 'onClose' | 'children'
> {
  form: ZodForm<Values>;
  submitLabel?: string;
  isDestructive?: boolean;
}

/** A short form in a sheet. It closes after a save, and asks before discarding edits. */
export function FormSheet<Values extends FieldValues>({
  form,
  submitLabel = 'Save',
  isDestructive,
  onClose,
  ...sheetProps
}: FormSheetProps<Values>): ReactNode {
  const confirmAction = useConfirm();
  const { isDirty } = useFormState({ control: form.control });
  const footer = (
    <>
      <FormError control={form.control} />
      <Button
        variant={isDestructive ? 'danger' : 'primary'}
        label={submitLabel}
        onPress={async () => (await form.submitForm()) && onClose()}
      />
    </>
  );
  return (
    <Sheet
      {...sheetProps}
      footer={footer}
      onClose={async () => (!isDirty || (await confirmAction(DISCARD_CONFIRMATION))) && onClose()}
    />
  );
}
