import type { ReactNode } from 'react';
import { useScope } from '../../hooks/useQueries';
import { Card, Notice, QueryFallback } from '../Common';
import { PostCard } from '../Feed/PostCard';

export function LatestStatusUpdate({ initiativeId }: { initiativeId: string }): ReactNode {
  // The refetch brings back the previous update after the latest is deleted.
  const { records, ...status } = useScope(
    'post',
    { initiative_id: initiativeId, kind: 'status_update' },
    { pageSize: 1, refetchOn: ['post'] },
  );
  if (records[0]) return <PostCard post={records[0]} />;
  return (
    <QueryFallback status={status} isCompact>
      <Card>
        <Notice icon="bullhorn-outline" text="No status update yet." />
      </Card>
    </QueryFallback>
  );
}
