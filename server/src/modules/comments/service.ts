import {
  type CommentTargetType,
  type Entity,
  type FieldValues,
  getRecordTitle,
} from '@throughline/domain/entities';
import { getRecord } from '../../resources/repository';
import type { Resource } from '../../resources/resource';
import { redactComment } from '../notifications/repository';
import { createNotifications } from '../notifications/service';
import { createMentionDraft, deriveMessageFields } from '../posts/messages';

/** The fields of a commented record that name the members to notify. */
const RECIPIENT_FIELDS = {
  post: ['author_id'],
  task: ['assignee_id'],
  issue: ['owner_id', 'created_by'],
  decision: ['sponsor_id', 'created_by'],
} satisfies { [Name in CommentTargetType]: (keyof Entity<Name>)[] };

export const commentResource: Resource<'comment'> = {
  prepareWrite: deriveMessageFields,

  async afterWrite(context, write) {
    if (!write.current) return redactComment(context, write.record);
    const { target_type: targetType, target_id: targetId } = write.current;
    const target: FieldValues = await getRecord(context, targetType, targetId);
    const mentionDraft = createMentionDraft(write, {
      target_type: targetType,
      target_id: targetId,
      target_title: getRecordTitle(targetType, target),
    });
    const recipientIds = write.previous
      ? []
      : RECIPIENT_FIELDS[targetType].map((field) => target[field] as string | null);
    await createNotifications(context, [mentionDraft, { ...mentionDraft, kind: 'comment', recipientIds }]);
  },
};
