import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { longTextSchema, nameSchema } from '@throughline/domain/fields';
import type { ReactNode } from 'react';
import { useFormState } from 'react-hook-form';
import { z } from 'zod';
import { DISCARD_CONFIRMATION, useConfirm } from '../../hooks/useConfirm';
import { useZodForm } from '../../hooks/useZodForm';
import { IconButton, Inline, type InputProps, Stack } from '../Common';
import { FormError, TextField } from '../Form';

const NAME_FORM_SCHEMA = z.object({ text: nameSchema });
const LONG_TEXT_FORM_SCHEMA = z.object({ text: longTextSchema });

interface InlineEditorProps extends Pick<InputProps, 'label' | 'placeholder' | 'multiline' | 'fillColor'> {
  /** The text to edit. Without it the editor adds entries, and stays open for the next one. */
  initialText?: string;
  submitLabel?: string;
  /** Not called for unchanged text. */
  onSubmit(text: string): Promise<unknown>;
  onClose(): void;
}

/** A one-field form inside a screen: a required name, or with `multiline` an optional long text. */
export function InlineEditor({
  initialText,
  submitLabel = 'Save',
  onSubmit,
  onClose,
  ...inputProps
}: InlineEditorProps): ReactNode {
  const navigation = useNavigation();
  const confirmAction = useConfirm();
  const form = useZodForm({
    schema: inputProps.multiline ? LONG_TEXT_FORM_SCHEMA : NAME_FORM_SCHEMA,
    defaultValues: { text: initialText ?? '' },
    onSubmit: async (_values, { text }) => text === undefined || onSubmit(text),
  });
  const { isDirty } = useFormState({ control: form.control });
  usePreventRemove(isDirty, async ({ data }) => {
    if (await confirmAction(DISCARD_CONFIRMATION)) navigation.dispatch(data.action);
  });

  async function submitText(): Promise<void> {
    if (!(await form.submitForm())) return;
    if (initialText !== undefined) return onClose();
    form.resetField('text');
    form.setFocus('text');
  }

  async function cancelEdit(): Promise<void> {
    if (!isDirty || (await confirmAction(DISCARD_CONFIRMATION))) onClose();
  }

  return (
    <Stack>
      <Inline gap={0} align="flex-start">
        <Stack grow>
          <TextField
            fillColor="surface"
            {...inputProps}
            {...(!inputProps.multiline && { returnKeyType: 'done', onSubmitEditing: submitText })}
            control={form.control}
            name="text"
            isLabelHidden
            autoFocus
            blurOnSubmit={false}
          />
        </Stack>
        <Inline gap={0} style={{ paddingTop: 2, paddingLeft: 4, marginRight: -8 }}>
          <IconButton icon="check" label={submitLabel} color="primary" onPress={submitText} />
          <IconButton icon="close" label="Cancel" color="textMuted" onPress={cancelEdit} />
        </Inline>
      </Inline>
      <FormError control={form.control} />
    </Stack>
  );
}
