import type { CommentTargetType } from '@throughline/domain/entities';
import { type Message, messageSchema } from '@throughline/domain/mentions';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { useWrites } from '../../hooks/useSession';
import { sizes } from '../../theme';
import { IconButton, Stack } from '../Common';
import { MentionField } from '../Feed/MentionField';
import { useDraftForm } from '../Feed/useDraftForm';
import { FormError } from '../Form';

const EMPTY_COMMENT: Message = { body: '', mentioned_member_ids: [] };

export interface CommentTarget {
  targetType: CommentTargetType;
  targetId: string;
}

export function CommentComposer({ targetType, targetId }: CommentTarget): ReactNode {
  const writes = useWrites();
  const form = useDraftForm({
    draftName: `draft/comment/${targetId}`,
    schema: messageSchema,
    emptyValues: EMPTY_COMMENT,
    onSubmit: (values) =>
      writes.createRecord('comment', { ...values, target_type: targetType, target_id: targetId }),
  });
  const isEmpty = useWatch({ control: form.control, name: 'body' }).trim() === '';

  async function sendComment(): Promise<void> {
    if (await form.submitForm()) form.reset(EMPTY_COMMENT);
  }

  return (
    <Stack>
      <MentionField
        control={form.control}
        label="Add a comment"
        placeholder="Add a comment"
        isLabelHidden
        fillColor="surface"
        style={[styles.input, isEmpty && styles.emptyInput]}
        trailing={
          <IconButton icon="send" label="Send" color="primary" isDisabled={isEmpty} onPress={sendComment} />
        }
      />
      <FormError control={form.control} />
    </Stack>
  );
}

const styles = StyleSheet.create({
  input: { minHeight: sizes.touchTarget, maxHeight: 160 },
  emptyInput: { maxHeight: 50 },
});
