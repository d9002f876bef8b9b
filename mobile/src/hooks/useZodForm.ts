import { zodResolver } from '@hookform/resolvers/zod';
import { DomainError } from '@throughline/domain/errors';
import { isEqual, isPlainObject, mapValues, pickBy } from 'es-toolkit';
import { useRef, useState } from 'react';
import {
  type DefaultValues,
  type FieldValues,
  type Path,
  type Resolver,
  useForm,
  type UseFormReturn,
} from 'react-hook-form';
import type { z } from 'zod';
import { getErrorMessage } from '../utils/errorMessages';

interface FormOptions<Values extends FieldValues> {
  schema: z.ZodType<Values>;
  /** Read once, when the form mounts. */
  defaultValues: DefaultValues<NoInfer<Values>>;
  /** `changes` holds only the edited fields, and within `custom` only the edited keys. A thrown error is shown in the form. */
  onSubmit(values: NoInfer<Values>, changes: Partial<NoInfer<Values>>): Promise<unknown>;
}

export interface ZodForm<Values extends FieldValues> extends UseFormReturn<Values> {
  /** Resolves to whether the values were saved. A call during a running submission is ignored. */
  submitForm(): Promise<boolean>;
}

function pickChanges(values: FieldValues, initialValues: FieldValues = {}): FieldValues {
  const changes = pickBy(values, (value, field) => !isEqual(value ?? null, initialValues[field] ?? null));
  return mapValues(changes, (value, field) =>
    isPlainObject(value) && isPlainObject(initialValues[field])
      ? pickChanges(value, initialValues[field])
      : value,
  );
}

/** The one form mechanism. Read its state with `useWatch` and `useFormState`, which the React Compiler supports. */
export function useZodForm<Values extends FieldValues>({
  schema,
  defaultValues,
  onSubmit,
}: FormOptions<Values>): ZodForm<Values> {
  const [initialValues] = useState(defaultValues);
  const form = useForm<Values>({
    resolver: zodResolver(schema as z.ZodType<Values, Values>) as Resolver<Values>,
    defaultValues: initialValues,
  });
  const isSubmittingRef = useRef(false);

  function showError(error: unknown): false {
    const fieldErrors = Object.entries((error instanceof DomainError && error.details.field_errors) || {});
    const formErrors = fieldErrors.filter(([field]) => form.getValues(field as Path<Values>) !== undefined);
    for (const [field, message] of formErrors)
      form.setError(field as Path<Values>, { message }, { shouldFocus: true });
    if (formErrors.length === 0) form.setError('root', { message: getErrorMessage(error) });
    return false;
  }

  async function submitForm(): Promise<boolean> {
    if (isSubmittingRef.current) return false;
    isSubmittingRef.current = true;
    const outcome = { isSaved: false };
    await form.handleSubmit(async (values) => {
      outcome.isSaved = await onSubmit(values, pickChanges(values, initialValues) as Partial<Values>).then(
        () => true,
        showError,
      );
    })();
    isSubmittingRef.current = false;
    return outcome.isSaved;
  }

  return { ...form, submitForm };
}
