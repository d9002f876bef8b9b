import type { Comment } from '@throughline/domain/entities';
import { messageSchema } from '@throughline/domain/mentions';
import { pick } from 'es-toolkit';
import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useWrites } from '../../hooks/useSession';
import { useZodForm } from '../../hooks/useZodForm';
import { Stack } from '../Common';
import { AuthorHeader } from '../Feed/AuthorHeader';
import { MentionField } from '../Feed/MentionField';
import { MentionText } from '../Feed/MentionText';
import { MessageMenu } from '../Feed/MessageMenu';
import { FormSheet } from '../Form';

function EditCommentSheet({ comment, onClose }: { comment: Comment; onClose(): void }): ReactNode {
  const writes = useWrites();
  const form = useZodForm({
    schema: messageSchema,
    defaultValues: pick(comment, ['body', 'mentioned_member_ids']),
    onSubmit: (_values, changes) => writes.updateRecord('comment', comment.id, changes),
  });
  return (
    <FormSheet title="Edit comment" form={form} onClose={onClose}>
      <MentionField control={form.control} label="Comment" isLabelHidden autoFocus />
    </FormSheet>
  );
}

export function CommentItem({ comment }: { comment: Comment }): ReactNode {
  const [isEditing, setIsEditing] = useState(false);
  return (
    <Stack gap={4} style={styles.comment} testID="comment">
      <AuthorHeader message={comment} avatarSize={28}>
        <MessageMenu entityName="comment" message={comment} onEdit={() => setIsEditing(true)} />
      </AuthorHeader>
      <MentionText message={comment} size={14} selectable />
      {isEditing && <EditCommentSheet comment={comment} onClose={() => setIsEditing(false)} />}
    </Stack>
  );
}

const styles = StyleSheet.create({ comment: { paddingHorizontal: 16, paddingVertical: 12 } });
