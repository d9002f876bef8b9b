import type { Message } from '@throughline/domain/mentions';
import { useEffect } from 'react';
import { type DefaultValues, useWatch } from 'react-hook-form';
import type { z } from 'zod';
import { usePreference } from '../../hooks/usePreference';
import { useZodForm, type ZodForm } from '../../hooks/useZodForm';

interface DraftFormOptions<Values> {
  /** The name of the preference that holds the draft. */
  draftName: string;
  schema: z.ZodType<Values>;
  emptyValues: NoInfer<Values>;
  onSubmit(values: NoInfer<Values>): Promise<unknown>;
}

/** Each feed has its own draft. */
export function getPostDraftName(initiativeId: string | undefined): string {
  return `draft/post/${initiativeId ?? 'organisation'}`;
}

/** A form whose values survive leaving the screen and a restart, while it has text or a photo. */
export function useDraftForm<Values extends Message & { photo?: unknown }>({
  draftName,
  schema,
  emptyValues,
  onSubmit,
}: DraftFormOptions<Values>): ZodForm<Values> {
  const [draft, saveDraft] = usePreference(draftName, emptyValues);
  const form = useZodForm({
    schema,
    defaultValues: draft as DefaultValues<Values>,
    async onSubmit(values) {
      await onSubmit(values);
      saveDraft(null);
    },
  });
  const values = useWatch({ control: form.control });
  // Compared by value, so that the form's state change after a submission does not restore the draft.
  const serializedDraft = JSON.stringify(values.body || values.photo ? values : null);
  useEffect(() => saveDraft(JSON.parse(serializedDraft)), [saveDraft, serializedDraft]);
  return form;
}
