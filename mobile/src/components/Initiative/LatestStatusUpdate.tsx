import type { ReactNode } from 'react';
import { useScope } from '../../hooks/useQueries';
import { QueryFallback } from '../Common';
import { PostCard } from '../Feed/PostCard';

interface LatestStatusUpdateProps {
  initiativeId: string;
  /** Without it the component renders nothing until an update has loaded. */
  emptyState?: ReactNode;
}

export function LatestStatusUpdate({ initiativeId, emptyState }: LatestStatusUpdateProps): ReactNode {
  // The refetch brings back the previous update after the latest is deleted.
  const { records, ...status } = useScope(
    'post',
    { initiative_id: initiativeId, kind: 'status_update' },
    { pageSize: 1, refetchOn: ['post'] },
  );
  if (records[0]) return <PostCard post={records[0]} />;
  if (!emptyState) return null;
  return (
    <QueryFallback status={status} isCompact>
      {emptyState}
    </QueryFallback>
  );
}
