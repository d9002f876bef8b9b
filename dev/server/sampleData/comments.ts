import type { CommentTargetType } from '@throughline/domain/entities';
import type { Authorship, SampleWriter } from './SampleWriter';

export type SampleComment = [...Authorship, body: string];

export function seedComments(
  writer: SampleWriter,
  targetType: CommentTargetType,
  targetId: string,
  comments: readonly SampleComment[] = [],
): void {
  for (const [author, day, body] of comments) {
    writer.enqueueCreate([author, day], 'comment', { target_type: targetType, target_id: targetId, body });
  }
}
