import { union, without } from 'es-toolkit';
import type { Initiative, Post } from './entities';

type EditableContent = Pick<Post, 'body' | 'edited_at'> & Partial<Pick<Post, 'image_path'>>;

/** A change to the text or photo of a post or comment stamps it with `timestamp`. */
export function getEditedAt(
  previous: EditableContent | null,
  record: EditableContent,
  timestamp: string,
): string | null {
  const isEdited = previous && (previous.body !== record.body || previous.image_path !== record.image_path);
  return isEdited ? timestamp : record.edited_at;
}

/** Returns the figures that a status update stores when it is posted. */
export function getStatusSnapshot(
  initiative: Pick<Initiative, 'progress' | 'health'>,
  previousUpdate: Pick<Post, 'progress'> | undefined,
): Pick<Post, 'progress' | 'previous_progress' | 'health'> {
  return {
    progress: initiative.progress,
    previous_progress: previousUpdate?.progress ?? null,
    health: initiative.health,
  };
}

/** Returns the like fields of `post` after the member `memberId` has set or removed their like. */
export function getLikes(
  post: Pick<Post, 'liked_by_member_ids'>,
  memberId: string,
  isLiked: boolean,
): Pick<Post, 'liked_by_member_ids' | 'like_count'> {
  const memberIds = isLiked
    ? union(post.liked_by_member_ids, [memberId])
    : without(post.liked_by_member_ids, memberId);
  return { liked_by_member_ids: memberIds, like_count: memberIds.length };
}
