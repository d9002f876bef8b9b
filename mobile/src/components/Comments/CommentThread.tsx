import { type ReactNode, useState } from 'react';
import { useEntity } from '../../hooks/useEntities';
import { useScope } from '../../hooks/useQueries';
import { Button, QueryFallback, RowGroup, Section } from '../Common';
import { CommentComposer, type CommentTarget } from './CommentComposer';
import { CommentItem } from './CommentItem';

/** The thread is inside a scroll view, so a long one is rendered in batches from its end. */
const BATCH_SIZE = 20;

export function CommentThread({
  targetType,
  targetId,
  title = 'Comments',
}: CommentTarget & { title?: string }): ReactNode {
  const { records: comments, ...status } = useScope('comment', {
    target_type: targetType,
    target_id: targetId,
  });
  const commentCount = Math.max(useEntity(targetType, targetId)?.comment_count ?? 0, comments.length);
  const [visibleCount, setVisibleCount] = useState(BATCH_SIZE);
  // A new comment must not hide an earlier one, which may be open in the editor.
  const [openedAt] = useState(() => new Date().toISOString());
  const hiddenCount = Math.max(
    0,
    comments.filter((comment) => comment.created_at < openedAt).length - visibleCount,
  );
  return (
    <Section title={title} detail={commentCount || undefined}>
      {commentCount > comments.length && (
        <QueryFallback status={status} isCompact>
          {null}
        </QueryFallback>
      )}
      {hiddenCount > 0 && (
        <Button
          variant="text"
          isCompact
          label="Show earlier comments"
          onPress={() => setVisibleCount(visibleCount + BATCH_SIZE)}
        />
      )}
      {comments.length > 0 && (
        <RowGroup>
          {comments.slice(hiddenCount).map((comment) => (
            <CommentItem key={comment.id} comment={comment} />
          ))}
        </RowGroup>
      )}
      <CommentComposer key={targetId} targetType={targetType} targetId={targetId} />
    </Section>
  );
}
