import type { Comment, Notification, Post } from '@throughline/domain/entities';
import { createNameIndex, resolveMentionedMemberIds } from '@throughline/domain/mentions';
import { getEditedAt } from '@throughline/domain/posts';
import { truncateText } from '@throughline/domain/text';
import { difference } from 'es-toolkit';
import type { CompletedWrite, PendingWrite } from '../../resources/resource';
import type { MemberContext } from '../../services';
import type { NotificationDraft } from '../notifications/service';
import { listMemberNames } from './repository';

// The rules that posts and comments share.

const MAX_EXCERPT_LENGTH = 140;

export async function deriveMessageFields(
  { db }: MemberContext,
  { previous, record, writtenAt }: PendingWrite<Post | Comment>,
): Promise<Pick<Post, 'mentioned_member_ids' | 'edited_at'>> {
  const hasAtSign = record.body.includes('@') || previous?.body.includes('@');
  const nameIndex = createNameIndex(hasAtSign ? await listMemberNames(db) : []);
  return {
    mentioned_member_ids: resolveMentionedMemberIds(record, nameIndex, previous?.body),
    edited_at: getEditedAt(previous, record, writtenAt),
  };
}

/** Addresses the members that the write mentions for the first time. */
export function createMentionDraft(
  { previous, record }: CompletedWrite<Post | Comment>,
  target: Pick<Notification, 'target_type' | 'target_id' | 'target_title'>,
): NotificationDraft {
  return {
    ...target,
    kind: 'mentioned',
    recipientIds: difference(record.mentioned_member_ids, previous?.mentioned_member_ids ?? []),
    details: { message_id: record.id, excerpt: truncateText(record.body, MAX_EXCERPT_LENGTH) },
  };
}
